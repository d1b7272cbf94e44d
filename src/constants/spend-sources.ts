import { SPEND_SOURCES, type SpendSource } from '@contract/vocabulary';

export const SOURCE_LABELS: Record<SpendSource, string> = {
  publisher: 'Publisher',
  'local store': 'Local store',
  'auction site': 'Auction site',
  trade: 'Trade',
  other: 'Other',
};

export const SOURCE_OPTIONS = SPEND_SOURCES.map((value) => ({ value, label: SOURCE_LABELS[value] }));
