import { hash } from 'node:crypto';
import { groupBy } from '../collections.ts';
import { createSpatialIndex, getDistanceKm } from '../geometry.ts';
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

interface Node extends Candidate {
  key: string;
  /** Undefined until an incoming record is assigned. */
  courseId?: string;
  /** The id that the operator's row states. */
  statedId?: string;
}

function generateCourseId(source: string, key: string): string {
  return `c-${hash('sha256', `${source}\n${key}`).slice(0, 14)}`;
}

function toNode(record: ImportedRecord): Node {
  return {
    ...createCandidate(record.source, record.fields),
    key: record.key,
    courseId: record.courseId,
  };
}

/** `neighbors` is ordered by distance, so the nearest wins among equal scores. */
function findBestMatch(node: Node, neighbors: Node[]): Node | undefined {
  const scores = neighbors.map((neighbor) => scoreMatch(node, neighbor));
  const bestScore = Math.max(0, ...scores);
  return bestScore > 0 ? neighbors[scores.indexOf(bestScore)] : undefined;
}

/** Guards against two files that number their rows alike: a row may rename or move, not both. */
function findIdConflict(node: Node, owners: Node[]): string | undefined {
  const isOwner = (owner: Node): boolean =>
    `${owner.words}` === `${node.words}` ||
    getDistanceKm(owner.fields, node.fields) <= maxMatchDistanceKm;
  if (owners.length === 0 || owners.some(isOwner)) return undefined;
  return `the id belongs to "${owners[0]?.fields.name}", which has another name and position`;
}

/** Assigns the records that state an existing course's id, or whose key the source had before. */
function assignKnownRecords(
  source: string,
  records: IncomingRecord[],
  storedNodes: Node[],
): { nodes: Node[]; skippedRows: SkippedRow[] } {
  const ownersById = groupBy(storedNodes, (node) => node.courseId ?? '');
  const previousIds = new Map(
    storedNodes.filter((node) => node.source === source).map((node) => [node.key, node.courseId]),
  );
  const nodes: Node[] = [];
  const skippedRows: SkippedRow[] = [];
  for (const record of records) {
    const { key, courseId: statedId } = record;
    const node: Node = { ...createCandidate(source, record.fields), key, statedId };
    const owners = statedId ? ownersById.get(statedId) : undefined;
    const conflict = owners && findIdConflict(node, owners);
    if (conflict) skippedRows.push(skipRow(record, 'invalid', conflict));
    else nodes.push({ ...node, courseId: owners ? statedId : previousIds.get(key) });
  }
  return { nodes, skippedRows };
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
  const storedNodes = storedRecords.map(toNode);
  const sortedRecords = incomingRecords.toSorted(compareRecords);
  const { nodes, skippedRows } = assignKnownRecords(source, sortedRecords, storedNodes);

  const findNearby = createSpatialIndex([...storedNodes, ...nodes], (node) => node.fields);
  const listNeighbors = (node: Node, radiusKm: number): Node[] =>
    findNearby(node.fields, { radiusKm, limit: maxNeighborCount }).filter(
      (other) => other.courseId,
    );
  const findMatchingId = (node: Node): string | undefined =>
    findBestMatch(node, listNeighbors(node, maxMatchDistanceKm))?.courseId;

  // Every match by name comes first, so that a renamed row cannot take another row's course.
  for (const node of nodes) node.courseId ??= findMatchingId(node);
  const claimedIds = new Set(nodes.map((node) => node.courseId));
  const findRenamedId = (node: Node): string | undefined =>
    listNeighbors(node, samePositionKm).find(
      (other) => other.source === source && !claimedIds.has(other.courseId),
    )?.courseId;

  const records = nodes.map((node) => {
    node.courseId ??=
      findMatchingId(node) ??
      node.statedId ??
      findRenamedId(node) ??
      generateCourseId(source, node.key);
    claimedIds.add(node.courseId);
    return { source, key: node.key, courseId: node.courseId, fields: node.fields };
  });
  return { records, skippedRows };
}
