import { SYSTEMS } from '@contract/vocabulary';

import { THEME_MODES } from '@/theme/skins';

import { choicePreference } from './preferences';

export const themeModePreference = choicePreference('theme-mode', THEME_MODES, 'system');

export const browsedSystemPreference = choicePreference(
  'browsed-system',
  [...SYSTEMS, 'unchosen'],
  'unchosen',
);
