import { AUDIENCES, REPORT_REASONS } from '@contract/api/showcase.schema';

import { optionsOf } from '@/components/ui/option';

export const AUDIENCE_OPTIONS = optionsOf(AUDIENCES, { friends: 'Friends', community: 'Community' });

export const REASON_OPTIONS = optionsOf(REPORT_REASONS, {
  offensive: 'Offensive or hateful',
  stolen: 'Someone else’s work',
  spam: 'Spam or advertising',
  personal: 'Shows private details',
});
