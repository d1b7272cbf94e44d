import type { ReactNode } from 'react';

import { longTextSchema } from '@contract/records/field-schemas';
import { TAGS } from '@contract/vocabulary';

import Field from '@/components/ui/field';
import LiveField from '@/components/ui/form/live-field';
import { optionsOf } from '@/components/ui/option';
import Section from '@/components/ui/section';
import SegmentedSwitch from '@/components/ui/segmented-switch';
import ToggleChips from '@/components/ui/toggle-chips';
import { TAG_LABELS } from '@/constants/labels';
import { useEdit } from '@/hooks/use-edit';
import type { OwnedUnit } from '@/lib/collection/shown-unit';
import { EFFORTS } from '@/lib/collection/unit-filter';

import LocationField from './location-field';
import SizeFields from './size-fields';

const TAG_OPTIONS = optionsOf(TAGS, TAG_LABELS);
const EFFORT_OPTIONS = EFFORTS.map((value: number) => ({ value, label: String(value) }));

export default function DetailsSection({ unit }: { unit: OwnedUnit }): ReactNode {
  const edit = useEdit('ownedUnit', unit.id);
  return (
    <Section title="Details" icon="tag-outline" testID="section-details">
      <SizeFields unit={unit} />
      <ToggleChips
        label="Tags"
        options={TAG_OPTIONS}
        values={unit.tags}
        onChange={(tags) => edit({ tags })}
        testID="chips-tags"
      />
      <Field label="Effort" hint="From 1, a quick job, to 5, a showpiece.">
        <SegmentedSwitch
          label="Effort"
          options={EFFORT_OPTIONS}
          value={unit.effort}
          onChange={(effort) => edit({ effort })}
          testID="switch-effort"
        />
      </Field>
      <LocationField unitId={unit.id} location={unit.location ?? ''} />
      <LiveField
        label="Notes"
        placeholder="Friends never see these"
        value={unit.notes}
        schema={longTextSchema}
        onSave={(notes) => edit({ notes })}
        multiline
        testID="field-unit-notes"
      />
    </Section>
  );
}
