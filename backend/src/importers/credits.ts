import type { Credit } from '../contract/credit.ts';

export const openstreetmapCredit: Credit = {
  text: '© OpenStreetMap contributors',
  license: 'ODbL',
  url: 'https://www.openstreetmap.org/copyright',
};

export const opengolfapiCredit: Credit = {
  text: 'OpenGolfAPI',
  license: 'ODbL',
  url: 'https://github.com/opengolfapi/data',
};

export const geonamesCredit: Credit = {
  text: 'GeoNames',
  license: 'CC BY 4.0',
  url: 'https://www.geonames.org',
};
