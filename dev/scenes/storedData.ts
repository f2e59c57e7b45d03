import { createDefaultFilters } from '@/lib/filters';
import type { Origin } from '@/lib/origin';
import type {
  Alert,
  FavoriteCourse,
  PlaceDetails,
  RecentPlace,
  SavedPlace,
} from '@/store/storage/schemas';
import { courses, places } from '../../mobile/test/stubApi/fixtures';

const timestamp = '2027-01-10T10:00:00.000Z';

function toDetails(place: (typeof places)['marbella']): PlaceDetails {
  const { name, lat, lng, timezone } = place;
  return { label: name, name, area: `${place.region}, ${place.country}`, lat, lng, timezone };
}

export function createOrigin(place: (typeof places)['marbella']): Origin {
  return { ...toDetails(place), source: 'manual' };
}

export const marbellaOrigin = createOrigin(places.marbella);

export const savedPlaces: SavedPlace[] = [
  { ...toDetails(places.scottsdale), label: 'Trip', id: 'trip', createdAt: timestamp },
  { ...toDetails(places.malaga), label: 'Home', id: 'home', createdAt: timestamp },
];

export const recentPlaces: RecentPlace[] = [places.vilamoura, places.hospitalet].map((place) => ({
  ...toDetails(place),
  id: place.id,
  usedAt: timestamp,
}));

export const favorites: FavoriteCourse[] = [
  courses.golfSur,
  courses.scottsdale,
  courses.contactOnly,
  courses.longName,
].map(({ id, name }) => ({ courseId: id, name, addedAt: timestamp }));

const { id: courseId, name, timezone } = courses.afternoonOnly;

export const alerts: Alert[] = [
  {
    id: 'saturday-morning',
    target: { kind: 'course', courseId, name, timezone },
    filters: {
      ...createDefaultFilters({ defaultPlayers: 4, defaultRadiusKm: 25 }),
      date: '2027-01-16',
      timeTo: '12:00',
    },
    seenSlotKeys: [],
    createdAt: timestamp,
  },
];
