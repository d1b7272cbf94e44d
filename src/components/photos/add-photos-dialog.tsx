import { type ReactNode, useState } from 'react';

import type { PhotoParent } from '@contract/vocabulary';

import Dialog from '@/components/ui/dialog';
import Notice from '@/components/ui/notice';
import PermissionNotice from '@/components/ui/permission-notice';
import ProgressBar from '@/components/ui/progress-bar';
import Row from '@/components/ui/row';
import RowGroup from '@/components/ui/row-group';
import Text from '@/components/ui/text';
import { usePhotoLibrary } from '@/hooks/use-photo-library';
import { useWorkspace } from '@/hooks/use-workspace';
import { UNREADABLE, UnreadableFileError } from '@/lib/files/unreadable';
import type { PickedPhoto } from '@/lib/photos/picked';
import { counted } from '@/lib/text/counted';
import { choosePhotos, takePhoto } from '@/platform/pick-photos';
import { notify, reportFailure } from '@/services/feedback';
import { addEach, type AddedPhotos } from '@/services/photos/add-photos';

function UnreadableNotice({ errors }: { errors: UnreadableFileError[] }): ReactNode {
  return (
    <Notice
      tone="danger"
      title={errors.length === 1 ? UNREADABLE : `Could not read ${counted(errors.length, 'file')}`}
      message={[...new Set(errors.map(({ reason }) => reason))].join('\n')}
      testID="notice-unreadable"
    />
  );
}

export default function AddPhotosDialog({
  kind,
  parentId,
  room,
  onClose,
}: {
  kind: PhotoParent;
  parentId: string;
  /** How many more the record may hold. */
  room: number;
  onClose: () => void;
}): ReactNode {
  const workspace = useWorkspace();
  const library = usePhotoLibrary();
  const [stopper] = useState(() => new AbortController());
  const [progress, setProgress] = useState<{ value: number; max: number }>();
  const [unreadable, setUnreadable] = useState<UnreadableFileError[]>([]);
  const [isCameraRefused, setCameraRefused] = useState(false);

  function finish(outcome: AddedPhotos): void {
    const { added, failure } = outcome;
    setProgress(undefined);
    setUnreadable(outcome.unreadable);
    if (outcome.unreadable.length === 0 && !stopper.signal.aborted) onClose();
    if (added.length > 0) {
      notify(`Added ${counted(added.length, 'photo')}`, {
        undo: () => Promise.all(added.map(({ undo }) => undo())),
      });
    }
    if (failure) reportFailure(failure);
  }

  async function add(picked: PickedPhoto[] | 'refused'): Promise<void> {
    setCameraRefused(picked === 'refused');
    if (picked === 'refused' || picked.length === 0) return;
    const outcome = await addEach(
      picked,
      (photo, index) => {
        setProgress({ value: index, max: picked.length });
        return library.add(workspace, { parentType: kind, parentId }, photo);
      },
      stopper.signal,
    );
    finish(outcome);
  }

  function fail(error: unknown): void {
    if (error instanceof UnreadableFileError) setUnreadable([error]);
    else reportFailure(error);
  }

  function stop(): void {
    stopper.abort();
    onClose();
  }

  return (
    <Dialog
      title="Add photos"
      dismissLabel={progress ? 'Stop' : 'Close'}
      onClose={stop}
      testID="dialog-add-photos"
    >
      {progress ? (
        <>
          <Text aria-live="polite">{`Saving photo ${progress.value + 1} of ${progress.max}`}</Text>
          <ProgressBar label="Photos saved" {...progress} />
        </>
      ) : (
        <>
          {unreadable.length > 0 && <UnreadableNotice errors={unreadable} />}
          {isCameraRefused && (
            <PermissionNotice
              permission="Camera"
              title="The camera is off for Sprueborn"
              message="Allow it in Settings, or choose photos that you have already taken."
            />
          )}
          <RowGroup bleed>
            <Row
              icon="camera-outline"
              title="Take a photo"
              facts="With this device’s camera"
              onPress={() => takePhoto().then(add).catch(fail)}
              testID="button-take-photo"
            />
            <Row
              icon="image-outline"
              title="Choose photos"
              facts={Number.isFinite(room) ? `There is room for ${room} more` : 'As many as you like'}
              onPress={() => choosePhotos(room).then(add).catch(fail)}
              testID="button-choose-photos"
            />
          </RowGroup>
        </>
      )}
    </Dialog>
  );
}
