import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Saved } from '@contract/records/table';

import { unitLink } from '@/components/collection/links';
import MoveModelsDialog from '@/components/collection/move-models-dialog';
import UnitRow from '@/components/collection/unit-row';
import PhotoTimeline from '@/components/photos/photo-timeline';
import Button from '@/components/ui/button';
import CardList from '@/components/ui/card-list';
import EmptyPanel from '@/components/ui/empty-panel';
import { useMergedEdits } from '@/components/ui/form/use-merged-edits';
import HeroCard from '@/components/ui/hero-card';
import Monogram from '@/components/ui/monogram';
import Notice from '@/components/ui/notice';
import Pill from '@/components/ui/pill';
import StageBar from '@/components/ui/stage-bar';
import StageLegend from '@/components/ui/stage-legend';
import { useEdit } from '@/hooks/use-edit';
import { useEditor } from '@/hooks/use-editor';
import { useUnits } from '@/hooks/use-units';
import type { OwnedUnit } from '@/lib/collection/shown-unit';
import { percentFinished, tallyFacts, tallyOf } from '@/lib/collection/tally';
import { counted } from '@/lib/text/counted';

import BenchUnitPicker from '../bench-unit-picker';
import DoneButton from '../done-button';
import RecordScreen from '../record-screen';
import TimeSection from '../sessions/time-section';
import BatchMoves from './batch-moves';
import ProjectDialog from './project-dialog';

function ProjectHero({ project, units }: { project: Saved<'project'>; units: OwnedUnit[] }): ReactNode {
  const tally = tallyOf(units);
  return (
    <HeroCard
      title={project.name}
      subtitle={tallyFacts(tally)}
      leading={<Monogram name={project.name} large />}
      pills={
        <>
          <Pill label={`${percentFinished(tally)}% finished`} tone="accent" />
          {project.status === 'done' && <Pill label="Done" icon="check" tone="success" />}
        </>
      }
      testID="hero-project"
    >
      <StageBar counts={tally.stages} thick />
      <StageLegend counts={tally.stages} />
      <BatchMoves units={units} />
    </HeroCard>
  );
}

function BatchPicker({ project, onClose }: { project: Saved<'project'>; onClose: () => void }): ReactNode {
  const edit = useEdit('project', project.id);
  const merged = useMergedEdits('project', project.id);
  return (
    <BenchUnitPicker
      multiple
      title="Units in the batch"
      chosenIds={project.unitIds}
      onChoose={(unitIds) => edit(merged({ unitIds }), 'Batch changed')}
      onClose={onClose}
    />
  );
}

function ProjectBody({ project }: { project: Saved<'project'> }): ReactNode {
  const units = useUnits(project.unitIds);
  const edit = useEdit('project', project.id);
  const picker = useEditor();
  const mover = useEditor<OwnedUnit>();
  const gone = project.unitIds.length - units.length;
  const change = (
    <Button kind="text" label="Change" accessibleName="Change the units" onPress={() => picker.open()} />
  );

  return (
    <>
      <CardList
        groups={
          units.length > 0
            ? [{ key: 'units', title: 'Units', icon: 'collection', action: change, items: units }]
            : []
        }
        keyOf={({ id }) => id}
        renderRow={(unit, position) => (
          <UnitRow
            unit={unit}
            position={position}
            onPress={() => router.push(unitLink(unit.id))}
            onMove={() => mover.open(unit)}
          />
        )}
        header={
          <>
            <ProjectHero project={project} units={units} />
            {gone > 0 && (
              <Notice
                message={`This batch also held ${counted(gone, 'unit')} that you have since deleted.`}
                action={{
                  label: 'Remove',
                  onPress: () => edit({ unitIds: units.map(({ id }) => id) }, 'Batch changed'),
                }}
              />
            )}
          </>
        }
        empty={
          <EmptyPanel
            icon="collection"
            title="No units yet"
            message="Choose the units that you will paint together."
          >
            <Button icon="plus" label="Choose units" onPress={() => picker.open()} />
          </EmptyPanel>
        }
        footer={
          <>
            <PhotoTimeline project={project} />
            <TimeSection link="projectId" id={project.id} />
            <DoneButton
              done={project.status === 'done'}
              onChange={(done, said) => edit({ status: done ? 'done' : 'active' }, said)}
            />
          </>
        }
      />
      {picker.isOpen && <BatchPicker project={project} onClose={picker.close} />}
      {mover.record && <MoveModelsDialog unitId={mover.record.id} onClose={mover.close} />}
    </>
  );
}

export default function ProjectScreen({ id }: { id?: string }): ReactNode {
  return (
    <RecordScreen
      type="project"
      id={id}
      title="Project"
      tab="projects"
      scroll={false}
      renderBody={(project) => <ProjectBody project={project} />}
      renderEditor={(project, close) => <ProjectDialog project={project} onClose={close} />}
    />
  );
}
