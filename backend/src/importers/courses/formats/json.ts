import { z } from 'zod';
import type { Position } from '../../../geometry.ts';
import { openStreetMapCredit } from '../../credits.ts';
import { ImportError } from '../../importError.ts';
import { assertRowCount } from '../../inputFile.ts';
import { skipRow, type CourseFile, type ParsedRow } from '../types.ts';
import { getExtent } from './extent.ts';
import { convertTags } from './osmTags.ts';

const osmIdPattern = /^(node|way|relation)\/\d+$/;
const noPositionDetail = 'it has no valid WGS 84 coordinates';

const tagsSchema = z.record(z.string(), z.unknown());
const bboxSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
const pointSchema = z.object({ lat: z.number(), lon: z.number() });

const documentSchema = z.object({
  type: z.string().optional(),
  features: z.array(z.unknown()).optional(),
  elements: z.array(z.unknown()).optional(),
  remark: z.string().optional(),
});

const featureSchema = z.object({
  id: z.unknown().optional(),
  bbox: z.unknown().optional(),
  geometry: z.object({ coordinates: z.array(z.unknown()) }),
  properties: tagsSchema.nullish(),
});

const elementSchema = z.object({
  type: z.string(),
  id: z.number(),
  ...pointSchema.partial().shape,
  center: pointSchema.optional(),
  bounds: z
    .object({ minlat: z.number(), minlon: z.number(), maxlat: z.number(), maxlon: z.number() })
    .optional(),
  tags: tagsSchema.optional(),
});

/** The positions of GeoJSON coordinates, nested at most as deeply as a MultiPolygon's. */
function listPositions(coordinates: unknown[], depth = 0): Position[] {
  const [lng, lat] = coordinates;
  if (typeof lng === 'number' && typeof lat === 'number') return [{ lat, lng }];
  return coordinates.flatMap((child) =>
    Array.isArray(child) && depth < 3 ? listPositions(child, depth + 1) : [{ lat: NaN, lng: NaN }],
  );
}

function getBboxAreaHectares(bbox: unknown): number | undefined {
  const { data } = bboxSchema.safeParse(bbox);
  return data && getExtent(listPositions([data.slice(0, 2), data.slice(2)]))?.areaHectares;
}

function convertFeature(value: unknown, index: number): ParsedRow {
  const location = `feature ${index + 1}`;
  const { data: feature } = featureSchema.safeParse(value);
  const extent = feature && getExtent(listPositions(feature.geometry.coordinates));
  if (!extent) return skipRow({ location }, 'invalid', noPositionDetail);

  const properties = feature.properties ?? {};
  const tags = { ...properties, ...tagsSchema.safeParse(properties.tags).data };
  // Any other feature id may be a mere index, which the next export changes.
  const key = [feature.id, tags['@id'], tags.id, `${tags.osm_type}/${tags.osm_id}`]
    .map(String)
    .find((id) => osmIdPattern.test(id));
  extent.areaHectares ??= getBboxAreaHectares(feature.bbox ?? properties.bbox);
  return convertTags({ location, key }, extent, tags);
}

function listElementPositions(element: z.infer<typeof elementSchema>): Position[] {
  const { bounds, center = element } = element;
  if (!bounds) return [{ lat: center.lat ?? NaN, lng: center.lon ?? NaN }];
  return [
    { lat: bounds.minlat, lng: bounds.minlon },
    { lat: bounds.maxlat, lng: bounds.maxlon },
  ];
}

function convertElement(value: unknown, index: number): ParsedRow[] {
  const location = `element ${index + 1}`;
  const { data: element } = elementSchema.safeParse(value);
  if (!element) return [skipRow({ location }, 'invalid', 'it is not an OpenStreetMap element')];
  // An element without tags is only a vertex or a ring of another.
  if (!element.tags) return [];
  const origin = { location, key: `${element.type}/${element.id}` };
  const extent = getExtent(listElementPositions(element));
  if (extent) return [convertTags(origin, extent, element.tags)];
  return [skipRow(origin, 'invalid', `${noPositionDetail}; end the query with "out center;"`)];
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError(`The file is not valid JSON: ${(error as Error).message}.`);
  }
}

/** Parses GeoJSON or an Overpass reply. */
export function parseCourseJson(text: string): CourseFile {
  const json = parseJson(text);
  const { type, features, elements, remark } = documentSchema.safeParse(json).data ?? {};
  assertRowCount((elements ?? features ?? []).length);
  if (elements) {
    // Overpass reports a timeout with status 200 and a partial list.
    if (remark?.includes('error')) throw new ImportError(`Overpass failed: ${remark}`);
    const rows = elements.flatMap(convertElement);
    return { format: 'Overpass JSON', credit: openStreetMapCredit, rows, warnings: [] };
  }
  const rows = (type === 'Feature' ? [json] : features)?.map(convertFeature);
  if (!rows)
    throw new ImportError('The JSON has neither GeoJSON "features" nor Overpass "elements".');
  const isOsm = /openstreetmap|"(golf_course|osm_id)"/i.test(text) || rows.some((row) => row.key);
  return { format: 'GeoJSON', credit: isOsm ? openStreetMapCredit : null, rows, warnings: [] };
}
