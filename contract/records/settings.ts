import type { RecordEntry } from './entry';
import type { SettingsFields } from './settings.schema';

export const SETTINGS_ID = 'settings';

export const settings: RecordEntry<SettingsFields> = {
  plural: 'settings',
  label: 'Settings',
  defaults: {
    currency: 'USD',
    includeLegacyInStats: true,
    showLegacyInCatalogue: false,
    timeZone: null,
    factionColours: [],
  },
  lists: ['factionColours'],
  needs: (after, before) =>
    after.factionColours.length > (before?.factionColours.length ?? 0) ? 'heroLook' : null,
};
