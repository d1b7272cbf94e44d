import type { ReactNode } from 'react';

import PaintsTab from '@/components/paints/paints-tab';
import TabbedScreen from '@/components/ui/records/tabbed-screen';

import ChallengesTab from './challenges/challenges-tab';
import { WORKBENCH_TABS, type WorkbenchTab } from './links';
import NotesTab from './notes/notes-tab';
import ProjectsTab from './projects/projects-tab';
import RepairsTab from './repairs/repairs-tab';
import SessionsTab from './sessions/sessions-tab';
import StashTab from './stash/stash-tab';

// Functions, so that a tab's code is run only when it is first opened.
const PAGES: Record<WorkbenchTab, () => ReactNode> = {
  stash: () => <StashTab />,
  paints: () => <PaintsTab />,
  projects: () => <ProjectsTab />,
  sessions: () => <SessionsTab />,
  repairs: () => <RepairsTab />,
  challenges: () => <ChallengesTab />,
  notes: () => <NotesTab />,
};

export default function WorkbenchScreen(): ReactNode {
  return (
    <TabbedScreen
      title="Workbench"
      tabs={WORKBENCH_TABS}
      renderPage={(tab) => PAGES[tab]()}
      testID="screen-workbench"
    />
  );
}
