import { type ReactNode, useState } from 'react';

import { type Tag, TAGS } from '@contract/vocabulary';

import Dialog from '@/components/ui/dialog';
import Field from '@/components/ui/field';
import { optionsOf } from '@/components/ui/option';
import SegmentedSwitch from '@/components/ui/segmented-switch';
import { TAG_LABELS } from '@/constants/labels';
import type { OwnedUnit } from '@/lib/collection/shown-unit';
import { countCopies } from '@/lib/collection/tally';
import { formatCount, joinFacts } from '@/lib/text/counted';

const CHOICES = ['keep', 'add', 'remove'] as const;
type Choice = (typeof CHOICES)[number];
const OPTIONS = optionsOf(CHOICES, { keep: 'Leave', add: 'Add', remove: 'Remove' });

/** The units may differ, so each tag is added to all, removed from all or left as it is. */
export default function BatchTagsDialog({
  title,
  units,
  onSave,
  onClose,
}: {
  title: string;
  units: readonly OwnedUnit[];
  onSave: (change: { add: Tag[]; remove: Tag[] }) => void;
  onClose: () => void;
}): ReactNode {
  const [choices, setChoices] = useState<Partial<Record<Tag, Choice>>>({});
  const add = TAGS.filter((tag) => choices[tag] === 'add');
  const remove = TAGS.filter((tag) => choices[tag] === 'remove');
  const holders = (tag: Tag): string =>
    formatCount(countCopies(units.filter(({ tags }) => tags.includes(tag))));

  return (
    <Dialog
      title={title}
      onClose={onClose}
      action={{
        label: 'Save',
        disabled: add.length + remove.length === 0,
        onPress: () => onSave({ add, remove }),
        testID: 'button-save',
      }}
      testID="dialog-batch-tags"
    >
      {TAGS.map((tag) => (
        <Field
          key={tag}
          label={joinFacts(TAG_LABELS[tag], `on ${holders(tag)} of ${formatCount(countCopies(units))}`)}
        >
          <SegmentedSwitch
            label={TAG_LABELS[tag]}
            options={OPTIONS}
            value={choices[tag] ?? 'keep'}
            onChange={(choice) => setChoices({ ...choices, [tag]: choice })}
            testID={`switch-tag-${tag}`}
          />
        </Field>
      ))}
    </Dialog>
  );
}
