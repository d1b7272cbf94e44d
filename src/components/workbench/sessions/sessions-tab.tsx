import { type ReactNode, useState } from 'react';

import NoRecords from '@/components/ui/records/no-records';
import RecordList from '@/components/ui/records/record-list';
import SplitView from '@/components/ui/split-view';
import { useDetail } from '@/hooks/use-detail';
import { useRecords, useSettings } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useSubjectUnits } from '@/hooks/use-subject';
import { useRunningSession } from '@/hooks/use-timer';
import { monthLabel } from '@/lib/dates/labels';
import { formatMinutes } from '@/lib/sessions/durations';
import { sessionsByMonth } from '@/lib/sessions/log';
import { totalMinutes } from '@/lib/sessions/painting-time';
import { NO_SUBJECT, type Subject } from '@/lib/sessions/session-form';
import { startTimer } from '@/repositories/sessions';

import { sessionLink } from '../links';
import LogPastButton from './log-past-button';
import SessionRow from './session-row';
import SessionScreen from './session-screen';
import TimeTiles from './time-tiles';
import TimerCard from './timer-card';

/** Until the user chooses, the next session carries on with the last one's subject, if that is unfinished. */
function useNextSubject(last: Subject): [Subject, (subject: Subject | undefined) => void] {
  const [chosen, choose] = useState<Subject>();
  const unfinished = useSubjectUnits(last).some(({ status }) => status !== 'finished');
  return [chosen ?? (unfinished ? last : NO_SUBJECT), choose];
}

export default function SessionsTab(): ReactNode {
  const sessions = useRecords('session');
  const { timeZone } = useSettings();
  const running = useRunningSession();
  const save = useSave();
  const detail = useDetail('session', sessionLink);
  const [subject, chooseSubject] = useNextSubject(sessions.at(-1) ?? NO_SUBJECT);
  const months = Array.from(sessionsByMonth(sessions, timeZone), ([month, items]) => ({
    key: month,
    title: monthLabel(month),
    count: formatMinutes(totalMinutes(items)),
    items,
  }));

  async function start(): Promise<void> {
    if (await save((workspace) => startTimer(workspace, subject))) chooseSubject(undefined);
  }

  return (
    <SplitView
      isEmpty={months.length === 0}
      hint="Choose a session to see its note and photos."
      detail={detail.id && <SessionScreen key={detail.id} id={detail.id} />}
      link={detail.link}
      list={
        <RecordList
          type="session"
          noun="session"
          main={
            running
              ? undefined
              : { label: 'Start timer', icon: 'timer-outline', onPress: start, testID: 'button-start-timer' }
          }
          groups={months}
          header={
            <>
              <TimerCard running={running} subject={subject} onSubject={chooseSubject} onStart={start} />
              {months.length > 0 && <TimeTiles />}
              <LogPastButton subject={subject} />
            </>
          }
          empty={
            <NoRecords
              icon="timer-outline"
              title="No sessions yet"
              message="Start the timer when you pick up a brush. It keeps running if you close the app."
            />
          }
          openId={detail.id}
          onOpen={({ id }) => detail.open(id)}
          renderRow={(session, row) => <SessionRow session={session} {...row} />}
        />
      }
    />
  );
}
