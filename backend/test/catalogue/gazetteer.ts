import { writeFile } from 'node:fs/promises';
import path from 'node:path';

const madridTimezone = 'Europe/Madrid';

// name, lat, lng, feature code, division code, population, time zone, alternate names
export const fixtureTowns = [
  ['Málaga', 36.72, -4.42, 'PPLA2', 'ES.51.MA', 570000, madridTimezone, 'AGP'],
  ['Marbella', 36.51, -4.89, 'PPLA3', 'ES.51.MA', 140000, madridTimezone],
  ['Córdoba', 37.89, -4.77, 'PPLA2', 'ES.51.CO', 320000, madridTimezone],
  ['Córdoba', -31.41, -64.19, 'PPLA', 'AR.05.', 1400000, 'America/Argentina/Cordoba'],
  ['Cádiz', 36.53, -6.29, 'PPLA2', 'ES.51.CA', 110000, madridTimezone],
  ['Jerez de la Frontera', 36.69, -6.14, 'PPLA3', 'ES.51.CA', 210000, madridTimezone],
  ['Sevilla', 37.38, -5.97, 'PPLA', 'ES.51.SE', 680000, madridTimezone, 'Seville,Севилья'],
  ['Seville', 41.01, -81.86, 'PPL', 'US.OH.103', 2300, 'America/New_York'],
  ['Ayamonte', 37.21, -7.33, 'PPLA3', 'ES.51.H', 20000, madridTimezone],
  ['Vila Real', 37.19, -7.42, 'PPL', 'PT.09.', 11000, 'Europe/Lisbon'],
  ["L'Hospitalet de Llobregat", 41.36, 2.1, 'PPL', 'ES.56.B', 250000, madridTimezone],
  ['Tromsø', 69.65, 18.96, 'PPLA', 'NO.18.', 41000, 'Europe/Oslo'],
  ['Łódź', 51.77, 19.47, 'PPLA', 'PL.74.', 640000, 'Europe/Warsaw'],
  ['Saint Andrews', 56.34, -2.8, 'PPL', 'GB.SCT.', 18000, 'Europe/London'],
  ['Scottsdale', 33.51, -111.9, 'PPL', 'US.AZ.013', 230000, 'America/Phoenix'],
  ['Scottsdale', -41.16, 147.52, 'PPL', 'AU.06.', 240000, 'Australia/Hobart'],
  ['Oakwood', 39.72, -84.17, 'PPL', 'US.OH.113', 9000, 'America/New_York'],
  ['Oakwood', 41.36, -81.5, 'PPL', 'US.OH.035', 3500, 'America/New_York'],
  ['Leawood', 38.97, -94.62, 'PPL', 'US.KS.', 34000, 'America/Chicago'],
  ['Grandview', 38.89, -94.53, 'PPL', 'US.MO.', 25000, 'America/Chicago'],
  ['Ghostville', 37.5, -5.5, 'PPLQ', 'ES.51.SE', 600, madridTimezone],
];

const admin1Names = {
  'ES.51': 'Andalusia',
  'ES.56': 'Catalonia',
  'AR.05': 'Cordoba',
  'PT.09': 'Faro',
  'US.AZ': 'Arizona',
  'US.OH': 'Ohio',
  'US.KS': 'Kansas',
  'US.MO': 'Missouri',
};

const admin2Names = {
  'ES.51.MA': 'Provincia de Málaga',
  'ES.51.CO': 'Province of Córdoba',
  'ES.51.CA': 'Provincia de Cádiz',
  'ES.51.H': 'Provincia de Huelva',
  'US.OH.113': 'Montgomery County',
  'US.OH.035': 'Cuyahoga County',
};

// postal code, name, province, municipality, lat, lng
const postalRows = [
  ['11999', 'Playa Verde', 'Cádiz', 'San Roque', 36.28, -5.32],
  ['11998', 'Palmar, El (Urbanizacion)', 'Cádiz', 'Vejer', 36.25, -6.04],
  ['29999', 'Malaga', 'Málaga', 'Málaga', 36.73, -4.41],
];

function formatRows(rows) {
  return rows.map((cells) => `${cells.join('\t')}\n`).join('');
}

function formatTown([name, lat, lng, featureCode, code, population, timezone, otherNames], index) {
  const [countryCode, admin1, admin2] = code.split('.');
  const identity = [index + 1, name, name, otherNames, lat, lng, 'P', featureCode];
  return [...identity, countryCode, '', admin1, admin2, '', '', population, '', 0, timezone, ''];
}

function formatPostalRow([postalCode, name, province, municipality, lat, lng]) {
  return ['ES', postalCode, name, 'Andalucia', '', province, '', municipality, '', lat, lng, 4];
}

/** Writes a small directory in the GeoNames formats. */
export async function writeGazetteer(directory, towns = fixtureTowns) {
  const files = {
    'cities500.txt': towns.map(formatTown),
    'admin1CodesASCII.txt': Object.entries(admin1Names),
    'admin2Codes.txt': Object.entries(admin2Names),
    'postal-ES.txt': postalRows.map(formatPostalRow),
  };
  for (const [name, rows] of Object.entries(files)) {
    await writeFile(path.join(directory, name), formatRows(rows));
  }
}
