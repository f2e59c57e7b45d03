const englishRegionNames = new Intl.DisplayNames('en', { type: 'region' });

/** The English name for an ISO 3166-1 alpha-2 code, or the code if it has none. */
export function getCountryName(countryCode: string): string {
  return /^[A-Z]{2}$/.test(countryCode)
    ? (englishRegionNames.of(countryCode) ?? countryCode)
    : countryCode;
}
