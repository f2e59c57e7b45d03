import countryToCurrency from 'country-to-currency';

const currenciesByCountryCode = new Map<string, string>(Object.entries(countryToCurrency));
const knownCurrencies = new Set([
  ...Intl.supportedValuesOf('currency'),
  ...currenciesByCountryCode.values(),
]);

export function findCountryCurrency(countryCode: string): string | undefined {
  return currenciesByCountryCode.get(countryCode);
}

export function isKnownCurrency(code: string): boolean {
  return knownCurrencies.has(code);
}
