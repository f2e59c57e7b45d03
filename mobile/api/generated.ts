import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    listCourses: build.mutation<ListCoursesApiResponse, ListCoursesApiArg>({
      query: (queryArg) => ({
        url: `/courses`,
        method: 'GET',
        params: {
          lat: queryArg.lat,
          lng: queryArg.lng,
          radiusKm: queryArg.radiusKm,
          types: queryArg.types,
          includePrivate: queryArg.includePrivate,
          prefetchDate: queryArg.prefetchDate,
        },
      }),
    }),
    getCourse: build.query<GetCourseApiResponse, GetCourseApiArg>({
      query: (queryArg) => ({ url: `/courses/${encodeURIComponent(String(queryArg.id))}` }),
    }),
    listCourseTeeTimes: build.mutation<ListCourseTeeTimesApiResponse, ListCourseTeeTimesApiArg>({
      query: (queryArg) => ({
        url: `/courses/${encodeURIComponent(String(queryArg.id))}/teetimes`,
        method: 'GET',
        params: {
          date: queryArg.date,
          maxAgeSeconds: queryArg.maxAgeSeconds,
        },
      }),
    }),
    listCachedTeeTimes: build.mutation<ListCachedTeeTimesApiResponse, ListCachedTeeTimesApiArg>({
      query: (queryArg) => ({
        url: `/teetimes`,
        method: 'GET',
        params: {
          date: queryArg.date,
          courseIds: queryArg.courseIds,
        },
      }),
    }),
    searchPlaces: build.query<SearchPlacesApiResponse, SearchPlacesApiArg>({
      query: (queryArg) => ({
        url: `/places`,
        params: {
          q: queryArg.q,
          lat: queryArg.lat,
          lng: queryArg.lng,
        },
      }),
    }),
    getRoute: build.query<GetRouteApiResponse, GetRouteApiArg>({
      query: (queryArg) => ({
        url: `/route`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
        },
      }),
    }),
    listRoutes: build.mutation<ListRoutesApiResponse, ListRoutesApiArg>({
      query: (queryArg) => ({
        url: `/routes`,
        method: 'GET',
        params: {
          from: queryArg['from'],
          to: queryArg.to,
        },
      }),
    }),
    listCredits: build.query<ListCreditsApiResponse, ListCreditsApiArg>({
      query: () => ({ url: `/credits` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type ListCoursesApiResponse = /** status 200 Success. */ Course[];
export type ListCoursesApiArg = {
  lat: number;
  lng: number;
  /** Great-circle radius. The default is 25. */
  radiusKm?: number;
  /** Comma-separated: eighteen, nine, par3, executive, pitchPutt, unknown. Absent or empty means all. */
  types?: string;
  /** Includes private clubs that have no integration. */
  includePrivate?: boolean;
  /** Starts refreshing the live courses' tee times for this date, if it is in range. */
  prefetchDate?: string;
};
export type GetCourseApiResponse = /** status 200 Success. */ Course;
export type GetCourseApiArg = {
  id: string;
};
export type ListCourseTeeTimesApiResponse = /** status 200 Success. */ TeeTime[];
export type ListCourseTeeTimesApiArg = {
  id: string;
  /** Course-local date, from today to 14 days ahead. */
  date: string;
  /** Refetches a cached result that is older than this. */
  maxAgeSeconds?: number;
};
export type ListCachedTeeTimesApiResponse = /** status 200 Success. */ CourseAvailability[];
export type ListCachedTeeTimesApiArg = {
  /** Course-local date, from today to 14 days ahead. */
  date: string;
  /** Comma-separated, at most 100. Refreshes start in this order. */
  courseIds: string;
};
export type SearchPlacesApiResponse = /** status 200 Success. */ Place[];
export type SearchPlacesApiArg = {
  /** Accents, case and punctuation are ignored. */
  q: string;
  /** With lng, ranks nearby places higher. */
  lat?: number;
  lng?: number;
};
export type GetRouteApiResponse = /** status 200 Success. */ Route;
export type GetRouteApiArg = {
  /** lat,lng */
  from: string;
  /** lat,lng */
  to: string;
};
export type ListRoutesApiResponse = /** status 200 Success. */ (Route | null)[];
export type ListRoutesApiArg = {
  /** lat,lng */
  from: string;
  /** lat,lng;lat,lng… with at most 100 destinations. */
  to: string;
};
export type ListCreditsApiResponse = /** status 200 Success. */ Credit[];
export type ListCreditsApiArg = void;
export type CourseType = 'eighteen' | 'nine' | 'par3' | 'executive' | 'pitchPutt';
export type BookingMethod = {
  kind: 'online' | 'phone' | 'email' | 'walkIn';
  /** A URL, a phone number, an email address or a street address. */
  value: string;
  note?: string;
};
export type Course = {
  id: string;
  name: string;
  lat: number;
  lng: number;
  /** Empty when unknown. */
  address: string;
  /** Empty when unknown. */
  municipality: string;
  /** Empty when unknown. */
  province: string;
  countryCode: string;
  phone: string | null;
  website: string | null;
  email: string | null;
  holes: (9 | 18 | 27 | 36) | null;
  par: number | null;
  type: CourseType | null;
  access: 'public' | 'private' | 'unknown';
  facilities: string[];
  availabilityMode: 'live' | 'contactOnly';
  bookingMethods: BookingMethod[];
  /** Booking for a date opens this many days before it. Null when unknown. */
  bookingWindowDays: number | null;
  /** IANA time zone. */
  timezone: string;
};
export type Problem = {
  code:
    | 'invalidParameter'
    | 'malformedRequest'
    | 'endpointNotFound'
    | 'courseNotFound'
    | 'courseNotLive'
    | 'routeNotFound'
    | 'rateLimited'
    | 'internalError'
    | 'providerFailed'
    | 'routingFailed'
    | 'databaseUnavailable'
    | 'routingDisabled'
    | 'providerTimeout'
    | 'routingTimeout';
  status: number;
  title: string;
  detail: string;
  /** The offending request parameter. */
  parameter?: string;
};
export type TeeTime = {
  /** Unchanged by a refetch while the same offer is on sale. */
  id: string;
  courseId: string;
  /** Course-local ISO time with offset: 2027-01-16T08:10:00+01:00. */
  startsAt: string;
  holes: number;
  /** The starting tee or loop, if the provider names it. */
  sideName: string | null;
  /** In major units. Null when unknown. */
  pricePerPlayer: number | null;
  /** ISO 4217 code. */
  currency: string;
  spotsOpen: number;
  /** Party sizes sold at this price. */
  allowedPlayerCounts: number[];
  bookingUrl: string | null;
  /** The query parameter of bookingUrl that takes the player count. */
  bookingPlayersParam: string | null;
  /** ISO time in UTC. */
  fetchedAt: string;
};
export type CourseAvailability = {
  courseId: string;
  fetchedAt: string;
  teeTimes: TeeTime[];
};
export type Place = {
  /** For kind "course", the course id. */
  id: string;
  name: string;
  kind: 'city' | 'municipality' | 'province' | 'region' | 'locality' | 'course';
  /** Distinguishes places of the same name. Empty when unknown. */
  region: string;
  country: string;
  countryCode: string;
  lat: number;
  lng: number;
  /** IANA time zone. */
  timezone: string;
};
export type Route = {
  meters: number;
  durationSeconds: number;
};
export type Credit = {
  /** Attribution, such as "© OpenStreetMap contributors". */
  text: string;
  license: string | null;
  url: string | null;
};
export const { useGetCourseQuery, useSearchPlacesQuery, useGetRouteQuery, useListCreditsQuery } =
  injectedRtkApi;
