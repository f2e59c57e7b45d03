import type { Credit } from '../contract/credit.ts';

export const openStreetMapCredit: Credit = {
  text: '© OpenStreetMap contributors',
  license: 'ODbL',
  url: 'https://www.openstreetmap.org/copyright',
};

export const openGolfApiCredit: Credit = {
  text: 'OpenGolfAPI',
  license: 'ODbL',
  url: 'https://github.com/opengolfapi/data',
};

export const geoNamesCredit: Credit = {
  text: 'GeoNames',
  license: 'CC BY 4.0',
  url: 'https://www.geonames.org',
};
