import { type ComponentProps, type ReactNode, useState } from 'react';

import PartGate from '@/components/catalogue/part-gate';
import ArmyRecipe from '@/components/paints/recipes/army-recipe';
import ShareTab from '@/components/social/sharing/share-tab';
import IconButton from '@/components/ui/icon-button';
import PageTabs from '@/components/ui/page-tabs';
import Screen from '@/components/ui/screen';
import SelectionHeader from '@/components/ui/selection-header';
import { useSelection } from '@/hooks/use-selection';
import { type ArmyRules, armyRulesPart } from '@/lib/armies/rules';

import AddUnitsBar from './add-units-bar';
import ArmyActions from './army-actions';
import ArmyGap from './army-gap';
import ArmyPage from './army-page';
import EditableLines from './editable-lines';
import { useRemoveLines } from './use-remove-lines';

const PAGES = [
  { value: 'list', label: 'List' },
  { value: 'gap', label: 'Gap' },
  { value: 'recipe', label: 'Recipe' },
  { value: 'share', label: 'Share' },
] as const;
type Page = (typeof PAGES)[number]['value'];

export default function ArmyEditor(props: ComponentProps<typeof ArmyActions>): ReactNode {
  const { army } = props;
  const selection = useSelection();
  const removeLines = useRemoveLines(army.id);
  const [page, setPage] = useState<Page>('list');

  function renderPage(shown: Page, rules: ArmyRules): ReactNode {
    switch (shown) {
      case 'list':
        return <EditableLines army={army} rules={rules} selection={selection} />;
      case 'gap':
        return <ArmyGap army={army} />;
      case 'recipe':
        return (
          <ArmyPage>
            <ArmyRecipe army={army} />
          </ArmyPage>
        );
      case 'share':
        return <ShareTab army={army} />;
    }
  }

  function turnTo(next: Page): void {
    selection.end();
    setPage(next);
  }

  async function removeSelected(): Promise<void> {
    if (await removeLines(selection.ids)) selection.end();
  }

  return (
    <Screen
      title={army.name}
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
      <PartGate part={armyRulesPart}>
        {(rules) => (
          <PageTabs
            label="Army"
            tabs={PAGES}
            value={page}
            onChange={turnTo}
            renderPage={(shown) => renderPage(shown, rules)}
          />
        )}
      </PartGate>
    </Screen>
  );
}
