import type { ReactNode } from 'react';

import TierPill from '@/components/plans/tier-pill';
import ActionMenu from '@/components/ui/action-menu';
import Button from '@/components/ui/button';
import type { CardPosition } from '@/components/ui/card-styles';
import ControlRow from '@/components/ui/control-row';
import Pill from '@/components/ui/pill';
import Row from '@/components/ui/row';
import { useLargeText } from '@/hooks/use-layout';
import { useSave } from '@/hooks/use-save';
import { useFeature } from '@/hooks/use-workspace';
import { type BoardEntry, describeDates } from '@/lib/challenges/board';
import type { Measure } from '@/lib/challenges/library';
import { describeAmount } from '@/lib/challenges/progress';
import { dayLabel } from '@/lib/dates/labels';
import { joinChallenge } from '@/repositories/challenges';
import { deleteRecords } from '@/repositories/records';
import { type GlyphName, roleGlyph } from '@/theme/glyphs';

import ProgressLine from './progress-line';

const ICONS: Record<Measure, GlyphName> = {
  models: 'workbench',
  units: 'armies',
  minutes: 'timer-outline',
  days: 'calendar',
};

export default function ChallengeRow({
  entry,
  today,
  position,
}: {
  entry: BoardEntry;
  today: string;
  position?: CardPosition;
}): ReactNode {
  const save = useSave();
  const { run, place, progress, wonOn } = entry;
  const { title, goal, measure, target, roles, free } = run.challenge;
  const locked = !useFeature('challengeLibrary') && !free;
  const Line = place === 'open' ? ControlRow : Row;
  const icon = roles ? roleGlyph(roles[0]) : ICONS[measure];
  const hasRoomForGlyph = !useLargeText();
  const tookPart = place === 'joined' || place === 'past';

  const join = (): unknown =>
    save((workspace) => joinChallenge(workspace, run.id), { done: `You joined ${title}`, undo: true });
  const leave = (): unknown =>
    save((workspace) => deleteRecords(workspace, 'challenge', [run.id]), {
      done: `You left ${title}`,
      undo: true,
    });

  return (
    <Line
      position={position}
      icon={hasRoomForGlyph ? icon : undefined}
      title={title}
      facts={`${goal}\n${describeDates(entry, today)}`}
      badge={
        tookPart
          ? wonOn && <Pill label="Won" icon="trophy-outline" tone="success" />
          : locked && <TierPill feature="challengeLibrary" />
      }
      footer={
        tookPart && (
          <ProgressLine
            label={title}
            value={progress}
            max={target}
            reached={describeAmount(measure, progress)}
            rest={
              wonOn
                ? `Won on ${dayLabel(wonOn)}`
                : `${describeAmount(measure, target - progress)} ${place === 'past' ? 'short' : 'to go'}`
            }
          />
        )
      }
      trailing={
        (place === 'open' && (
          <Button kind="outlined" label="Join" accessibleName={`Join ${title}`} onPress={join} />
        )) ||
        (place === 'joined' && (
          <ActionMenu
            title={title}
            actions={[{ label: 'Leave the challenge', icon: 'close', destructive: true, onPress: leave }]}
          />
        ))
      }
      testID={`row-challenge-${run.id}`}
    />
  );
}
