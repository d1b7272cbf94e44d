import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { photoSchema } from '@contract/records/photo.schema';

import DateField from '@/components/ui/date-field';
import FormText from '@/components/ui/form/form-text';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import RecordDialog from '@/components/ui/records/record-dialog';
import { useSettings } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';
import { dayOf } from '@/lib/dates/days';
import { momentAt, timeOf } from '@/lib/dates/wall-clock';
import type { Photo } from '@/lib/photos/albums';

const formSchema = photoSchema.pick({ takenAt: true }).extend({ caption: photoSchema.shape.caption.trim() });

export default function PhotoDialog({ photo, onClose }: { photo: Photo; onClose: () => void }): ReactNode {
  const today = useToday();
  const { timeZone } = useSettings();
  const form = useZodForm(formSchema, { caption: photo.caption, takenAt: photo.takenAt });
  const { field: takenAt } = useController({ control: form.control, name: 'takenAt' });
  const takenOn = dayOf(takenAt.value, timeZone);

  function moveTo(day: string): void {
    if (day === takenOn) return;
    takenAt.onChange(new Date(momentAt(day, timeOf(takenAt.value, timeZone), timeZone)).toISOString());
  }

  return (
    <RecordDialog type="photo" id={photo.id} noun="photo" form={form} deletable={false} onClose={onClose}>
      <FormText control={form.control} name="caption" label="Caption" autoFocus testID="field-caption" />
      <DateField label="Taken" value={takenOn} onChange={moveTo} latest={today} testID="field-taken" />
    </RecordDialog>
  );
}
