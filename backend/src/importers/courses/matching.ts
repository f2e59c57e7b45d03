import { getDistanceKm } from '../../geometry.ts';
import { foldCourseName, isShortFormOf, listDistinctiveWords } from './names.ts';
import type { RecordFields } from './types.ts';

/** A record, with the forms of its name that matching compares. */
export interface Candidate {
  source: string;
  fields: RecordFields;
  foldedName: string;
  words: string[];
}

/** No two records further apart than this are one course. */
export const maxMatchDistanceKm = 5;
const similarNameDistanceKm = 2;
const sameSiteDistanceKm = 0.5;
export const samePositionKm = 0.02;
/** Bounds the comparisons of one row, so that many rows at one position stay linear. */
export const maxNeighborCount = 100;

export function createCandidate(source: string, fields: RecordFields): Candidate {
  // A final "s" is dropped because sources disagree on plurals and possessives.
  const words = listDistinctiveWords(fields.name).map((word) => word.replace(/(?<=.{3})s$/, ''));
  return { source, fields, foldedName: foldCourseName(fields.name), words };
}

function getHost({ website }: RecordFields): string | undefined {
  return website ? new URL(website).hostname.replace(/^www\./, '') : undefined;
}

function getPhone({ bookingMethods }: RecordFields): string | undefined {
  return bookingMethods.find(({ kind }) => kind === 'phone')?.value;
}

/** Positive when the records share a contact, negative when they suggest two operators. */
function compareOperators(a: RecordFields, b: RecordFields): number {
  const pairs = [getHost, getPhone]
    .map((getContact) => [getContact(a), getContact(b)])
    .filter((pair) => pair.every(Boolean));
  if (pairs.some(([first, second]) => first === second)) return 1;
  const accesses = [a.access, b.access];
  return pairs.length > 0 || (accesses.includes('public') && accesses.includes('private')) ? -1 : 0;
}

function hasSameWords(a: Candidate, b: Candidate): boolean {
  const isSpacedDifferently = a.words.join('') === b.words.join('');
  return isSpacedDifferently || `${a.words.toSorted()}` === `${b.words.toSorted()}`;
}

/** How surely two records are one course: 0 for not at all, up to 3 for an identical name. */
export function scoreMatch(a: Candidate, b: Candidate): number {
  const distanceKm = getDistanceKm(a.fields, b.fields);
  const isSameSite = distanceKm <= sameSiteDistanceKm;

  if (hasSameWords(a, b)) {
    const operatorMatch = compareOperators(a.fields, b.fields);
    const isNear = distanceKm <= similarNameDistanceKm;
    const isInRange = distanceKm <= maxMatchDistanceKm;
    if (a.foldedName === b.foldedName) return isNear || (isInRange && operatorMatch >= 0) ? 3 : 0;
    // A town's "Oak Country Club" and "Oak Golf Course" can be neighbours.
    const isSameKind = a.foldedName.includes('country') === b.foldedName.includes('country');
    const isSameOperator = operatorMatch > 0 || (operatorMatch === 0 && isSameKind);
    return isSameSite || (isNear && isSameOperator) ? 2 : 0;
  }
  // Within one source, a longer name is usually another course of the resort.
  if (a.source === b.source || !isSameSite) return 0;
  return isShortFormOf(a.words, b.words) || isShortFormOf(b.words, a.words) ? 1 : 0;
}
