import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import Button from '@/components/ui/button';
import PartGate from '@/components/ui/part-gate';
import NoRecords from '@/components/ui/records/no-records';
import Screen from '@/components/ui/screen';
import SplitView from '@/components/ui/split-view';
import { useDetail } from '@/hooks/use-detail';
import { usePart } from '@/hooks/use-part';
import { useRecords, useSettings } from '@/hooks/use-records';
import { cataloguePart } from '@/lib/catalogue/catalogue';
import { type Valuation, valueCollection } from '@/lib/valuation/valuation';

import InsuredUnitScreen from './insured-unit-screen';
import ValuationButton from './valuation-button';
import ValuedList from './valued-list';

const FRAME = { title: 'Insurance', back: '/more', testID: 'screen-insurance' } as const;

function insuredUnitLink(id: string): Href {
  return { pathname: '/insurance/[id]', params: { id } };
}

function useValuation(): Valuation | undefined {
  const units = useRecords('ownedUnit');
  const photos = useRecords('photo');
  const { currency } = useSettings();
  const catalogue = usePart(cataloguePart).data;
  return catalogue && valueCollection(units, photos, catalogue, currency);
}

export default function InsuranceScreen(): ReactNode {
  const valuation = useValuation();
  const detail = useDetail('ownedUnit', insuredUnitLink);

  if (!valuation?.lines.length) {
    return (
      <Screen {...FRAME}>
        <PartGate part={cataloguePart}>
          {() => (
            <NoRecords
              icon="insurance"
              title="Nothing to insure yet"
              message="Add the units that you own, and see what it would cost to replace them."
            >
              <Button icon="plus" label="Add units" onPress={() => router.push('/add')} />
            </NoRecords>
          )}
        </PartGate>
      </Screen>
    );
  }
  return (
    <SplitView
      list={
        <Screen {...FRAME} scroll={false} fab={<ValuationButton valuation={valuation} />}>
          <ValuedList valuation={valuation} openId={detail.id} onOpen={detail.open} />
        </Screen>
      }
      detail={detail.id && <InsuredUnitScreen id={detail.id} />}
      link={detail.link}
      hint="Choose a unit to photograph it or correct its price."
    />
  );
}
