import type { Course } from '../../../contract/course.ts';
import { foldName } from '../../../text.ts';
import { findLayoutInText } from '../layout.ts';
import { skipRow, type ParsedRow, type RowOrigin, type SkipReason } from '../types.ts';
import type { Extent } from './extent.ts';

type GetTag = (...keys: string[]) => string;

const accessByTag = new Map<string, Course['access']>([
  ...['private', 'members', 'no', 'military'].map((tag) => [tag, 'private'] as const),
  ...['yes', 'public', 'permissive', 'customers'].map((tag) => [tag, 'public'] as const),
]);

/** A facility is present when one of its tags is "yes". */
const facilityTags = {
  drivingRange: ['golf:driving_range', 'driving_range'],
  puttingGreen: ['golf:putting_green', 'putting_green'],
  proShop: ['golf:pro_shop', 'pro_shop'],
  restaurant: ['restaurant', 'food'],
  clubRental: ['golf:club_rental', 'club_rental'],
  cartRental: ['golf:cart_rental', 'cart_rental'],
  lessons: ['golf:lessons', 'lessons'],
  lockerRoom: ['changing_room', 'locker'],
};

/** Exports often flatten "addr:city" to "addr_city", so both spellings are read. */
function createTagReader(tags: Record<string, unknown>): GetTag {
  return (...keys) =>
    keys
      .flatMap((key) => [tags[key], tags[key.replaceAll(':', '_')]])
      .map((value) => (['string', 'number'].includes(typeof value) ? String(value).trim() : ''))
      .find(Boolean) ?? '';
}

function findSkipReason(getTag: GetTag): SkipReason | undefined {
  const leisure = getTag('leisure');
  const lifecycleKeys = ['disused', 'abandoned', 'was', 'proposed', 'construction'];
  const isClosed =
    lifecycleKeys.some((key) => /^(yes|golf_course)$/.test(getTag(key))) ||
    (leisure === '' && getTag(...lifecycleKeys.map((key) => `${key}:leisure`)) !== '') ||
    /^(closed|off)$/.test(getTag('opening_hours'));
  if (isClosed) return 'closed';

  const golfParts = getTag('golf:course', 'golf').split(/\s*;\s*/);
  if (golfParts.every((part) => /^(driving_range|practice|putting_green)$/.test(part))) {
    return 'practice facility';
  }
  if (/^(hole|tee|green|fairway|bunker|rough|pin)$/.test(getTag('golf'))) return 'part of a course';

  const sport = getTag('sport');
  const hasGolf = sport === '' || /(^|;)\s*(golf|pitch_and_putt)\s*(;|$)/.test(sport);
  const isOtherLeisure = leisure !== '' && leisure !== 'golf_course';
  return !hasGolf || isOtherLeisure || getTag('indoor') === 'yes' ? 'not golf' : undefined;
}

/** An unnamed course that a golf club operates goes by the club's name. */
function findName(getTag: GetTag): string {
  const operator = getTag('operator');
  const name = getTag('name', 'name:en', 'official_name', 'name:local', 'alt_name');
  return name || (foldName(operator).includes('golf') ? operator : '');
}

/** Converts OpenStreetMap tags, or GeoJSON properties named like them. */
export function convertTags(
  origin: RowOrigin,
  extent: Extent,
  tags: Record<string, unknown>,
): ParsedRow {
  const getTag = createTagReader(tags);
  const name = findName(getTag);
  const skipReason = findSkipReason(getTag);
  if (skipReason) return skipRow(origin, skipReason, name);

  const taggedLayout = findLayoutInText(
    `${getTag('golf:course')} ${getTag('golf')} ${getTag('sport')}`,
  );
  const bookingUrl = getTag('website:booking', 'reservation:website', 'contact:booking');
  return {
    ...origin,
    ...extent,
    name,
    street: getTag('addr:street', 'addr:place', 'address'),
    houseNumber: getTag('addr:housenumber'),
    municipality: getTag('addr:city', 'municipality'),
    phone: [getTag('phone'), getTag('contact:phone'), getTag('mobile', 'contact:mobile')].join(';'),
    website: getTag('website', 'contact:website', 'url'),
    email: getTag('email', 'contact:email'),
    holes: Number(getTag('golf:holes', 'holes') || getTag('golf:course')) || taggedLayout.holes,
    par: Number(getTag('golf:par', 'par')) || undefined,
    type: taggedLayout.type,
    access: accessByTag.get(getTag('access')),
    facilities: Object.entries(facilityTags)
      .filter(([, keys]) => getTag(...keys) === 'yes')
      .map(([facility]) => facility),
    bookingMethods: bookingUrl ? [{ kind: 'online', value: bookingUrl }] : [],
  };
}
