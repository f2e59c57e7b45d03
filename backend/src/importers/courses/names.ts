import { foldName } from '../../text.ts';

/** Words that say "golf course" or join other words, in the languages of the main golf markets. */
const genericWordPattern = new RegExp(
  `^(?:${[
    'golfe?|golfs|golfa|golfow[ye]|golfovy|гольф|gc|gk|cc|club|clube|klubb?|kluba?|клуб|circolo',
    'golf(?:club|klubb?|klubi|klubben|platz|anlage|park|baan|bana|bane|resort|course)',
    'courses?|links|country|resort|campo?|parcours|platz|pole|поле|clubhouse|hotel|spa',
    'municipal|public|real|the|of|at|and|de|del|da|do|des|du|di|d|la|las|el|los|le|les|l|und|et',
  ].join('|')})$`,
);

/** Words that distinguish the courses of one club. */
const layoutWordPattern = new RegExp(
  `^(?:${[
    '\\d+|i{1,3}|iv|[a-d]|pitchputt|par3|executive|short|academy|old|new|championship|nine',
    'north|south|east|west|norte|sur|este|oeste|nord|sud|est|ost|ouest|upper|lower',
    'red|blue|white|green|gold|yellow|black|silver',
  ].join('|')})$`,
);

/** Words that describe any course: a name made of them alone identifies none. */
const descriptiveWordPattern =
  /^(\d+|pitchputt|par3|holes?|loch|trous|hoyos|buche|short|wee|academy|beginners|compact|private|kurzplatz|meisterschaftsplatz|offentlicher?|banen?|korthal\w+)$/;

/** Folds a course name, and gives "pitch & putt" and "par 3" one word each. */
export function foldCourseName(name: string): string {
  return foldName(name.replace(/\be\. ?V\b\.?/, '').replace(/\bP ?& ?P\b/, 'pitch putt'))
    .replace(/\b(?:pitch|chip) ?(?:and |n |und |en |y |et )?putt?\b/g, 'pitchputt')
    .replace(/\bpar ?(?:3|three)\b/g, 'par3')
    .replace(/ s\b/g, 's')
    .replace(/\bsaint\b/g, 'st');
}

/** The words that identify a course, in their order. */
export function listDistinctiveWords(name: string): string[] {
  const words = foldCourseName(name).split(' ');
  return words.filter((word) => word && !genericWordPattern.test(word));
}

export function isLayoutWord(word: string): boolean {
  return layoutWordPattern.test(word);
}

/** True for "Zuasti" and "Señorío de Zuasti", and false for "Oak" and "Oak North". */
export function isShortFormOf(shortWords: string[], longWords: string[]): boolean {
  const extraWords = longWords.filter((word) => !shortWords.includes(word));
  const isContained = shortWords.length > 0 && shortWords.every((word) => longWords.includes(word));
  return isContained && extraWords.length > 0 && !extraWords.some(isLayoutWord);
}

/** True for "Campo de Golf", "18 Loch" or "Par 3 Course", and false for "The Country Club". */
export function isDescriptiveName(name: string): boolean {
  const words = listDistinctiveWords(name);
  return !/^the .*club$/i.test(name) && words.every((word) => descriptiveWordPattern.test(word));
}
