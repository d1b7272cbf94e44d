import type { ReactNode } from 'react';

import type { Saved } from '@contract/records/table';

import Button from '@/components/ui/button';
import Card from '@/components/ui/card';
import Cluster from '@/components/ui/cluster';
import RowGroup from '@/components/ui/row-group';
import SwitchRow from '@/components/ui/switch-row';
import Text from '@/components/ui/text';
import { useEdit } from '@/hooks/use-edit';
import { usePreference } from '@/hooks/use-preference';
import type { Subject } from '@/lib/sessions/session-form';

import Elapsed from './elapsed';
import { stayAwakePreference } from './stay-awake';
import StopButton from './stop-button';
import SubjectField from './subject-field';

/** Any larger, and the hours of a timer that was left on would not fit a phone. */
const CLOCK = { variant: 'brand', maxFontSizeMultiplier: 1.5 } as const;

function RunningTimer({ running }: { running: Saved<'session'> }): ReactNode {
  const edit = useEdit('session', running.id);
  return (
    <>
      <Cluster justify="between">
        <Elapsed since={running.startedAt} {...CLOCK} />
        <StopButton running={running} label="Stop and save" testID="button-stop-timer" />
      </Cluster>
      <SubjectField value={running} onChange={edit} />
    </>
  );
}

export default function TimerCard({
  running,
  subject,
  onSubject,
  onStart,
}: {
  running: Saved<'session'> | undefined;
  /** What the next timer will be linked to. */
  subject: Subject;
  onSubject: (subject: Subject) => void;
  onStart: () => void;
}): ReactNode {
  const [staysAwake, setStaysAwake] = usePreference(stayAwakePreference);
  return (
    <Card testID="card-timer">
      {running ? (
        <RunningTimer key={running.id} running={running} />
      ) : (
        <>
          <Cluster justify="between">
            <Text {...CLOCK} tone="muted">
              00:00
            </Text>
            <Button kind="outlined" icon="timer-outline" label="Start" onPress={onStart} />
          </Cluster>
          <SubjectField value={subject} onChange={onSubject} />
        </>
      )}
      <RowGroup bleed>
        <SwitchRow
          title="Keep the screen awake"
          facts="While the timer runs"
          value={staysAwake}
          onChange={setStaysAwake}
          testID="switch-stay-awake"
        />
      </RowGroup>
    </Card>
  );
}
