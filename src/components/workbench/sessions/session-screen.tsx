import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { Saved } from '@contract/records/table';

import AddPhotosDialog from '@/components/photos/add-photos-dialog';
import PhotoSection from '@/components/photos/photo-section';
import HeroCard from '@/components/ui/hero-card';
import IconTile from '@/components/ui/icon-tile';
import Notice from '@/components/ui/notice';
import { useEdit } from '@/hooks/use-edit';
import { useRecord, useSettings } from '@/hooks/use-records';
import { useFeature } from '@/hooks/use-workspace';
import { formatMinutes } from '@/lib/sessions/durations';
import { startLabel } from '@/lib/sessions/log';

import LinkedUnit from '../linked-unit';
import { projectLink } from '../links';
import ProjectRow from '../projects/project-row';
import RecordScreen from '../record-screen';
import TextSection from '../text-section';
import SessionDialog from './session-dialog';

function LinkedProject({ id }: { id: string }): ReactNode {
  const project = useRecord('project', id);
  if (!project) return <Notice message="The project that this was linked to has been deleted." />;
  return <ProjectRow project={project} position="only" onPress={() => router.push(projectLink(id))} />;
}

function AskedPhotos({ sessionId }: { sessionId: string }): ReactNode {
  const { add } = useLocalSearchParams();
  const takesPhotos = useFeature('photos');
  if (add !== 'photos' || !takesPhotos) return null;
  return (
    <AddPhotosDialog
      kind="session"
      parentId={sessionId}
      room={Infinity}
      onClose={() => router.setParams({ add: undefined })}
    />
  );
}

function SessionBody({ session }: { session: Saved<'session'> }): ReactNode {
  const { timeZone } = useSettings();
  const edit = useEdit('session', session.id);
  return (
    <>
      <HeroCard
        title={session.endedAt ? formatMinutes(session.minutes) : 'Still running'}
        subtitle={startLabel(session, timeZone)}
        leading={<IconTile icon="timer-outline" />}
      />
      {session.unitId ? <LinkedUnit id={session.unitId} /> : null}
      {session.projectId ? <LinkedProject id={session.projectId} /> : null}
      <PhotoSection kind="session" parentId={session.id} subject="Painting session" />
      <TextSection
        title="Note"
        text={session.note}
        prompt="What you did, and where to pick up next time."
        onSave={(note) => edit({ note })}
      />
      <AskedPhotos sessionId={session.id} />
    </>
  );
}

export default function SessionScreen({ id }: { id?: string }): ReactNode {
  return (
    <RecordScreen
      type="session"
      id={id}
      title="Session"
      tab="sessions"
      renderBody={(session) => <SessionBody session={session} />}
      renderEditor={(session, close) => <SessionDialog purpose="edit" session={session} onClose={close} />}
    />
  );
}
