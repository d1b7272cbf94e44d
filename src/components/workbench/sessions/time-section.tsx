import { router } from 'expo-router';
import type { ReactNode } from 'react';

import Button from '@/components/ui/button';
import Cluster from '@/components/ui/cluster';
import FewRows from '@/components/ui/few-rows';
import RowGroup from '@/components/ui/row-group';
import Section from '@/components/ui/section';
import StatTile from '@/components/ui/stat-tile';
import Text from '@/components/ui/text';
import { useSave } from '@/hooks/use-save';
import { useSubjectSessions } from '@/hooks/use-subject';
import { useRunningSession } from '@/hooks/use-timer';
import { formatMinutes } from '@/lib/sessions/durations';
import { latestFirst } from '@/lib/sessions/log';
import { totalMinutes } from '@/lib/sessions/painting-time';
import { NO_SUBJECT, type Subject } from '@/lib/sessions/session-form';
import { startTimer } from '@/repositories/sessions';

import { sessionLink } from '../links';
import Elapsed from './elapsed';
import LogPastButton from './log-past-button';
import SessionRow from './session-row';
import StopButton from './stop-button';

/** The time spent on one unit or project, with its timer. */
export default function TimeSection({ link, id }: { link: keyof Subject; id: string }): ReactNode {
  const subject = { ...NO_SUBJECT, [link]: id };
  const linked = useSubjectSessions(subject);
  const sessions = latestFirst(linked);
  const running = useRunningSession();
  const save = useSave();
  return (
    <Section title="Time spent" icon="timer-outline" testID="section-time">
      {sessions.length > 0 && (
        <>
          <Cluster stretch>
            <StatTile label="Total" value={formatMinutes(totalMinutes(sessions))} testID="tile-total-time" />
            <StatTile label="Sessions" value={sessions.length} />
          </Cluster>
          <RowGroup bleed>
            <FewRows
              items={sessions}
              renderRow={(session) => (
                <SessionRow
                  key={session.id}
                  session={session}
                  hideSubject={session[link] === id}
                  onPress={() => router.push(sessionLink(session.id))}
                />
              )}
            />
          </RowGroup>
        </>
      )}
      {running ? (
        <Cluster justify="between">
          {linked.some((session) => session.id === running.id) ? (
            <Elapsed since={running.startedAt} variant="display" />
          ) : (
            <Text tone="muted">Another timer is running.</Text>
          )}
          <StopButton running={running} label="Stop and save" testID="button-stop-here" />
        </Cluster>
      ) : (
        <Cluster justify="between">
          <Button
            kind="outlined"
            icon="timer-outline"
            label="Start timer"
            onPress={() => save((workspace) => startTimer(workspace, subject))}
            testID="button-start-here"
          />
          <LogPastButton subject={subject} />
        </Cluster>
      )}
    </Section>
  );
}
