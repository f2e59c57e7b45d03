import { holeCounts, type Course } from '../../contract/course.ts';
import { foldCourseName } from './names.ts';
import type { Layout, SourceRow } from './types.ts';

type LayoutEvidence = Pick<SourceRow, 'holes' | 'type'>;

const holeCountPattern =
  /\b(?<!\b\d+ )(\d{1,2}|nine|eighteen) ?(?:holes?|loch|trous|hoyos|buche|buracos|forats|hals?|hullers?|jamek)\b/;
const holeCountWords: Record<string, number> = { nine: 9, eighteen: 18 };
export const parRange = { min: 18, max: 150 };

const layoutsByPar = [
  { minPar: 27, maxPar: 27, holes: 9, type: 'par3' },
  { minPar: 28, maxPar: 32, holes: 9, type: 'executive' },
  { minPar: 33, maxPar: 37, holes: 9, type: 'nine' },
  { minPar: 54, maxPar: 54, holes: 18, type: 'par3' },
  { minPar: 55, maxPar: 61, holes: 18, type: 'executive' },
  { minPar: 62, maxPar: 80, holes: 18, type: 'eighteen' },
] as const;

/** What a name or a tag value, such as "9_hole", says about the holes and the type. */
export function findLayoutInText(text: string): LayoutEvidence {
  const words = foldCourseName(text);
  const count = holeCountPattern.exec(words)?.[1];
  const holes = count === undefined ? undefined : (holeCountWords[count] ?? Number(count));
  if (/\bpitchputt\b/.test(words)) return { holes, type: 'pitchPutt' };
  if (/\bpar3\b/.test(words)) return { holes, type: 'par3' };
  return /\bexecutive\b/.test(words) ? { holes, type: 'executive' } : { holes };
}

export function isValidPar(par: number): boolean {
  return Number.isInteger(par) && par >= parRange.min && par <= parRange.max;
}

function getTypeByHoles(holes: Course['holes']): Course['type'] {
  if (holes === null) return null;
  return holes === 9 ? 'nine' : 'eighteen';
}

/** Holes, par and type from evidence only. Without evidence a field is null. */
export function deriveLayout(row: Pick<SourceRow, 'name' | 'holes' | 'par' | 'type'>): Layout {
  const named = findLayoutInText(row.name);
  const par = row.par && isValidPar(row.par) ? row.par : null;
  const parLayout = layoutsByPar.find(
    ({ minPar, maxPar }) => par !== null && par >= minPar && par <= maxPar,
  );
  const holeCount = row.holes ?? named.holes ?? parLayout?.holes;
  const holes = holeCounts.find((count) => count === holeCount) ?? null;
  // A nine that is played twice has an 18-hole par, which says nothing about its type.
  const typeByPar = parLayout?.holes === holes ? parLayout.type : undefined;
  // Par outranks the name, except that par cannot tell a pitch & putt from other short courses.
  const isPitchPutt = named.type === 'pitchPutt' && typeByPar !== 'eighteen';
  const type = row.type ?? (isPitchPutt ? named.type : (typeByPar ?? named.type));
  return { holes, par, type: type ?? getTypeByHoles(holes) };
}
