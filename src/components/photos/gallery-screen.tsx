import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { collectionLink, unitLink } from '@/components/collection/links';
import type { MenuAction } from '@/components/ui/action-menu';
import Button from '@/components/ui/button';
import EmptyPanel from '@/components/ui/empty-panel';
import LockedFeature from '@/components/ui/locked-feature';
import Notice from '@/components/ui/notice';
import Screen from '@/components/ui/screen';
import { workbenchHref } from '@/components/workbench/tabs';
import { useLayout } from '@/hooks/use-layout';
import { useRecords } from '@/hooks/use-records';
import { useFeature } from '@/hooks/use-workspace';
import { unitName } from '@/lib/collection/shown-unit';
import { type Exhibit, galleryOf, type Photo } from '@/lib/photos/albums';
import { counted } from '@/lib/text/counted';
import { SPACE } from '@/theme/tokens';

import GalleryCard from './gallery-card';
import { useViewer } from './use-viewer';

const NARROWEST_CARD = 200;
const SEE_FINISHED = {
  label: 'See finished units',
  onPress: (): void => router.dismissTo(collectionLink({ status: 'finished' })),
};

function openUnitOf({ parentId }: Photo): MenuAction {
  return { label: 'Open unit', icon: 'collection', onPress: () => router.push(unitLink(parentId)) };
}

function Wall({ exhibits, unseen }: { exhibits: Exhibit[]; unseen: number }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const columns = Math.max(2, Math.floor(useLayout().screenWidth / NARROWEST_CARD));
  const names = new Map(exhibits.map(({ unit }) => [unit.id, unitName(unit)]));
  const { open, viewer } = useViewer(
    exhibits.flatMap(({ photos }) => photos),
    ({ parentId }) => names.get(parentId) ?? '',
    openUnitOf,
  );
  return (
    <>
      <FlashList
        data={exhibits}
        numColumns={columns}
        keyExtractor={({ unit }) => unit.id}
        renderItem={({ item }) => <GalleryCard {...item} onOpen={open} />}
        contentContainerStyle={styles.gutter}
        ListFooterComponent={
          <View style={[styles.gutter, { paddingBottom: bottom + SPACE.xl }]}>
            {unseen > 0 && (
              <Notice
                icon="camera-outline"
                message={`${counted(unseen, 'finished unit')} still to photograph.`}
                action={SEE_FINISHED}
              />
            )}
          </View>
        }
      />
      {viewer}
    </>
  );
}

export default function GalleryScreen(): ReactNode {
  const finished = galleryOf(useRecords('ownedUnit'), useRecords('photo'));
  const exhibits = finished.filter(({ photos }) => photos.length > 0);
  const isShown = useFeature('gallery') && exhibits.length > 0;
  return (
    <Screen
      title="Painted gallery"
      subtitle={isShown ? counted(exhibits.length, 'finished unit') : undefined}
      back={workbenchHref('projects')}
      scroll={!isShown}
      testID="screen-gallery"
    >
      <LockedFeature feature="gallery">
        {isShown ? (
          <Wall exhibits={exhibits} unseen={finished.length - exhibits.length} />
        ) : (
          <EmptyPanel
            icon="image-outline"
            title="Nothing on show yet"
            message="Finish a unit and give it a photo, and it takes its place here."
          >
            {finished.length > 0 && <Button icon="camera-outline" {...SEE_FINISHED} />}
          </EmptyPanel>
        )}
      </LockedFeature>
    </Screen>
  );
}

const styles = StyleSheet.create({ gutter: { padding: SPACE.md / 2 } });
