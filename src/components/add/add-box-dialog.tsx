import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import type { Status } from '@contract/vocabulary';

import Card from '@/components/ui/card';
import CheckRow from '@/components/ui/check-row';
import ChoiceChips from '@/components/ui/choice-chips';
import FormDialog from '@/components/ui/form/form-dialog';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import Notice from '@/components/ui/notice';
import { optionsOf } from '@/components/ui/option';
import type { CatalogBox } from '@/data/types';
import { useSettings } from '@/hooks/use-records';
import {
  blankArrival,
  BOTH_HALVES,
  boxFormSchema,
  chosenItems,
  editableLines,
} from '@/lib/catalogue/add-forms';
import { halfPrice } from '@/lib/catalogue/box-price';
import type { Catalogue } from '@/lib/catalogue/catalogue';
import { describeContents } from '@/lib/catalogue/entry-facts';
import { BOX_KIND_LABELS } from '@/lib/catalogue/labels';
import { joinFacts } from '@/lib/text/counted';

import ArrivalFields from './arrival-fields';
import BoxLines from './box-lines';
import EntrySummary from './entry-summary';
import { useAdding } from './use-adding';

/** Shows what a box holds before it is added. */
export default function AddBoxDialog({
  box,
  catalogue,
  status,
  factionId,
  unknownCode,
  notice,
  onAdded,
  onClose,
}: {
  box: CatalogBox;
  catalogue: Catalogue;
  status: Status;
  /** The faction to build for, where the sprues serve several. */
  factionId?: string | null;
  /** A scanned code that the user is offered to remember this box for. */
  unknownCode?: string | null;
  notice?: ReactNode;
  onAdded?: () => void;
  onClose: () => void;
}): ReactNode {
  const add = useAdding();
  const { currency } = useSettings();
  const form = useZodForm(boxFormSchema, {
    half: BOTH_HALVES,
    lines: editableLines(box, catalogue, factionId),
    remember: true,
    arrival: blankArrival(status, currency),
  });
  const { control } = form;
  const [half, remember] = useWatch({ control, name: ['half', 'remember'] });
  const {
    field: { value: lines, onChange: setLines },
    fieldState: { error },
  } = useController({ control, name: 'lines' });
  const items = chosenItems(lines, half, catalogue);
  const whole = half === BOTH_HALVES;

  async function submit({ arrival }: z.output<typeof boxFormSchema>): Promise<boolean> {
    const saved = await add.box(box, items, { ...arrival, barcode: remember ? unknownCode : null });
    if (saved) onAdded?.();
    return saved;
  }

  return (
    <FormDialog
      title={box.name}
      form={form}
      submitLabel={whole ? 'Add box' : 'Add half'}
      onSubmit={submit}
      onClose={onClose}
      testID="dialog-add-box"
    >
      <EntrySummary
        entry={box}
        facts={joinFacts(BOX_KIND_LABELS[box.kind], box.year?.toString(), describeContents(items))}
      />
      {notice}
      {unknownCode ? (
        <Card ruled>
          <CheckRow
            title="Remember this box"
            facts={`Scanning ${unknownCode} will find it`}
            value={remember}
            onChange={(checked) => form.setValue('remember', checked)}
            testID="check-remember-box"
          />
        </Card>
      ) : null}
      {box.halves.length > 0 && (
        <ChoiceChips
          label="Which half do you have?"
          options={[{ value: BOTH_HALVES, label: 'Both' }, ...optionsOf(box.halves)]}
          value={half}
          onChange={(chosen) => form.setValue('half', chosen)}
          testID="chips-half"
        />
      )}
      {box.unconfirmed && (
        <Notice tone="warning" message="These contents are unconfirmed. Check them against your box." />
      )}
      <BoxLines
        box={box}
        catalogue={catalogue}
        lines={lines}
        half={half}
        error={error?.message}
        onChange={setLines}
      />
      <ArrivalFields
        control={control}
        name="arrival"
        listPriceIn={(chosen) => halfPrice(box, catalogue, whole ? null : half, chosen)}
      />
    </FormDialog>
  );
}
