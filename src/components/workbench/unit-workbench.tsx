import { router } from 'expo-router';
import type { ReactNode } from 'react';

import Section from '@/components/ui/section';
import { useRecords, useRecordsWhere } from '@/hooks/use-records';
import { isOwned, type OwnedUnit } from '@/lib/collection/shown-unit';

import { projectLink } from './links';
import LinkedNotes from './notes/linked-notes';
import ProjectRow from './projects/project-row';
import RepairsSection from './repairs/repairs-section';
import TimeSection from './sessions/time-section';

/** The Workbench's sections of a unit's screen. A wishlisted unit shows only what it already has. */
export default function UnitWorkbench({ unit }: { unit: OwnedUnit }): ReactNode {
  const sessions = useRecordsWhere('session', 'unitId', unit.id);
  const repairs = useRecordsWhere('repairItem', 'unitId', unit.id);
  const projects = useRecords('project').filter(({ unitIds }) => unitIds.includes(unit.id));
  return (
    <>
      {(isOwned(unit) || sessions.length > 0) && <TimeSection link="unitId" id={unit.id} />}
      {projects.length > 0 && (
        <Section title="Projects" icon="workbench" count={projects.length} ruled testID="section-projects">
          {projects.map((project) => (
            <ProjectRow
              key={project.id}
              project={project}
              onPress={() => router.push(projectLink(project.id))}
            />
          ))}
        </Section>
      )}
      {(isOwned(unit) || repairs.length > 0) && <RepairsSection unitId={unit.id} />}
      <LinkedNotes link="unitId" id={unit.id} />
    </>
  );
}
