import type { CourseType } from '../../../src/contract/course.ts';
import type { Random } from '../../random.ts';

interface Vocabulary {
  countryCodes: string[];
  /** 11 and 13 words: coprime lengths give 143 consecutive courses distinct names. */
  firstWords: string[];
  secondWords: string[];
  /** `*` stands for the two words, and `#` for the house number. */
  clubPatterns: string[];
  streetPatterns: string[];
}

const splitList = (text: string): string[] => text.split(', ');

const english: Vocabulary = {
  countryCodes: [],
  firstWords: splitList(
    'Heron, Cedar, Falcon, Willow, Juniper, Fox, Amber, Oak, Kestrel, Stone, Larch',
  ),
  secondWords: splitList(
    'Ridge, Hollow, Creek, Park, Valley, Lakes, Heath, Point, Springs, Hills, Glen, Meadows, Downs',
  ),
  clubPatterns: ['* Golf Club', '* Golf', '* Links', '* Golf'],
  streetPatterns: ['# * Road', '# * Drive', '# * Lane'],
};

const vocabularies: Vocabulary[] = [
  {
    countryCodes: splitList(
      'AR, BO, CL, CO, CR, CU, DO, EC, ES, GT, HN, MX, NI, PA, PE, PY, SV, UY, VE',
    ),
    firstWords: splitList(
      'Valle, Loma, Dehesa, Monte, Vega, Cerro, Finca, Torre, Prado, Altos, Fuente',
    ),
    secondWords: splitList(
      'del Olivar, Serena, del Águila, del Sol, de Luna, del Pinar, Real, del Lago, del Rey, Verde, del Río, Azahar, del Alba',
    ),
    clubPatterns: ['* Golf', 'Golf *', 'Club *'],
    streetPatterns: ['Camino *, #', 'Avenida *, #'],
  },
  {
    countryCodes: splitList('AO, BR, MZ, PT'),
    firstWords: splitList(
      'Quinta, Vale, Monte, Herdade, Lagoa, Serra, Ribeira, Campo, Pinhal, Fonte, Alto',
    ),
    secondWords: splitList(
      'do Sol, da Garça, do Rei, das Flores, Verde, da Lua, do Falcão, Real, da Aurora, do Moinho, das Aves, da Pedra, do Cedro',
    ),
    clubPatterns: ['* Golfe', 'Clube *'],
    streetPatterns: ['Estrada *, #', 'Rua *, #'],
  },
  {
    countryCodes: splitList('FR, LU, MC'),
    firstWords: splitList('Val, Bois, Domaine, Lac, Parc, Clos, Mont, Pré, Moulin, Manoir, Vallon'),
    secondWords: splitList(
      'des Chênes, Fleuri, du Roi, des Cerfs, Joli, aux Hérons, des Saules, Royal, des Pins, Doré, des Vignes, Vert, des Aigles',
    ),
    clubPatterns: ['Golf du *'],
    streetPatterns: ['# route du *', '# chemin du *'],
  },
  {
    countryCodes: splitList('AT, CH, DE, LI'),
    firstWords: splitList('Gut, Schloss, Hofgut, Burg, Landgut, Am, Kloster, Alt, Haus, Hof, Park'),
    secondWords: splitList(
      'Eichenhain, Falkenberg, Lindental, Birkensee, Adlerhorst, Tannenhof, Rehwinkel, Mühlbach, Sonnenhang, Erlengrund, Fuchsberg, Buchenwinkel, Rosenhügel',
    ),
    clubPatterns: ['Golfclub *', 'Golf *'],
    streetPatterns: ['* #'],
  },
  {
    countryCodes: splitList('IT, SM'),
    firstWords: splitList(
      'Villa, Colle, Tenuta, Poggio, Borgo, Valle, Monte, Lago, Parco, Rocca, Prato',
    ),
    secondWords: splitList(
      'dei Pini, del Sole, degli Ulivi, Reale, del Falco, Verde, dei Cedri, Aurora, del Duca, dei Tigli, Serena, del Re, dei Lecci',
    ),
    clubPatterns: ['Golf *', 'Golf Club *'],
    streetPatterns: ['Via *, #'],
  },
];

const patternsByType: Partial<Record<CourseType, string>> = {
  par3: '* Par 3',
  pitchPutt: '* Pitch & Putt',
};

export interface DemoName {
  name: string;
  street: string;
  /** Usable as a host name label. */
  slug: string;
}

export function buildDemoName(
  courseIndex: number,
  countryCode: string,
  type: CourseType,
  random: Random,
): DemoName {
  const { firstWords, secondWords, clubPatterns, streetPatterns } =
    vocabularies.find(({ countryCodes }) => countryCodes.includes(countryCode)) ?? english;
  const words = [firstWords, secondWords].map((list) => list[courseIndex % list.length]).join(' ');
  const clubPattern = patternsByType[type] ?? random.pickItem(clubPatterns);
  const houseNumber = String(random.getInteger(1, 120));
  return {
    name: `${clubPattern.replace('*', words)} (Demo)`,
    street: random.pickItem(streetPatterns).replace('*', words).replace('#', houseNumber),
    slug: words
      .normalize('NFD')
      .toLowerCase()
      .replace(/[^a-z]/g, ''),
  };
}
