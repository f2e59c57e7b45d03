import type { FavoriteCourse, RecentPlace, SavedPlace } from '@/store/storage/schemas';
import { courses, places } from '../../mobile/test/stubApi/fixtures';
import {
  buildCourseAlert,
  buildFavorite,
  buildFilters,
  buildPlaceDetails,
} from '../../mobile/test/support/builders';

const timestamp = '2027-01-10T10:00:00.000Z';

export const savedPlaces: SavedPlace[] = [
  { ...buildPlaceDetails(places.scottsdale), label: 'Trip', id: 'trip', createdAt: timestamp },
  { ...buildPlaceDetails(places.malaga), label: 'Home', id: 'home', createdAt: timestamp },
];

export const recentPlaces: RecentPlace[] = [places.vilamoura, places.hospitalet].map((place) => ({
  ...buildPlaceDetails(place),
  id: place.id,
  usedAt: timestamp,
}));

export const favorites: FavoriteCourse[] = [
  courses.golfSur,
  courses.scottsdale,
  courses.contactOnly,
  courses.longName,
].map(buildFavorite);

export const alerts = [
  buildCourseAlert(
    courses.afternoonOnly,
    buildFilters({ date: '2027-01-16', timeTo: '12:00', players: 4 }),
  ),
];
