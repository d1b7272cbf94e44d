import { type ReactNode, useState } from 'react';

import type { Saved } from '@contract/records/table';

import Button from '@/components/ui/button';
import Cluster from '@/components/ui/cluster';
import LockedFeature from '@/components/ui/locked-feature';
import Section from '@/components/ui/section';
import Text from '@/components/ui/text';
import { makeStyles } from '@/hooks/use-colours';
import { useRecords, useSettings } from '@/hooks/use-records';
import { useSubjectSessions } from '@/hooks/use-subject';
import { useFeature } from '@/hooks/use-workspace';
import { dayLabel } from '@/lib/dates/labels';
import { projectPhotos, type TimelineDay, timelineOf } from '@/lib/photos/albums';
import { formatCount } from '@/lib/text/counted';
import { Box } from '@/platform/elements/box';
import { HAIRLINE, RADIUS, SPACE } from '@/theme/tokens';

import AddPhotosButton from './add-photos-button';
import PhotoStrip from './photo-strip';
import { useViewer } from './use-viewer';

const DAYS_AT_A_TIME = 8;

function Day({ day, dayNumber, photos, onOpen }: TimelineDay & { onOpen: (id: string) => void }): ReactNode {
  const styles = useStyles();
  return (
    <Box style={styles.day} testID={`row-timeline-${day}`}>
      <Box style={styles.rail}>
        <Box style={styles.dot} />
        <Box style={styles.line} />
      </Box>
      <Box style={styles.entry}>
        <Cluster>
          <Text variant="strong">{dayLabel(day)}</Text>
          <Text variant="caption" tone="muted">{`Day ${formatCount(dayNumber)}`}</Text>
        </Cluster>
        <PhotoStrip photos={photos} onOpen={onOpen} />
      </Box>
    </Box>
  );
}

/** A project's photos and those of its sessions, by the day on which they were taken. */
export default function PhotoTimeline({ project }: { project: Saved<'project'> }): ReactNode {
  const sessions = useSubjectSessions({ projectId: project.id });
  const photos = projectPhotos(useRecords('photo'), project.id, sessions);
  const days = timelineOf(photos, useSettings().timeZone);
  const canAdd = useFeature('photos');
  const { open, viewer } = useViewer(photos, () => project.name);
  const [daysShown, setDaysShown] = useState(DAYS_AT_A_TIME);

  return (
    <Section
      title="Timeline"
      icon="image-outline"
      count={photos.length || undefined}
      action={canAdd && <AddPhotosButton kind="project" parentId={project.id} />}
      testID="section-timeline"
    >
      {days.slice(0, daysShown).map((day) => (
        <Day key={day.day} {...day} onOpen={open} />
      ))}
      {days.length > daysShown && (
        <Button
          kind="outlined"
          label="Show earlier days"
          onPress={() => setDaysShown(daysShown + DAYS_AT_A_TIME)}
        />
      )}
      <LockedFeature feature="photos" compact>
        {photos.length === 0 && (
          <Text tone="muted">
            Take a photo after each sitting and watch the batch change. Photos from its sessions show here
            too.
          </Text>
        )}
      </LockedFeature>
      {viewer}
    </Section>
  );
}

const useStyles = makeStyles((colours) => ({
  day: { flexDirection: 'row', gap: SPACE.md },
  rail: { alignItems: 'center', gap: SPACE.xs, paddingTop: SPACE.xs + SPACE.hair },
  dot: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.round, backgroundColor: colours.accent },
  line: { flex: 1, width: HAIRLINE, backgroundColor: colours.border },
  entry: { flex: 1, gap: SPACE.sm },
}));
