import { findLayoutInText } from './layout.ts';
import { foldCourseName, isDescriptiveName } from './names.ts';
import type { SkipReason, SourceRow } from './types.ts';

// The patterns match names after foldCourseName: lower case, without accents or punctuation.
function joinPatterns(...patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map((pattern) => pattern.source).join('|'), 'u');
}

const otherGamePattern = joinPatterns(
  /\b(mini|miniature|midget|crazy|adventure|abenteuer|aventyrs|dschungel|bahnen) ?golf/,
  /\b(football|fussball|fo[dt]?bal+|fodbold|fotbolls?|voet|fut|soccer|dis[ck]|frisbee) ?golf/,
  /\b(swin|bauern|boeren|supa|archery|multi|indoor|virtual) ?golf|\b(swing|cross|foot|top|ban)golf/,
  // As separate words these also occur in the names of clubs, as in "Hill Top Golf Course".
  /^(foot|top) golf|\bfoot golf\b(?! (club|course|links))/,
  /\b(soccerpark|snag|bigshots|dgc|x golf|simulators?|putt? putt?|mini cour[cs]e|golf su pista|golf indoor)\b/,
  /(мини|міні) ?гольф|ミニ|ハ ?ークコ ?ルフ/,
);
const practicePattern = joinPatterns(
  /\bdriving ?range|(practice|mega|ultimate) ?range|^the range\b/,
  /\b(putting|pitching|chipping (green|area))\b|ubungs|kurzspielbereich|oefen|harjoittelu|cvicn|strzelnica/,
  /\b(practicas?|pratica|praticas)\b|^(le |nouveau |golf )?practice\b|\bpractice (area|tee|ground)/,
  /練習場|练习场/,
);
/** Many such facilities do have a course, so these words need other evidence. */
const possiblePracticePattern = joinPatterns(
  /\bgolf(ing)? range\b|\bpractice\b|\b(learning|training|development|performance|fun center|sports bar)\b/,
  /a[ck]ad[ae]m(y|ie|ia|i)\b|\bgolf ?(school|schule|educatif|eskola)|\b(escuela|ecole|scuola|skola)\b/,
);
const closedPattern = joinPatterns(
  /\b(closed|defunct|disused|abandoned|former|proposed|under construction)\b/,
  /\b(geschlossen|ehemalig\w*|stillgelegt|gesloten|nedlagt|nedlagd|clausurado|abandonado)\b/,
  /^(ex|ancien|antiguo|antigo) (campo|golf)/,
);
/** These are also ordinary words or place names, so they count only as a remark in brackets. */
const closedRemarkPattern = /[([]\s*(cerrado|ferm[ée]|chiuso|encerrado)( \S+)?\s*[)\]]/i;
const coursePartPattern =
  /\b(hole|loch|bahn|trou|hoyo|buca) \d+$|^tee ?(box|\d+)$|^(green|fairway) ?\d*$|out of bounds/;
const courseWordPattern = /\b(course|pitchputt|par3|links|country)\b|[ck]lub|клуб|\bcampo\b/;

const minHoleCount = 6;
const minCourseHectares = 1;
/** A driving range fits in a smaller bounding box than this. */
const maxPracticeHectares = 12;

function findReasonInWords(words: string): SkipReason | undefined {
  if (otherGamePattern.test(words)) return 'not golf';
  return practicePattern.test(words) ? 'practice facility' : undefined;
}

/** True for "Oak Golf Club & Driving Range": one of the things that the name lists is a course. */
function hasCourseInName(name: string): boolean {
  const parts = foldCourseName(name.replace(/[&+/]/g, ' and ')).split(/ (?:and|und|et|y) /);
  return parts.some(
    (part) =>
      (part.includes('golf') || courseWordPattern.test(part)) &&
      !findReasonInWords(part) &&
      !possiblePracticePattern.test(part),
  );
}

function isPracticeOnly(row: SourceRow, words: string): boolean {
  if (!possiblePracticePattern.test(words) || hasCourseInName(row.name)) return false;
  if (row.holes || /\b(course|pitchputt|par3)\b/.test(words)) return false;
  if (row.areaHectares) return row.areaHectares < maxPracticeHectares;
  return !row.par || /\brange\b/.test(words);
}

/** A club that is mapped by its clubhouse alone is small too, and its name shows it. */
function isTooSmall(row: SourceRow, words: string): boolean {
  if ((row.areaHectares ?? Infinity) >= minCourseHectares) return false;
  return isDescriptiveName(row.name) || !courseWordPattern.test(words.replace('clubhouse', ''));
}

/** Why a row is not a playable golf course, if it is not. */
export function findUnplayableReason(row: SourceRow): SkipReason | undefined {
  const words = foldCourseName(row.name);
  if (words === '') return 'unnamed';
  if (closedPattern.test(words) || closedRemarkPattern.test(row.name)) return 'closed';
  const reason = findReasonInWords(words);
  if (reason && !hasCourseInName(row.name)) return reason;
  if (coursePartPattern.test(words)) return 'part of a course';
  const holes = row.holes ?? findLayoutInText(row.name).holes ?? Infinity;
  if (holes < minHoleCount || isPracticeOnly(row, words)) return 'practice facility';
  return isTooSmall(row, words) ? 'too small' : undefined;
}
