import type { ReactNode } from 'react';

import type { Currency } from '@contract/vocabulary';

import FigureRow from '@/components/ui/figure-row';
import FigureStack from '@/components/ui/figure-stack';
import type { ListedRow } from '@/components/ui/records/record-list';
import Text from '@/components/ui/text';
import { SOURCE_LABELS } from '@/constants/spend-sources';
import { useUnitName } from '@/hooks/use-units';
import { dayLabel } from '@/lib/dates/labels';
import { formatAmount, formatMinor } from '@/lib/money/format-money';
import type { LedgerLine } from '@/lib/spending/ledger';
import { joinFacts } from '@/lib/text/counted';

export default function PurchaseRow({
  line: { entry, minor },
  currency,
  ...row
}: ListedRow & { line: LedgerLine; currency: Currency }): ReactNode {
  const unit = useUnitName(entry.unitId);
  const title = entry.title || unit || 'Purchase';
  return (
    <FigureRow
      title={title}
      facts={joinFacts(
        dayLabel(entry.date),
        entry.source && SOURCE_LABELS[entry.source],
        unit && !title.includes(unit) && unit,
      )}
      end={
        <FigureStack>
          <Text variant="strong">{formatMinor(minor, currency)}</Text>
          {entry.currency !== currency && (
            <Text variant="caption" tone="muted">
              {formatAmount(entry.amount, entry.currency)}
            </Text>
          )}
        </FigureStack>
      }
      {...row}
    />
  );
}
