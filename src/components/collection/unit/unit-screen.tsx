import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useRecord } from '@/hooks/use-records';

import MissingUnit from './missing-unit';
import UnitDetail from './unit-detail';

export default function UnitScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const unit = useRecord('ownedUnit', id);
  return unit ? <UnitDetail key={id} unit={unit} /> : <MissingUnit id={id} />;
}
