import { router } from 'expo-router';
import type { ReactNode } from 'react';

import Button from '@/components/ui/button';
import CardList from '@/components/ui/card-list';
import type { CardPosition } from '@/components/ui/card-styles';
import IconButton from '@/components/ui/icon-button';
import NoRecords from '@/components/ui/records/no-records';
import Screen from '@/components/ui/screen';
import Text from '@/components/ui/text';
import { workbenchLink } from '@/components/workbench/links';
import { useRecords } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { groupBy } from '@/lib/lists/group-by';
import { type PaintToBuy, shoppingListOf, shoppingText } from '@/lib/paints/recipes';
import { counted, joinFacts } from '@/lib/text/counted';
import { keepPaints } from '@/repositories/paints';
import { copyText } from '@/services/pass-on';

import { libraryLink } from './links';
import PaintPanes from './paint-panes';
import PaintRow from './paint-row';
import { useOpenPaint } from './use-open-paint';

function RowToBuy({ paint, recipes, position }: PaintToBuy & { position?: CardPosition }): ReactNode {
  const save = useSave();
  const { openId, open } = useOpenPaint();
  const buy = (): unknown =>
    save((workspace) => keepPaints(workspace, [paint], true), {
      done: `${paint.name} is now owned`,
      undo: true,
    });
  return (
    <PaintRow
      paint={paint}
      position={position}
      facts={joinFacts(paint.range, recipes > 0 ? `For ${counted(recipes, 'recipe')}` : 'Wanted')}
      selected={paint.id === openId}
      onPress={() => open(paint.id)}
      trailing={<IconButton outlined icon="check" label={`Mark ${paint.name} as bought`} onPress={buy} />}
      testID={`row-to-buy-${paint.id}`}
    />
  );
}

export default function PaintShoppingScreen(): ReactNode {
  const list = shoppingListOf(useRecords('paint'), useRecords('recipe'));
  const brands = groupBy(list, ({ paint }) => paint.brand || 'No brand');
  const any = list.length > 0;
  const copy = (): void => copyText(shoppingText(list), 'Shopping list');

  return (
    <PaintPanes isEmpty={!any}>
      <Screen
        title="Shopping list"
        back={workbenchLink('paints')}
        scroll={false}
        actions={any && <IconButton icon="content-copy" label="Copy the list" onPress={copy} />}
        testID="screen-shopping-list"
      >
        <CardList
          groups={Array.from(brands, ([title, items]) => ({ key: title, title, items }))}
          keyOf={({ paint }) => paint.id}
          renderRow={(item, position) => <RowToBuy {...item} position={position} />}
          header={
            any && (
              <Text tone="muted">Paints that you want, or that a recipe needs. Tick each as you buy it.</Text>
            )
          }
          empty={
            <NoRecords
              icon="check-circle-outline"
              title="Nothing to buy"
              message="Paints that you star in the library show here, with any that your recipes need."
            >
              <Button kind="outlined" label="Browse the library" onPress={() => router.push(libraryLink())} />
            </NoRecords>
          }
        />
      </Screen>
    </PaintPanes>
  );
}
