import { router } from 'expo-router';
import type { ReactNode } from 'react';

import Card from '@/components/ui/card';
import Row from '@/components/ui/row';
import { workbenchLink } from '@/components/workbench/links';
import { useRecordsWhere } from '@/hooks/use-records';
import { unitName } from '@/lib/collection/shown-unit';
import { repairsIn, type Scope } from '@/lib/stats/scope';
import { counted, joinFacts } from '@/lib/text/counted';

const NAMES_SHOWN = 3;

export default function RepairCallout({ scope }: { scope: Scope }): ReactNode {
  const repairs = repairsIn(scope, useRecordsWhere('repairItem', 'fixed', false));
  if (repairs.length === 0) return null;

  const ids = new Set(repairs.map(({ unitId }) => unitId));
  const names = scope.units.filter(({ id }) => ids.has(id)).map(unitName);
  const others = names.length - NAMES_SHOWN;
  return (
    <Card ruled testID="callout-repairs">
      <Row
        icon="wrench-outline"
        tone="warning"
        title={`${counted(repairs.length, 'repair')} waiting`}
        facts={joinFacts(...names.slice(0, NAMES_SHOWN), others > 0 && `${others} more`)}
        chevron
        onPress={() => router.navigate(workbenchLink('repairs'))}
      />
    </Card>
  );
}
