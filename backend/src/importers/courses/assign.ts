import { hash } from 'node:crypto';
import { groupBy } from '../../collections.ts';
import { createSpatialIndex, getDistanceKm } from '../../geometry.ts';
import type { ImportedRecord } from './changes.ts';
import {
  createCandidate,
  maxMatchDistanceKm,
  maxNeighborCount,
  samePositionKm,
  scoreMatch,
  type Candidate,
} from './matching.ts';
import { compareRecords } from './merge.ts';
import { skipRow, type IncomingRecord, type SkippedRow } from './types.ts';

interface MatchCandidate extends Candidate {
  key: string;
  /** Undefined until an incoming record is assigned. */
  courseId?: string;
  /** The id that the operator's row states. */
  statedId?: string;
}

function generateCourseId(source: string, key: string): string {
  return `c-${hash('sha256', `${source}\n${key}`).slice(0, 14)}`;
}

function toCandidate(record: ImportedRecord): MatchCandidate {
  return {
    ...createCandidate(record.source, record.fields),
    key: record.key,
    courseId: record.courseId,
  };
}

/** `neighbors` is ordered by distance, so the nearest wins among equal scores. */
function findBestMatch(
  candidate: MatchCandidate,
  neighbors: MatchCandidate[],
): MatchCandidate | undefined {
  const scores = neighbors.map((neighbor) => scoreMatch(candidate, neighbor));
  const bestScore = Math.max(0, ...scores);
  return bestScore > 0 ? neighbors[scores.indexOf(bestScore)] : undefined;
}

/** Guards against two files that number their rows alike: a row may rename or move, not both. */
function findIdConflict(candidate: MatchCandidate, owners: MatchCandidate[]): string | undefined {
  const isOwner = (owner: MatchCandidate): boolean =>
    `${owner.words}` === `${candidate.words}` ||
    getDistanceKm(owner.fields, candidate.fields) <= maxMatchDistanceKm;
  if (owners.length === 0 || owners.some(isOwner)) return undefined;
  return `the id belongs to "${owners[0]?.fields.name}", which has another name and position`;
}

/** Assigns the records that state an existing course's id, or whose key the source had before. */
function assignKnownRecords(
  source: string,
  records: IncomingRecord[],
  storedCandidates: MatchCandidate[],
): { candidates: MatchCandidate[]; skippedRows: SkippedRow[] } {
  const ownersById = groupBy(storedCandidates, (candidate) => candidate.courseId ?? '');
  const previousIds = new Map(
    storedCandidates
      .filter((candidate) => candidate.source === source)
      .map((candidate) => [candidate.key, candidate.courseId]),
  );
  const candidates: MatchCandidate[] = [];
  const skippedRows: SkippedRow[] = [];
  for (const record of records) {
    const { key, courseId: statedId } = record;
    const candidate: MatchCandidate = { ...createCandidate(source, record.fields), key, statedId };
    const owners = statedId ? ownersById.get(statedId) : undefined;
    const conflict = owners && findIdConflict(candidate, owners);
    if (conflict) skippedRows.push(skipRow(record, 'invalid', conflict));
    else candidates.push({ ...candidate, courseId: owners ? statedId : previousIds.get(key) });
  }
  return { candidates, skippedRows };
}

/**
 * Assigns each incoming record to a course: a known one, the one that it matches, the one whose
 * row it replaces under another name, or a new one.
 */
export function assignCourses(
  source: string,
  incomingRecords: IncomingRecord[],
  storedRecords: ImportedRecord[],
): { records: ImportedRecord[]; skippedRows: SkippedRow[] } {
  const storedCandidates = storedRecords.map(toCandidate);
  const sortedRecords = incomingRecords.toSorted(compareRecords);
  const { candidates, skippedRows } = assignKnownRecords(source, sortedRecords, storedCandidates);

  const findNearby = createSpatialIndex(
    [...storedCandidates, ...candidates],
    (candidate) => candidate.fields,
  );
  const listNeighbors = (candidate: MatchCandidate, radiusKm: number): MatchCandidate[] =>
    findNearby(candidate.fields, { radiusKm, limit: maxNeighborCount }).filter(
      (other) => other.courseId,
    );
  const findMatchingId = (candidate: MatchCandidate): string | undefined =>
    findBestMatch(candidate, listNeighbors(candidate, maxMatchDistanceKm))?.courseId;

  // Every match by name comes first, so that a renamed row cannot take another row's course.
  for (const candidate of candidates) candidate.courseId ??= findMatchingId(candidate);
  const claimedIds = new Set(candidates.map((candidate) => candidate.courseId));
  const findRenamedId = (candidate: MatchCandidate): string | undefined =>
    listNeighbors(candidate, samePositionKm).find(
      (other) => other.source === source && !claimedIds.has(other.courseId),
    )?.courseId;

  const records = candidates.map((candidate) => {
    candidate.courseId ??=
      findMatchingId(candidate) ??
      candidate.statedId ??
      findRenamedId(candidate) ??
      generateCourseId(source, candidate.key);
    claimedIds.add(candidate.courseId);
    return { source, key: candidate.key, courseId: candidate.courseId, fields: candidate.fields };
  });
  return { records, skippedRows };
}
