import { CURRENCIES, type Currency } from '@contract/vocabulary';

const CURRENCY_NAMES: Record<Currency, string> = {
  USD: 'US dollar',
  GBP: 'Pound sterling',
  EUR: 'Euro',
  AUD: 'Australian dollar',
  CAD: 'Canadian dollar',
  CHF: 'Swiss franc',
  CZK: 'Czech koruna',
  DKK: 'Danish krone',
  JPY: 'Japanese yen',
  NOK: 'Norwegian krone',
  NZD: 'New Zealand dollar',
  PLN: 'Polish złoty',
  SEK: 'Swedish krona',
};

export const CURRENCY_OPTIONS = CURRENCIES.map((value) => ({
  value,
  label: value,
  facts: CURRENCY_NAMES[value],
}));
