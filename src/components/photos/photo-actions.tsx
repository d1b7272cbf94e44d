import { type ReactNode, useState } from 'react';

import ActionMenu, { type MenuAction } from '@/components/ui/action-menu';
import { usePhotoLibrary } from '@/hooks/use-photo-library';
import { useSave } from '@/hooks/use-save';
import type { Photo } from '@/lib/photos/albums';
import { shareFile } from '@/platform/share';
import { deleteRecords } from '@/repositories/records';
import { notify, reportFailure } from '@/services/feedback';

import PhotoDialog from './photo-dialog';

/** What the viewer offers for one of the user's own photos. */
export default function PhotoActions({
  photo,
  title,
  first,
}: {
  photo: Photo;
  title: string;
  first?: MenuAction;
}): ReactNode {
  const save = useSave();
  const library = usePhotoLibrary();
  const [editedId, setEditedId] = useState<string>();

  async function share(): Promise<void> {
    const content = await library.read(photo.id);
    if (content) await shareFile({ title, kind: 'jpg', content });
    else notify('This picture is not on this device yet.', { failure: true });
  }

  const actions: MenuAction[] = [
    {
      label: 'Edit caption and date',
      icon: 'pencil-outline',
      onPress: () => setEditedId(photo.id),
      testID: 'button-edit-photo',
    },
    {
      label: 'Share or save',
      icon: 'share-variant-outline',
      onPress: () => share().catch(reportFailure),
      testID: 'button-share-photo',
    },
    {
      label: 'Delete photo',
      icon: 'delete-outline',
      destructive: true,
      onPress: () =>
        save((workspace) => deleteRecords(workspace, 'photo', [photo.id]), {
          done: 'Photo deleted',
          undo: true,
        }),
      testID: 'button-delete-photo',
    },
  ];

  return (
    <>
      <ActionMenu
        title="This photo"
        actions={first ? [first, ...actions] : actions}
        testID="button-photo-actions"
      />
      {editedId === photo.id && <PhotoDialog photo={photo} onClose={() => setEditedId(undefined)} />}
    </>
  );
}
