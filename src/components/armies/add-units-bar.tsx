import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Saved } from '@contract/records/table';

import Button from '@/components/ui/button';
import Cluster from '@/components/ui/cluster';
import { useLargeText } from '@/hooks/use-layout';
import { usePart } from '@/hooks/use-part';
import { armyRulesPart } from '@/lib/armies/rules';

import OwnedUnitsDialog from './owned-units-dialog';
import RecruitDialog from './recruit-dialog';

type Source = 'owned' | 'catalogue';

export default function AddUnitsBar({ army }: { army: Saved<'army'> }): ReactNode {
  const [picking, setPicking] = useState<Source>();
  const { data: rules, retry } = usePart(armyRulesPart);
  // With large text a button has no room for its plus.
  const spelledOut = useLargeText();
  const close = (): void => setPicking(undefined);

  function pickFrom(source: Source): void {
    retry();
    setPicking(source);
  }

  return (
    <Cluster>
      <Button
        icon="plus"
        label={spelledOut ? 'Add my units' : 'My units'}
        accessibleName="Add from my units"
        onPress={() => pickFrom('owned')}
        style={styles.half}
        testID="button-add-owned"
      />
      <Button
        kind="outlined"
        icon="plus"
        label={spelledOut ? 'Add from catalogue' : 'Catalogue'}
        accessibleName="Add from the catalogue"
        onPress={() => pickFrom('catalogue')}
        style={styles.half}
        testID="button-add-catalogue"
      />
      {rules && picking === 'owned' && <OwnedUnitsDialog army={army} rules={rules} onClose={close} />}
      {rules && picking === 'catalogue' && <RecruitDialog army={army} rules={rules} onClose={close} />}
    </Cluster>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
