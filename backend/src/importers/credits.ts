import type { Credit } from '../contract/credit.ts';

export const OPENSTREETMAP_CREDIT: Credit = {
  text: '© OpenStreetMap contributors',
  license: 'ODbL',
  url: 'https://www.openstreetmap.org/copyright',
};

export const OPENGOLFAPI_CREDIT: Credit = {
  text: 'OpenGolfAPI',
  license: 'ODbL',
  url: 'https://github.com/opengolfapi/data',
};

export const GEONAMES_CREDIT: Credit = {
  text: 'GeoNames',
  license: 'CC BY 4.0',
  url: 'https://www.geonames.org',
};
