import rates from '@contract/generated/rates.json';

/** The day of the exchange rates. */
export const RATES_DATE: string = rates.date;

/** The days of the oldest and the newest list price. */
export const PRICE_DATES: { from: string; to: string } = rates.priceDates;
