import { CURRENCIES, type Currency } from '@contract/vocabulary';

const EURO_AREA = 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'.split(' ');

/** A device's currency, if it is one of ours. A browser names only its region, with which a national currency's code begins. */
export function currencyOfLocale(locale: {
  currencyCode: string | null;
  regionCode: string | null;
}): Currency | undefined {
  const { currencyCode, regionCode } = locale;
  if (currencyCode) return CURRENCIES.find((currency) => currency === currencyCode);
  if (!regionCode) return undefined;
  return EURO_AREA.includes(regionCode)
    ? 'EUR'
    : CURRENCIES.find((currency) => currency.startsWith(regionCode));
}
