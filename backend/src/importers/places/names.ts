import { listDistinct } from '../../collections.ts';
import { getCountryName } from '../../countries.ts';
import { memoize } from '../../memoize.ts';
import type { GeoNamesTown } from './geonames.ts';

const divisionWords =
  'prov[ií]nc(?:e|ia|ie)|citt[aà] metropolitana|metropolitan city|d[eé]parte?ment|departamento|' +
  'munic[ií]pio|municipality|municipiul|comuna|commune|gemeente|partido|distrito|arrondissement|' +
  'regierungsbezirk|politischer bezirk|bezirk|landkreis|okres|obshtina|amphoe|kabupaten|kanton|' +
  'canton|(?:royal |metropolitan |city and )?borough(?= of)|(?:state|city and county|county|city)(?= of)';
const divisionPrefixPattern = new RegExp(
  `^(?:${divisionWords})(?: autonoma)? (?:(?:of|de|del|di|da|do|du|des|della) |d['’]|dell['’])?`,
  'iu',
);
const divisionSuffixPattern = / (?:province|department|kommune?|municipality|council|İlçesi)$/iu;
const adjectivePattern =
  /^(federal|nacional|capital|central|especial|((north|south|east|west)(ern)?[ -]?)+)$/i;
/** Airport codes and automatic transliterations, which nobody types as a name. */
const unusedNamePattern = /^[A-Z]{3}$|^[a-z][a-z' -]*$|^$/;
const maxNameLength = 100;

/** Names in common use that CLDR lacks. */
const countryAliases: Record<string, string> = {
  AE: 'UAE',
  CZ: 'Czech Republic',
  GB: 'UK Great Britain',
  NL: 'The Holland',
  TR: 'Turkey',
  US: 'USA of America',
};

const abbreviations: [string, string][] = [
  ['Saint', 'St'],
  ['Sankt', 'St'],
  ['Sainte', 'Ste'],
  ['Fort', 'Ft'],
  ['Mount', 'Mt'],
];

/** "Provincia de Málaga" becomes "Málaga". "Northern Province" needs both its words. */
export function removeDivisionWords(name: string): string {
  const bareName = name.replace(divisionPrefixPattern, '').replace(divisionSuffixPattern, '');
  return adjectivePattern.test(bareName) ? name : bareName;
}

export function listAlternateNames({ name, alternateNames }: GeoNamesTown): string[] {
  return alternateNames.filter(
    (other) => other !== name && other.length <= maxNameLength && !unusedNamePattern.test(other),
  );
}

/** "Saint Andrews" gives "St Andrews", and "St. Louis" gives "Saint Louis". */
export function listSpellings(name: string): string[] {
  const words = name.split(/[ .-]+/);
  return abbreviations.flatMap(([full, short]) => {
    if (!words.includes(full) && !words.includes(short)) return [];
    const [from, to] = words.includes(full) ? [full, short] : [short, full];
    return words.map((word) => (word === from ? to : word)).join(' ');
  });
}

/** The code, the English name and the name in the country's main language. */
export const getCountryNames = memoize((countryCode: string): string => {
  const { language } = new Intl.Locale('und', { region: countryCode }).maximize();
  const localName = new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(countryCode);
  const names = [countryCode, getCountryName(countryCode), countryAliases[countryCode], localName];
  return listDistinct(names).join(' ');
});

/** The postal abbreviation where GeoNames uses it as the code ("AZ"), else initials ("NSW"). */
export function getRegionAbbreviation(code: string, name: string): string {
  if (/^[A-Z]+$/.test(code)) return code;
  const initials = name.match(/\p{Lu}/gu) ?? [];
  return initials.length > 1 ? initials.join('') : '';
}
