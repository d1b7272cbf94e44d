import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { Audience } from '@contract/api/showcase.schema';

import { collectionLink } from '@/components/collection/links';
import Button from '@/components/ui/button';
import LockedFeature from '@/components/ui/locked-feature';
import Notice from '@/components/ui/notice';
import ScrollPage from '@/components/ui/scroll-page';
import SegmentedSwitch from '@/components/ui/segmented-switch';
import { useFeature } from '@/hooks/use-workspace';

import { AUDIENCE_OPTIONS } from './options';
import ShowcaseWall from './showcase-wall';

export default function ShowcaseTab(): ReactNode {
  const isUnlocked = useFeature('showcases');
  const [wall, setWall] = useState<Audience>('friends');

  if (!isUnlocked) {
    return (
      <ScrollPage>
        <LockedFeature feature="showcases" />
        <Notice message="On any plan, open a friend to see what they have chosen to show." />
      </ScrollPage>
    );
  }
  return (
    <ShowcaseWall
      source={{ wall }}
      header={
        <SegmentedSwitch
          label="Whose posts"
          options={AUDIENCE_OPTIONS}
          value={wall}
          onChange={setWall}
          testID="switch-wall"
        />
      }
      emptyMessage="Open a finished unit, give it a showcase photo and choose who sees it."
      emptyAction={
        <Button
          label="See finished units"
          onPress={() => router.dismissTo(collectionLink({ status: 'finished' }))}
        />
      }
    />
  );
}
