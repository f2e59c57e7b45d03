import { isDeepStrictEqual } from 'node:util';
import type { BookingMethod } from '../../contract/course.ts';
import type { StoredCourse } from '../../db/courseWrites.ts';
import { removeRepeatedMethods } from './contacts.ts';
import type { Layout, RecordFields } from './types.ts';

type KeyedRecord = { key: string; fields: RecordFields };

const methodKinds: BookingMethod['kind'][] = ['online', 'phone', 'email', 'walkIn'];

function countFacts(fields: RecordFields): number {
  const { address, municipality, website, holes, par, type, bookingMethods } = fields;
  return (
    [address, municipality, website, holes, par, type].filter(Boolean).length +
    bookingMethods.length
  );
}

/** Orders the operator's records first, then the most complete, then the largest. */
export function compareRecords(a: KeyedRecord, b: KeyedRecord): number {
  return (
    b.fields.priority - a.fields.priority ||
    countFacts(b.fields) - countFacts(a.fields) ||
    (b.fields.areaHectares ?? 0) - (a.fields.areaHectares ?? 0) ||
    Number(a.key > b.key) - Number(a.key < b.key)
  );
}

/** A later record fills the gaps only if it agrees with what is known, so 9 holes never get par 72. */
function mergeLayouts(layouts: Layout[]): Layout {
  return layouts.reduce<Layout>(
    (known, next) => {
      const isOtherLength = (holes: Layout['holes']): boolean =>
        holes !== null && next.holes !== null && (holes === 9) !== (next.holes === 9);
      const impliedHoles = known.type === 'nine' ? 9 : known.type === 'eighteen' ? 18 : null;
      if (isOtherLength(known.holes ?? impliedHoles)) return known;
      return {
        holes: known.holes ?? next.holes,
        par: known.par ?? next.par,
        type: known.type ?? next.type,
      };
    },
    { holes: null, par: null, type: null },
  );
}

/** Each field comes from the first record that has it, in the order of `compareRecords`. */
export function mergeRecords(id: string, records: KeyedRecord[]): StoredCourse {
  const sortedFields = records.toSorted(compareRecords).map((record) => record.fields);
  const [primary] = sortedFields;
  if (!primary) throw new Error(`Course ${id} has no records to merge.`);
  const findFirst = <Value>(getValue: (fields: RecordFields) => Value): Value | undefined =>
    sortedFields.map(getValue).find((value) => (Array.isArray(value) ? value.length > 0 : value));

  const address = findFirst((fields) => fields.address) ?? '';
  const municipality = findFirst((fields) => fields.municipality) ?? primary.derivedMunicipality;
  const website = findFirst((fields) => fields.website) ?? null;
  const methods = methodKinds.flatMap((kind) => [
    ...(findFirst((fields) => fields.bookingMethods.filter((method) => method.kind === kind)) ??
      []),
    ...(kind === 'online' && website ? [{ kind, value: website }] : []),
  ]);
  const walkIn: BookingMethod = {
    kind: 'walkIn',
    value: [address, municipality].filter(Boolean).join(', ') || primary.name,
  };
  return {
    id,
    name: primary.name,
    lat: primary.lat,
    lng: primary.lng,
    address,
    municipality,
    province: findFirst((fields) => fields.province) ?? primary.derivedProvince,
    countryCode: primary.countryCode,
    timezone: primary.timezone,
    phone: methods.find(({ kind }) => kind === 'phone')?.value ?? null,
    website,
    email: methods.find(({ kind }) => kind === 'email')?.value ?? null,
    ...mergeLayouts(sortedFields),
    access: sortedFields.find(({ access }) => access !== 'unknown')?.access ?? 'unknown',
    facilities: findFirst((fields) => fields.facilities) ?? [],
    bookingMethods: methods.length > 0 ? removeRepeatedMethods(methods) : [walkIn],
  };
}

interface Revisions {
  /** The previous merge. */
  base: StoredCourse;
  /** The row of `courses`. */
  stored: StoredCourse;
  merged: StoredCourse;
}

/** Keeps the fields that were edited in the database, unless the operator's own file changes them. */
export function keepEdits(
  { base, stored, merged }: Revisions,
  isOperatorData: boolean,
): StoredCourse {
  const edits = (Object.keys(merged) as (keyof StoredCourse)[])
    .filter((field) => !isDeepStrictEqual(stored[field], base[field]))
    .filter((field) => !isOperatorData || isDeepStrictEqual(merged[field], base[field]));
  return { ...merged, ...Object.fromEntries(edits.map((field) => [field, stored[field]])) };
}
