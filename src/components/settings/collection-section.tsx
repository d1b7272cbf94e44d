import type { ReactNode } from 'react';

import Section from '@/components/ui/section';
import SwitchRow from '@/components/ui/switch-row';
import { useLegacyToggle } from '@/hooks/use-legacy-toggle';
import { useSettings } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { updateSettings } from '@/repositories/records';

import CurrencyRow from './currency-row';

export default function CollectionSection(): ReactNode {
  const settings = useSettings();
  const save = useSave();
  const [showsLegacy, showLegacy] = useLegacyToggle();
  return (
    <Section title="Collection" icon="collection" ruled foldable={false}>
      <CurrencyRow />
      <SwitchRow
        title="Legacy units in the catalogue"
        facts="Lists retired units when you search or browse"
        value={showsLegacy}
        onChange={showLegacy}
        testID="switch-legacy-catalogue"
      />
      <SwitchRow
        title="Legacy units in Stats"
        facts="Either way, they stay in your collection and its valuation"
        value={settings.includeLegacyInStats}
        onChange={(includeLegacyInStats) =>
          save((workspace) => updateSettings(workspace, { includeLegacyInStats }))
        }
        testID="switch-legacy-stats"
      />
    </Section>
  );
}
