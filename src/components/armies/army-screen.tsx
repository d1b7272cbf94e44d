import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { goBack } from '@/components/ui/go-back';

import ArmyPane from './army-pane';
import { armyLink } from './links';

export default function ArmyScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ArmyPane
      key={id}
      id={id}
      onOpen={(other) => router.replace(armyLink(other))}
      onDeleted={() => goBack('/armies')}
    />
  );
}
