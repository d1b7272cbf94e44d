import { format } from 'date-fns/format';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import Button from '@/components/ui/button';
import Card from '@/components/ui/card';
import CardList from '@/components/ui/card-list';
import type { CardPosition } from '@/components/ui/card-styles';
import Cluster from '@/components/ui/cluster';
import EmptyPanel from '@/components/ui/empty-panel';
import Loading from '@/components/ui/loading';
import Pill from '@/components/ui/pill';
import Row from '@/components/ui/row';
import Screen from '@/components/ui/screen';
import Text from '@/components/ui/text';
import { describeFaults } from '@/lib/diagnostics/fault';
import { DAYS_KEPT, EVENT_LABELS, type Incident, incidentKey } from '@/lib/diagnostics/incidents';
import { diagnostics } from '@/services/diagnostics';
import { confirm, reportFailure } from '@/services/feedback';

import { shareDiagnostics } from './share-diagnostics';

async function clearLog(): Promise<void> {
  const agreed = await confirm({
    title: 'Clear the log?',
    message: 'Its entries are removed for good. Your collection is not touched.',
    confirmLabel: 'Clear',
    destructive: true,
  });
  if (agreed) await diagnostics.clear();
}

function IncidentRow({ incident, position }: { incident: Incident; position?: CardPosition }): ReactNode {
  const { event, at, times, screen, faults } = incident;
  return (
    <Row
      position={position}
      icon={event.endsWith('.crashed') ? 'alert-outline' : 'alert-circle-outline'}
      title={EVENT_LABELS[event]}
      badge={times > 1 && <Pill label={`${times} times`} />}
      facts={`${format(at, 'd MMM, HH:mm')} · ${screen}\n${describeFaults(faults)}`.trim()}
      testID={`row-incident-${event}`}
    />
  );
}

function Introduction({ hasEntries }: { hasEntries: boolean }): ReactNode {
  return (
    <Card>
      <Text>
        Crashes, failed saves and sync trouble are listed here for {DAYS_KEPT} days. The log holds nothing
        that you typed, and leaves this device only if you share it.
      </Text>
      {hasEntries && (
        <Cluster>
          <Button
            label="Share log"
            icon="share-variant-outline"
            onPress={() => shareDiagnostics().catch(reportFailure)}
            testID="button-share-log"
          />
          <Button
            kind="text"
            label="Clear"
            destructive
            onPress={() => clearLog().catch(reportFailure)}
            testID="button-clear-log"
          />
        </Cluster>
      )}
    </Card>
  );
}

export default function DiagnosticsScreen(): ReactNode {
  const { incidents } = useStore(diagnostics.state);
  const [isRead, setIsRead] = useState(false);
  useEffect(() => void diagnostics.refresh().then(() => setIsRead(true)), []);

  return (
    <Screen title="Diagnostics" back="/settings" scroll={false} testID="screen-diagnostics">
      <CardList
        items={[...incidents].reverse()}
        keyOf={incidentKey}
        renderRow={(incident, position) => <IncidentRow incident={incident} position={position} />}
        header={<Introduction hasEntries={incidents.length > 0} />}
        empty={
          isRead ? (
            <EmptyPanel
              icon="check-circle-outline"
              title="Nothing has gone wrong"
              message="If something does, come back here and share the log with your report."
            />
          ) : (
            <Loading />
          )
        }
      />
    </Screen>
  );
}
