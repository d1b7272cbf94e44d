import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { Saved } from '@contract/records/table';

import Cluster from '@/components/ui/cluster';
import IconButton from '@/components/ui/icon-button';
import LimitMeter from '@/components/ui/limit-meter';
import Pill from '@/components/ui/pill';
import RecordList from '@/components/ui/records/record-list';
import Row from '@/components/ui/row';
import SearchField from '@/components/ui/search-field';
import SegmentedSwitch from '@/components/ui/segmented-switch';
import { useLargeText } from '@/hooks/use-layout';
import { usePreference } from '@/hooks/use-preference';
import { useRecords } from '@/hooks/use-records';
import { arrangePaints, type PaintGroup } from '@/lib/paints/arrange';

import { libraryLink } from './links';
import NoPaints from './no-paints';
import PaintPanes from './paint-panes';
import PaintRow from './paint-row';
import ShoppingRow from './shopping-row';
import ShowAllRow, { BEST_MATCHES } from './show-all-row';
import SortChip, { paintOrderPreference } from './sort-chip';
import { useOpenPaint } from './use-open-paint';
import { useLibraryAhead, useMyPaintSearch } from './use-paint-search';
import { type Standing, STANDING_OPTIONS } from './use-standing';

type Shown = Standing | 'all';

const SHOWN = [{ value: 'all', label: 'All' }, ...STANDING_OPTIONS] as const;

function isShown({ owned }: Saved<'paint'>, shown: Shown): boolean {
  return shown === 'all' || owned === (shown === 'owned');
}

/** A hook of its own, so that the order outlasts each keystroke. */
function useArranged(shown: Shown): PaintGroup<Saved<'paint'>>[] {
  const [order] = usePreference(paintOrderPreference);
  const paints = useRecords('paint').filter((paint) => isShown(paint, shown));
  return arrangePaints(paints, order);
}

function PaintList(): ReactNode {
  const held = useRecords('paint').length;
  const search = useMyPaintSearch();
  const { openId, open } = useOpenPaint();
  const [query, setQuery] = useState('');
  const [unfoldedQuery, setUnfoldedQuery] = useState('');
  const [shown, setShown] = useState<Shown>('all');
  const largeText = useLargeText();
  const arranged = useArranged(shown);
  const asked = query.trim();
  const found = asked ? search.find(asked, { keep: (paint) => isShown(paint, shown) }) : [];
  const unfolded = asked === unfoldedQuery;

  return (
    <RecordList
      type="paint"
      noun="paint"
      main={{ label: 'Add paints', onPress: () => router.push(libraryLink()), testID: 'button-add-paint' }}
      actions={
        <IconButton
          icon="tray-arrow-down"
          label="Import paints"
          onPress={() => router.push('/transfer')}
          testID="button-import-paints"
        />
      }
      groups={asked ? [{ key: 'all', items: unfolded ? found : found.slice(0, BEST_MATCHES) }] : arranged}
      resetKey={`${shown} ${asked}`}
      header={
        held > 0 && (
          <>
            <SearchField
              label="Search my paints"
              value={query}
              onChange={setQuery}
              trailing={!asked && !largeText && <SortChip />}
              testID="search-paints"
            />
            <SegmentedSwitch
              label="Show"
              options={SHOWN}
              value={shown}
              onChange={setShown}
              testID="switch-paints"
            />
            {!asked && largeText && (
              <Cluster>
                <SortChip />
              </Cluster>
            )}
            {!asked && <ShoppingRow />}
            <LimitMeter limit="paints" held={held} />
          </>
        )
      }
      empty={<NoPaints lacking={held === 0 ? 'all' : asked ? 'match' : shown} />}
      footer={
        held > 0 &&
        asked !== '' && (
          <>
            {!unfolded && (
              <ShowAllRow position="only" found={found.length} onPress={() => setUnfoldedQuery(asked)} />
            )}
            <Row
              position="only"
              icon="magnify"
              title="Search the library"
              facts="Add it, or see the closest paint you own"
              chevron
              onPress={() => router.push(libraryLink(asked))}
              testID="row-search-library"
            />
          </>
        )
      }
      openId={openId}
      onOpen={({ id }) => open(id)}
      renderRow={(paint, row) => (
        <PaintRow
          paint={paint}
          end={!paint.owned && <Pill icon="star-outline" label="Wanted" tone="accent" />}
          {...row}
        />
      )}
      testID="list-paints"
    />
  );
}

export default function PaintsTab(): ReactNode {
  const isEmpty = useRecords('paint').length === 0;
  useLibraryAhead();
  return (
    <PaintPanes isEmpty={isEmpty}>
      <PaintList />
    </PaintPanes>
  );
}
