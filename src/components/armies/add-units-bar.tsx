import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Saved } from '@contract/records/table';

import Button from '@/components/ui/button';
import Cluster from '@/components/ui/cluster';
import { type ArmyRules, armyRulesPart } from '@/lib/armies/rules';
import { reportFailure } from '@/services/feedback';

import OwnedUnitsDialog from './owned-units-dialog';
import RecruitDialog from './recruit-dialog';

type Source = 'owned' | 'catalogue';

export default function AddUnitsBar({ army }: { army: Saved<'army'> }): ReactNode {
  const [picking, setPicking] = useState<{ source: Source; rules: ArmyRules }>();
  const close = (): void => setPicking(undefined);

  function pickFrom(source: Source): void {
    armyRulesPart.load().then((rules) => setPicking({ source, rules }), reportFailure);
  }

  return (
    <Cluster>
      <Button
        icon="plus"
        label="My units"
        accessibleName="Add from my units"
        onPress={() => pickFrom('owned')}
        style={styles.half}
        testID="button-add-owned"
      />
      <Button
        kind="outlined"
        icon="plus"
        label="Catalogue"
        accessibleName="Add from the catalogue"
        onPress={() => pickFrom('catalogue')}
        style={styles.half}
        testID="button-add-catalogue"
      />
      {picking?.source === 'owned' && <OwnedUnitsDialog army={army} rules={picking.rules} onClose={close} />}
      {picking?.source === 'catalogue' && <RecruitDialog army={army} rules={picking.rules} onClose={close} />}
    </Cluster>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
