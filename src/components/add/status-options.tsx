import { type Status, STATUSES } from '@contract/vocabulary';

import type { Option } from '@/components/ui/option';
import StageMark from '@/components/ui/stage-mark';
import { STATUS_LABELS } from '@/constants/labels';

export const STATUS_OPTIONS: Option<Status>[] = STATUSES.map((value) => ({
  value,
  label: STATUS_LABELS[value],
  leading: <StageMark status={value} />,
}));
