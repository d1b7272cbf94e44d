import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import FactionDetail from './faction-detail';

export default function FactionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FactionDetail key={id} factionId={id} />;
}
