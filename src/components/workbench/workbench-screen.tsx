import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import PageTabs from '@/components/ui/page-tabs';

import ChallengesTab from './challenges/challenges-tab';
import NotesTab from './notes/notes-tab';
import ProjectsTab from './projects/projects-tab';
import RepairsTab from './repairs/repairs-tab';
import SessionsTab from './sessions/sessions-tab';
import StashTab from './stash/stash-tab';
import { IsOpenTabContext } from './tab-controls';
import { WORKBENCH_TABS, type WorkbenchTab } from './tabs';
import WorkbenchFrame from './workbench-frame';

// Functions, so that a tab's code is run only when it is first opened.
const PAGES: Partial<Record<WorkbenchTab, () => ReactNode>> = {
  stash: () => <StashTab />,
  projects: () => <ProjectsTab />,
  sessions: () => <SessionsTab />,
  repairs: () => <RepairsTab />,
  challenges: () => <ChallengesTab />,
  notes: () => <NotesTab />,
};

export default function WorkbenchScreen(): ReactNode {
  const params = useLocalSearchParams<{ tab?: string }>();
  // The bottom tab's link names no page, and returns to the one that was open.
  const [last, setLast] = useState<WorkbenchTab>('stash');
  const open = WORKBENCH_TABS.find(({ value }) => value === params.tab)?.value ?? last;
  if (open !== last) setLast(open);

  return (
    <WorkbenchFrame>
      <PageTabs
        label="Workbench"
        tabs={WORKBENCH_TABS}
        value={open}
        onChange={(tab) => router.setParams({ tab })}
        renderPage={(tab) => <IsOpenTabContext value={tab === open}>{PAGES[tab]?.()}</IsOpenTabContext>}
      />
    </WorkbenchFrame>
  );
}
