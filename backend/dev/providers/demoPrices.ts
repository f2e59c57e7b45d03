/** Rough exchange rates, which only have to make a demo price look plausible. */
// prettier-ignore
const unitsPerUsd: Record<string, number> = {
  AED: 3.7, ARS: 1200, AUD: 1.5, BRL: 5.5, CAD: 1.35, CHF: 0.9, CLP: 950, CNY: 7.2, COP: 4100,
  CZK: 23, DKK: 6.9, EGP: 50, EUR: 0.92, GBP: 0.78, HKD: 7.8, HUF: 360, IDR: 16_000, ILS: 3.7,
  INR: 85, ISK: 135, JPY: 150, KES: 130, KRW: 1350, MAD: 10, MXN: 19, MYR: 4.5, NGN: 1500,
  NOK: 10.5, NZD: 1.65, PEN: 3.7, PHP: 57, PKR: 280, PLN: 4, QAR: 3.6, RON: 4.6, RUB: 90,
  SAR: 3.75, SEK: 10.5, SGD: 1.35, THB: 35, TRY: 40, TWD: 32, UAH: 41, USD: 1, VND: 25_000,
  ZAR: 18,
};

/** A demo course in a country whose exchange rate is not listed charges US dollars. */
export function chooseDemoCurrency(countryCurrency: string | undefined): string {
  return countryCurrency && countryCurrency in unitsPerUsd ? countryCurrency : 'USD';
}

/** Rounds to two significant digits, as a price list would. */
export function convertPrice(priceUsd: number, currency: string): number {
  return Math.round(Number((priceUsd * (unitsPerUsd[currency] ?? 1)).toPrecision(2)));
}
