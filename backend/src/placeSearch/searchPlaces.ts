import type { Place } from '../contract/place.ts';
import { getCountryName } from '../countries.ts';
import {
  findCoursesByName,
  findPlacesByPrefix,
  findPlacesByTypoVariant,
  listNormalizedWords,
  maxSuggestionCount,
  type PlaceRow,
  type QuerySplit,
} from '../db/places.ts';
import type { Queryable } from '../db/queryable.ts';
import type { Position } from '../geometry.ts';
import { listTypoVariants } from './typoVariants.ts';

export interface PlaceSearch {
  query: string;
  /** Favours results near this position. */
  near?: Position;
}

/** Courses get this many results when places could fill the list. */
const reservedCourseCount = 3;
const maxWordCount = 12;
const minQueryLength = 2;
const minCourseQueryLength = 3;
const typoQueryLength = { min: 4, max: 20 };

/** "san jose ca" splits into "sanjoseca", into "sanjose" in "ca", and into "san" in "jose ca". */
function listSplits(words: string[]): QuerySplit[] {
  return words
    .map((_, index) => ({
      key: words.slice(0, index + 1).join(''),
      qualifier: words.slice(index + 1).join(' '),
    }))
    .filter(({ key }) => key.length >= minQueryLength);
}

function listTypoSplits(splits: QuerySplit[]): QuerySplit[] {
  return splits
    .filter(({ key }) => key.length >= typoQueryLength.min && key.length <= typoQueryLength.max)
    .filter(({ key }) => !/\d/.test(key))
    .slice(-2)
    .flatMap(({ key, qualifier }) =>
      listTypoVariants(key).map((variant) => ({ key: variant, qualifier })),
    );
}

async function findMatches(db: Queryable, { query, near }: PlaceSearch): Promise<PlaceRow[]> {
  const words = (await listNormalizedWords(db, query)).slice(0, maxWordCount);
  const splits = listSplits(words);
  if (splits.length === 0) return [];

  const places = await findPlacesByPrefix(db, splits, near);
  const canMatchCourse = words.some((word) => word.length >= minCourseQueryLength);
  const courses = canMatchCourse ? await findCoursesByName(db, words, near) : [];
  if (places.length + courses.length === 0) {
    return findPlacesByTypoVariant(db, listTypoSplits(splits), near);
  }
  const placeCount = maxSuggestionCount - Math.min(courses.length, reservedCourseCount);
  return [...places.slice(0, placeCount), ...courses].slice(0, maxSuggestionCount);
}

/** Up to 10 suggestions: places by relevance, then courses by distance. */
export async function searchPlaces(db: Queryable, search: PlaceSearch): Promise<Place[]> {
  const rows = await findMatches(db, search);
  return rows.map((row) => ({ ...row, country: getCountryName(row.countryCode) }));
}
