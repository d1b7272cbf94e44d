import type { ComponentProps, ReactNode } from 'react';

import type { Saved } from '@contract/records/table';

import IconButton from '@/components/ui/icon-button';
import Row from '@/components/ui/row';
import { useLargeText } from '@/hooks/use-layout';
import { useRecord, useSettings } from '@/hooks/use-records';
import { useUnitName } from '@/hooks/use-units';
import { dayOf } from '@/lib/dates/days';
import { dayLabel } from '@/lib/dates/labels';
import { joinFacts } from '@/lib/text/counted';
import { excerpt } from '@/lib/text/excerpt';
import { roleGlyph } from '@/theme/glyphs';

import { useMarkFixed } from './use-mark-fixed';

export default function RepairRow({
  repair,
  hideUnit,
  ...row
}: Partial<ComponentProps<typeof Row>> & {
  repair: Saved<'repairItem'>;
  /** For the unit's own screen. */
  hideUnit?: boolean;
}): ReactNode {
  const unit = useRecord('ownedUnit', repair.unitId);
  const name = useUnitName(repair.unitId) ?? '';
  const { timeZone } = useSettings();
  const markFixed = useMarkFixed();
  const hasGlyph = !useLargeText() && !hideUnit;
  const fault = excerpt(repair.note) || 'Needs repair';
  const flagged = `Flagged ${dayLabel(dayOf(repair.createdAt, timeZone))}`;
  return (
    <Row
      title={hideUnit ? fault : name}
      facts={hideUnit ? flagged : `${fault}\n${joinFacts(flagged, unit?.location)}`}
      icon={unit && hasGlyph ? roleGlyph(unit.role) : undefined}
      trailing={
        row.checked === undefined && (
          <IconButton
            outlined
            icon={repair.fixed ? 'restore' : 'check'}
            label={`${repair.fixed ? 'Reopen' : 'Mark fixed'}: ${name}, ${fault}`}
            onPress={() => markFixed([repair.id], !repair.fixed)}
          />
        )
      }
      {...row}
    />
  );
}
