import { reloadAppAsync } from 'expo';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TIER_NAMES, TIERS } from '@contract/tiers';

import Card from '@/components/ui/card';
import ChoiceChips from '@/components/ui/choice-chips';
import IconButton from '@/components/ui/icon-button';
import { optionsOf } from '@/components/ui/option';
import { DISABLED_OPACITY } from '@/theme/tokens';

import { type ChoiceName, writeChoice } from './choices';
import { devServices } from './dev-services';

function restartWith(name: ChoiceName, value: string): void {
  writeChoice(name, value);
  void reloadAppAsync();
}

/** A faint handle at the left edge, which opens the development choices on a phone. */
export default function DevMenu(): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <View style={[styles.menu, !open && styles.faint]}>
      <IconButton
        icon={open ? 'close' : 'wrench-outline'}
        label="Development menu"
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Card>
          <ChoiceChips
            label="Guest tier"
            options={optionsOf(TIERS, TIER_NAMES)}
            value={devServices.guestTier}
            onChange={(tier) => restartWith('tier', tier)}
          />
          <ChoiceChips
            label="Replace the guest's units with"
            options={optionsOf(['0', '200', '2000'])}
            value={null}
            onChange={(size) => restartWith('sample', size)}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { position: 'absolute', left: 0, bottom: '12%', flexDirection: 'row', alignItems: 'flex-end' },
  faint: { opacity: DISABLED_OPACITY },
});
