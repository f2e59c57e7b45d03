import type { BookingMethod, Course } from '../../contract/course.ts';
import type { Credit } from '../../contract/credit.ts';
import type { Position } from '../../geometry.ts';

export type SkipReason =
  | 'invalid'
  | 'unnamed'
  | 'closed'
  | 'not golf'
  | 'practice facility'
  | 'part of a course'
  | 'too small'
  | 'duplicate';

export interface RowOrigin {
  /** Where the operator finds the row: "line 12" or "feature 3". */
  location: string;
  /** The source's own stable id for the row. */
  key?: string;
}

export interface SkippedRow extends RowOrigin {
  reason: SkipReason;
  /** The cause of an invalid row, or else the row's name. */
  detail: string;
}

/** A row as its format states it. An absent fact is undefined or an empty string. */
export interface SourceRow extends RowOrigin, Position {
  name: string;
  /** The id that the operator gives the course. */
  courseId?: string;
  /** The area of the bounding box. */
  areaHectares?: number;
  street?: string;
  houseNumber?: string;
  municipality?: string;
  province?: string;
  /** A hint only: it is used when a nearby town has this first-level code, such as "MO". */
  regionCode?: string;
  countryCode?: string;
  timezone?: string;
  phone?: string;
  website?: string;
  email?: string;
  holes?: number;
  par?: number;
  type?: NonNullable<Course['type']>;
  access?: Course['access'];
  facilities?: string[];
  bookingMethods?: BookingMethod[];
}

export type ParsedRow = SourceRow | SkippedRow;

export interface CourseFile {
  format: 'GeoJSON' | 'Overpass JSON' | 'OpenGolfAPI CSV' | 'CSV';
  /** Set when the format shows whose data it is. */
  credit: Credit | null;
  rows: ParsedRow[];
  warnings: string[];
}

export type Layout = Pick<Course, 'holes' | 'par' | 'type'>;

/** The higher priority wins a field in a merge. */
export const recordPriorities = { openData: 0, operator: 1, operatorById: 2 } as const;

/** A cleaned row, as stored in `course_records.fields`. */
export interface RecordFields
  extends
    Layout,
    Position,
    Pick<Course, 'name' | 'address' | 'countryCode' | 'timezone' | 'access' | 'facilities'> {
  priority: number;
  areaHectares: number | null;
  /** As the source states them. */
  municipality: string;
  province: string;
  /** From the coordinates. A merge prefers any stated value. */
  derivedMunicipality: string;
  derivedProvince: string;
  website: string | null;
  /** Every method except the website. */
  bookingMethods: BookingMethod[];
}

/** A cleaned row that has yet to be assigned to a course. */
export interface IncomingRecord extends RowOrigin {
  key: string;
  courseId?: string;
  fields: RecordFields;
}

export function isSkipped<Row extends object>(row: Row | SkippedRow): row is SkippedRow {
  return 'reason' in row;
}

export function skipRow(row: RowOrigin, reason: SkipReason, detail: string): SkippedRow {
  return { location: row.location, key: row.key, reason, detail };
}
