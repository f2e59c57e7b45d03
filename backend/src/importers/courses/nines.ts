import { groupBy, listDistinct } from '../../collections.ts';
import { createSpatialIndex } from '../../geometry.ts';
import { deriveLayout } from './layout.ts';
import { foldCourseName, isLayoutWord, listDistinctiveWords } from './names.ts';
import type { SourceRow } from './types.ts';

/** A row whose name has the form "<layout> at <club>" or "<club> <layout>". */
interface ClubLayout {
  row: SourceRow;
  clubName: string;
  words: string[];
}

const clubRadiusKm = 3;
const maxLayoutCount = 50;
const namePatterns = [
  /^(?<club>.+?),? (?:- )?(?<layout>(?:front|back) (?:9|nine)|(?:trous|holes) \d+ ?(?:à|to|-) ?\d+)$/i,
  /^(?<layout>(?:(?!golf|club).)+?) at (?<club>.+)$/i,
  /^(?<layout>.+?) golf course at (?<club>.*club.*)$/i,
  /^(?<club>.+ (?:club|golf course|golf links|resort)) (?:- )?(?!of |at |and |& |de )(?<layout>.+)$/i,
  /^(?<club>.+ \S+) (?<layout>\S+ nine)(?: course)?$/i,
];

/** True for the name of one course of a club, such as "Lakes at Oak Club" or "Oak Club Lakes". */
export function isClubLayoutName(name: string): boolean {
  return namePatterns.some((pattern) => pattern.test(name));
}

function splitName(row: SourceRow): ClubLayout[] {
  const groups = namePatterns.map((pattern) => pattern.exec(row.name)?.groups).find(Boolean);
  if (!groups?.club || !groups.layout) return [];
  const words = foldCourseName(groups.layout).split(' ');
  return [
    { row, clubName: groups.club, words: words.filter((word) => !/^(the|course)$/.test(word)) },
  ];
}

function listLoopWords({ words }: ClubLayout): string[] {
  return words.filter((word) => !/^(nine|9|18|holes?|no|par3|executive)$/.test(word));
}

/** "First Nine Second Nine" and "Red White" name two nines. */
function isPairOfNines({ words }: ClubLayout): boolean {
  const isPair =
    words.length === 2 && words.every((word) => /^\D+$/.test(word) && isLayoutWord(word));
  const hasDescriptor = words.some((word) => /^(nine|old|new|championship|executive)$/.test(word));
  return (isPair && !hasDescriptor) || words.filter((word) => word === 'nine').length > 1;
}

/** In "Heron Eagle" and "Osprey Heron", the nine that starts one round ends the other. */
function isRotation(first: ClubLayout, second: ClubLayout): boolean {
  const [firstWords, secondWords] = [listLoopWords(first), listLoopWords(second)];
  // Both names may start with the site: "Fairfax Red White" and "Fairfax White Blue".
  const siteLength = firstWords.findIndex((word, index) => word !== secondWords[index]);
  const [a, b] = [firstWords.slice(siteLength), secondWords.slice(siteLength)];
  return [1, 2, 3].some(
    (count) =>
      a.length > count && b.length > count && `${a.slice(0, count)}` === `${b.slice(-count)}`,
  );
}

function isCombination(layout: ClubLayout, siblings: ClubLayout[]): boolean {
  const words = listLoopWords(layout);
  const relatives = siblings.filter((other) =>
    listLoopWords(other).some((word) => words.includes(word)),
  );
  const rotates = relatives.some((a) => relatives.some((b) => a !== b && isRotation(a, b)));
  return isPairOfNines(layout) || (words.length > 1 && rotates);
}

function isSingleNine({ row, words }: ClubLayout): boolean {
  const { type } = deriveLayout(row);
  const isNamedNine = /(nine|\b9|\d \w+ 18)$/.test(words.join(' '));
  return type === 'nine' || (type === null && isNamedNine);
}

function renameLayout(layout: ClubLayout, siblings: ClubLayout[]): SourceRow {
  const { row, clubName, words } = layout;
  if (isCombination(layout, siblings)) return { ...row, name: clubName };
  const nineCount = new Set(siblings.filter(isSingleNine).map((nine) => `${nine.words}`)).size;
  if (isSingleNine(layout) && nineCount > 1) {
    return { ...row, name: clubName, holes: Math.min(9 * nineCount, 36), par: undefined };
  }
  // "Eighteen Hole at Oak Club" and "Oak at Oak Club" are the club's main course.
  const clubWords = [...listDistinctiveWords(clubName), 'eighteen', '18', 'hole', 'holes'];
  const isMainCourse =
    row.name.endsWith(clubName) && words.every((word) => clubWords.includes(word));
  return isMainCourse ? { ...row, name: clubName } : row;
}

/** A course without a stated access has its club's, if the club's other courses agree on it. */
function getClubAccess({ row }: ClubLayout, siblings: ClubLayout[]): SourceRow['access'] {
  const accesses = listDistinct(siblings.map((sibling) => sibling.row.access)).filter(
    (access) => access && access !== 'unknown',
  );
  return accesses.length === 1 ? accesses[0] : row.access;
}

/** Gives the club's name to the rows for its nines and their combinations, so that they merge. */
export function combineNines(rows: SourceRow[]): SourceRow[] {
  const renamedRows = new Map<SourceRow, SourceRow>();
  const clubs = groupBy(rows.flatMap(splitName), ({ clubName }) => foldCourseName(clubName));
  for (const layouts of clubs.values()) {
    const findNearby = createSpatialIndex(layouts, ({ row }) => row);
    for (const layout of layouts) {
      const siblings = findNearby(layout.row, {
        radiusKm: clubRadiusKm,
        limit: maxLayoutCount,
      });
      const access = getClubAccess(layout, siblings);
      renamedRows.set(layout.row, { ...renameLayout(layout, siblings), access });
    }
  }
  return rows.map((row) => renamedRows.get(row) ?? row);
}
