import { getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js';
import type { BookingMethod } from '../../../src/contract/course.ts';
import type { StoredCourse } from '../../../src/db/courseWrites.ts';
import type { IntegrationSettings } from '../../../src/db/integrations.ts';
import { findCountryCurrency } from '../../../src/providers/currency.ts';
import { chooseDemoCurrency } from '../../providers/demoPrices.ts';
import { demoBaseUrl, demoCourseIdPrefix, getDemoProfile } from '../../providers/demoProfile.ts';
import { fakesByAdapter } from '../../providers/fakes/index.ts';
import { createRandom, type Random } from '../../random.ts';
import { buildDemoName } from './names.ts';
import type { Site } from './sites.ts';

export interface GeneratedCourse {
  course: StoredCourse;
  integration: IntegrationSettings | null;
}

type Contacts = Pick<StoredCourse, 'phone' | 'website' | 'email'>;
type Listing = 'live' | 'contactOnly' | 'private' | 'walkIn';

/** Repeats along the course index, so that any cluster of courses has the same mix. */
// prettier-ignore
const listingCycle: Listing[] = [
  'live', 'live', 'contactOnly', 'live', 'live', 'contactOnly', 'live', 'private', 'live', 'contactOnly',
  'live', 'live', 'contactOnly', 'live', 'live', 'contactOnly', 'live', 'private', 'live', 'walkIn',
];

const facilityProbabilities = {
  drivingRange: 0.75,
  puttingGreen: 0.9,
  proShop: 0.7,
  restaurant: 0.65,
  clubRental: 0.6,
  cartRental: 0.55,
  lessons: 0.5,
  lockerRoom: 0.45,
};

const fakes = Object.entries(fakesByAdapter);

/** No country assigns a national number that starts with 000, so the number cannot be dialled. */
function generatePhone(countryCode: string, random: Random): string {
  const callingCode = isSupportedCountry(countryCode) ? getCountryCallingCode(countryCode) : '1';
  return `+${callingCode} 000 555 ${random.getInteger(100, 1000)}`;
}

function generateContacts(slug: string, countryCode: string, random: Random): Contacts {
  return {
    phone: generatePhone(countryCode, random),
    website: `https://${slug}.example/`,
    email: random.getBoolean(0.6) ? `info@${slug}.example` : null,
  };
}

function listBookingMethods({ phone, website, email }: Contacts, address: string): BookingMethod[] {
  const methods: BookingMethod[] = [];
  if (website) methods.push({ kind: 'online', value: website });
  if (phone) methods.push({ kind: 'phone', value: phone });
  if (email) methods.push({ kind: 'email', value: email });
  return methods.length > 0 ? methods : [{ kind: 'walkIn', value: address }];
}

/** The same site and index give the same course. */
export function generateCourse({ town, lat, lng }: Site, index: number): GeneratedCourse {
  const id = `${demoCourseIdPrefix}${index + 1}`;
  const random = createRandom(`course ${id}`);
  const listing = listingCycle[index % listingCycle.length];
  const { type, holes, par, bookingWindowDays } = getDemoProfile(id);
  const { name, street, slug } = buildDemoName(index, town.countryCode, type, random);
  const address = `${street}, ${town.name}`;
  // Open data often has nothing but a name and a position for such a course.
  const isUndocumented = listing === 'walkIn';
  const contacts = isUndocumented
    ? { phone: null, website: null, email: null }
    : generateContacts(slug, town.countryCode, random);

  const course: StoredCourse = {
    id,
    name,
    lat,
    lng,
    address,
    municipality: town.name,
    province: town.province,
    countryCode: town.countryCode,
    timezone: town.timezone,
    ...contacts,
    ...(isUndocumented ? { type: null, holes: null, par: null } : { type, holes, par }),
    access: listing === 'private' ? 'private' : 'public',
    facilities: Object.entries(facilityProbabilities)
      .filter(([, probability]) => !isUndocumented && random.getBoolean(probability))
      .map(([facility]) => facility),
    bookingMethods: listBookingMethods(contacts, address),
  };
  if (listing !== 'live') return { course, integration: null };

  const [adapter, fake] = random.pickItem(fakes);
  const config = { ...fake.createConfig(slug), baseUrl: demoBaseUrl };
  const currency = chooseDemoCurrency(findCountryCurrency(town.countryCode));
  return { course, integration: { courseId: id, adapter, config, currency, bookingWindowDays } };
}
