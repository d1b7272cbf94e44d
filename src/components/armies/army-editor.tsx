import type { ComponentProps, ReactNode } from 'react';

import ArmyRecipe from '@/components/paints/recipes/army-recipe';
import ShareTab from '@/components/social/sharing/share-tab';
import CardPage from '@/components/ui/card-page';
import IconButton from '@/components/ui/icon-button';
import PageTabs from '@/components/ui/page-tabs';
import PartGate from '@/components/ui/part-gate';
import Screen from '@/components/ui/screen';
import SelectionHeader from '@/components/ui/selection-header';
import { useOpenTab } from '@/hooks/use-open-tab';
import { useSelection } from '@/hooks/use-selection';
import { type ArmyRules, armyRulesPart } from '@/lib/armies/rules';

import AddUnitsBar from './add-units-bar';
import ArmyActions from './army-actions';
import ArmyGap from './army-gap';
import EditableLines from './editable-lines';
import { ARMY_TABS, type ArmyTab } from './links';
import { useRemoveLines } from './use-remove-lines';

export default function ArmyEditor(props: ComponentProps<typeof ArmyActions>): ReactNode {
  const { army } = props;
  const selection = useSelection();
  const removeLines = useRemoveLines(army.id);
  const [page, setPage] = useOpenTab(ARMY_TABS);

  function renderPage(shown: ArmyTab, rules: ArmyRules): ReactNode {
    switch (shown) {
      case 'list':
        return <EditableLines army={army} rules={rules} selection={selection} />;
      case 'gap':
        return <ArmyGap army={army} />;
      case 'recipe':
        return (
          <CardPage focusable>
            <ArmyRecipe army={army} />
          </CardPage>
        );
      case 'share':
        return <ShareTab army={army} />;
    }
  }

  function turnTo(next: ArmyTab): void {
    selection.end();
    setPage(next);
  }

  async function removeSelected(): Promise<void> {
    if (await removeLines(selection.ids)) selection.end();
  }

  return (
    <Screen
      title={army.name}
      titleLines={1}
      back="/armies"
      scroll={false}
      actions={<ArmyActions {...props} />}
      header={
        selection.active && (
          <SelectionHeader
            selection={selection}
            allIds={army.lines.map(({ id }) => id)}
            actions={<IconButton icon="delete-outline" label="Remove from army" onPress={removeSelected} />}
          />
        )
      }
      footer={page === 'list' && !selection.active && <AddUnitsBar army={army} />}
      testID="screen-army"
    >
      <PartGate page part={armyRulesPart}>
        {(rules) => (
          <PageTabs
            label="Army"
            tabs={ARMY_TABS}
            value={page}
            onChange={turnTo}
            renderPage={(shown) => renderPage(shown, rules)}
          />
        )}
      </PartGate>
    </Screen>
  );
}
