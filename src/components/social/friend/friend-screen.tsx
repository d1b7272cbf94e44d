import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import FriendPane from './friend-pane';

export default function FriendScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FriendPane key={id} id={id} />;
}
