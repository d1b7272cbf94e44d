import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { finishedAt } from '@contract/records/unit-progress';

import { collectionLink, unitLink } from '@/components/collection/links';
import type { MenuAction } from '@/components/ui/action-menu';
import Button from '@/components/ui/button';
import LockedFeature from '@/components/ui/locked-feature';
import Notice from '@/components/ui/notice';
import NoRecords from '@/components/ui/records/no-records';
import Screen from '@/components/ui/screen';
import { workbenchLink } from '@/components/workbench/links';
import { useRecords } from '@/hooks/use-records';
import { useFeature } from '@/hooks/use-workspace';
import { factionName } from '@/lib/catalogue/factions';
import { unitName } from '@/lib/collection/shown-unit';
import { countCopies } from '@/lib/collection/tally';
import { dayLabel } from '@/lib/dates/labels';
import { type Exhibit, galleryOf, type Photo } from '@/lib/photos/albums';
import { counted, joinFacts } from '@/lib/text/counted';

import PictureCard from './picture-card';
import PictureWall from './picture-wall';
import { useViewer } from './use-viewer';

const SEE_FINISHED = {
  label: 'See finished units',
  onPress: (): void => router.dismissTo(collectionLink({ status: 'finished' })),
};

function openUnitOf({ parentId }: Photo): MenuAction {
  return { label: 'Open unit', icon: 'collection', onPress: () => router.push(unitLink(parentId)) };
}

function copiesIn(exhibits: readonly Exhibit[]): number {
  return countCopies(exhibits.map(({ unit }) => unit));
}

function Wall({ exhibits, unseen }: { exhibits: Exhibit[]; unseen: number }): ReactNode {
  const names = new Map(exhibits.map(({ unit }) => [unit.id, unitName(unit)]));
  const { open, viewer } = useViewer(
    exhibits.flatMap(({ photos }) => photos),
    ({ parentId }) => names.get(parentId) ?? '',
    openUnitOf,
  );

  function renderCard({ unit, photos }: Exhibit): ReactElement {
    const finished = finishedAt(unit);
    return (
      <PictureCard
        photo={photos[0]}
        title={unitName(unit)}
        byline={factionName(unit.subFactionId ?? unit.factionId)}
        facts={joinFacts(finished && dayLabel(finished), counted(photos.length, 'photo'))}
        onPress={() => open(photos[0].id)}
        testID={`card-gallery-${unit.id}`}
      />
    );
  }

  return (
    <>
      <PictureWall
        items={exhibits}
        keyOf={({ unit }) => unit.id}
        renderCard={renderCard}
        footer={
          unseen > 0 && (
            <Notice
              icon="camera-outline"
              message={`${counted(unseen, 'finished unit')} still to photograph.`}
              action={SEE_FINISHED}
            />
          )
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
      subtitle={isShown ? counted(copiesIn(exhibits), 'finished unit') : undefined}
      back={workbenchLink('projects')}
      scroll={!isShown}
      testID="screen-gallery"
    >
      <LockedFeature feature="gallery">
        {isShown ? (
          <Wall exhibits={exhibits} unseen={copiesIn(finished) - copiesIn(exhibits)} />
        ) : (
          <NoRecords
            icon="image-outline"
            title="Nothing on show yet"
            message="Finish a unit and give it a photo, and it takes its place here."
          >
            {finished.length > 0 ? (
              <Button icon="camera-outline" {...SEE_FINISHED} />
            ) : (
              <Button kind="outlined" label="Open Collection" onPress={() => router.dismissTo('/')} />
            )}
          </NoRecords>
        )}
      </LockedFeature>
    </Screen>
  );
}
