import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import { daySchema, shortTextSchema } from '@contract/records/field-schemas';

import FormDate from '@/components/ui/form/form-date';
import FormDialog from '@/components/ui/form/form-dialog';
import FormText from '@/components/ui/form/form-text';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import { useSettings } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { dayOf } from '@/lib/dates/days';
import { momentAt, timeOf } from '@/lib/dates/wall-clock';
import { changedFields } from '@/lib/forms/changed-fields';
import type { Photo } from '@/lib/photos/albums';
import type { Committed } from '@/repositories/commit';
import { updateRecords } from '@/repositories/records';

const photoForm = z.object({ caption: shortTextSchema.trim(), day: daySchema });

export default function PhotoDialog({ photo, onClose }: { photo: Photo; onClose: () => void }): ReactNode {
  const save = useSave();
  const today = useToday();
  const { timeZone } = useSettings();
  const [opened] = useState(photo);
  const takenOn = dayOf(opened.takenAt, timeZone);
  const form = useZodForm(photoForm, { caption: photo.caption, day: takenOn });

  function submit({ caption, day }: z.output<typeof photoForm>): Promise<Committed | undefined> {
    const moved = new Date(momentAt(day, timeOf(photo.takenAt, timeZone), timeZone)).toISOString();
    const takenAt = day === takenOn ? opened.takenAt : moved;
    return save((workspace) =>
      updateRecords(workspace, 'photo', [photo.id], changedFields(opened, { caption, takenAt })),
    );
  }

  return (
    <FormDialog title="Edit photo" form={form} onSubmit={submit} onClose={onClose} testID="dialog-photo">
      <FormText control={form.control} name="caption" label="Caption" autoFocus testID="field-caption" />
      <FormDate control={form.control} name="day" label="Taken" latest={today} testID="field-taken" />
    </FormDialog>
  );
}
