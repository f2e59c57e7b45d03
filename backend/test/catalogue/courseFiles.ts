/** An Overpass reply. A course is `{id?, lat?, lng?, ...tags}`, near Málaga by default. */
export function buildOverpassJson(courses) {
  const elements = courses.map(({ id, lat = 36.7, lng = -4.5, ...tags }, index) => ({
    type: 'way',
    id: id ?? index + 1,
    center: { lat, lon: lng },
    tags: { leisure: 'golf_course', ...tags },
  }));
  return JSON.stringify({ elements });
}

/** An OpenGolfAPI export. A course is near Scottsdale by default. */
export function buildOpenGolfApiCsv(courses) {
  const columns =
    'id,name,latitude,longitude,state,city,type,holes,par,phone,website,address,total_yardage,osm_id';
  const lines = courses.map((course, index) => {
    const row = { id: `row-${index}`, latitude: 33.5, longitude: -111.9, state: 'AZ', ...course };
    return columns.split(',').map((column) => `"${row[column] ?? ''}"`);
  });
  return [columns, ...lines].join('\n');
}
