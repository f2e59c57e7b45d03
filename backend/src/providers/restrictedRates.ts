import { foldName } from '../text.ts';

function createWordPattern(words: string[]): RegExp {
  return new RegExp(`(?<![a-z])(${words.join('|')})(e?s)?(?![a-z])`);
}

/** Rates for an age group or a trade. "TTOO" is a tour operator's net price. */
const personalStatusPattern = createWordPattern([
  ...['junior', 'jr', 'child', 'children', 'kid', 'youth', 'student', 'senior', 'sr'],
  ...['infantil', 'cadete', 'juvenil', 'nino', 'menor', 'estudiante'],
  ...['military', 'veteran', 'employee', 'staff', 'pga', 'professional', 'profesional', 'tt ?oo'],
]);

const affiliationPattern = createWordPattern([
  ...['member', 'membership', 'residente?', 'pass ?holder', 'card ?holder'],
  ...['soci[oa]', 'abonad[oa]', 'federad[oa]', 'accionista'],
]);

const visitorPattern = createWordPattern(['visitor', 'visitante?', 'public', 'publico']);

const negatedWordPattern = /\b(non|no|nao) ?[a-z]+/g;

/** Whether the name marks a rate that an adult visitor cannot book. "Non-resident" does not. */
export function isRestrictedRate(rateName: string): boolean {
  const name = foldName(rateName).replace(negatedWordPattern, '');
  if (personalStatusPattern.test(name)) return true;
  return affiliationPattern.test(name) && !visitorPattern.test(name);
}
