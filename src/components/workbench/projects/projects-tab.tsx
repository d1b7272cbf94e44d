import type { ReactNode } from 'react';

import GalleryRow from '@/components/photos/gallery-row';
import Button from '@/components/ui/button';
import LockedFeature from '@/components/ui/locked-feature';
import { cardsBy } from '@/components/ui/records/cards-by';
import NoRecords from '@/components/ui/records/no-records';
import RecordList from '@/components/ui/records/record-list';
import SplitView from '@/components/ui/split-view';
import { useDetail } from '@/hooks/use-detail';
import { useEditor } from '@/hooks/use-editor';
import { useRecords } from '@/hooks/use-records';
import { useFeature } from '@/hooks/use-workspace';

import { projectLink } from '../links';
import ProjectDialog from './project-dialog';
import ProjectRow from './project-row';
import ProjectScreen from './project-screen';

const CARDS = {
  active: { title: 'On the bench', icon: 'workbench' },
  done: { title: 'Done', icon: 'check-circle-outline' },
} as const;

export default function ProjectsTab(): ReactNode {
  const projects = useRecords('project');
  const unlocked = useFeature('projects');
  const detail = useDetail('project', projectLink);
  const editor = useEditor();
  const add = (): void => editor.open();

  const list = (
    <RecordList
      type="project"
      noun="project"
      main={unlocked ? { label: 'New project', onPress: add, testID: 'button-add-project' } : undefined}
      groups={cardsBy([...projects].reverse(), ({ status }) => status, CARDS)}
      header={
        <>
          <GalleryRow />
          {!unlocked && projects.length > 0 && <LockedFeature feature="projects" compact />}
        </>
      }
      empty={
        <LockedFeature feature="projects">
          <NoRecords
            icon="workbench"
            title="No projects yet"
            message="Gather units into a batch, move them on together and watch them change in photos."
          >
            <Button icon="plus" label="Start a project" onPress={add} />
          </NoRecords>
        </LockedFeature>
      }
      openId={detail.id}
      onOpen={({ id }) => detail.open(id)}
      renderRow={(project, row) => <ProjectRow project={project} {...row} />}
    />
  );

  return (
    <>
      <SplitView
        list={list}
        detail={detail.id && <ProjectScreen key={detail.id} id={detail.id} />}
        link={detail.link}
        isEmpty={projects.length === 0}
        hint="Choose a project to move its batch on."
      />
      {editor.isOpen && <ProjectDialog onCreated={detail.open} onClose={editor.close} />}
    </>
  );
}
