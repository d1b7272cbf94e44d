import type { ReactNode } from 'react';

import PickerField from '@/components/ui/picker-field';
import Select from '@/components/ui/select';
import { useEditor } from '@/hooks/use-editor';
import { useRecords } from '@/hooks/use-records';
import { useSubjectName } from '@/hooks/use-subject';
import { sortBy } from '@/lib/lists/sort-by';
import { NO_SUBJECT, type Subject } from '@/lib/sessions/session-form';

import BenchUnitPicker from '../bench-unit-picker';

function ProjectSelect({
  value,
  onChange,
}: {
  value: string | null;
  onChange: (id: string) => void;
}): ReactNode {
  const options = sortBy(useRecords('project'), ({ status }) => status).map(({ id, name, status }) => ({
    value: id,
    label: name,
    facts: status === 'done' ? 'Done' : undefined,
  }));
  return (
    options.length > 0 && (
      <Select
        label="Project"
        hideLabel
        placeholder="Or choose a project"
        options={options}
        value={value}
        onChange={onChange}
        testID="select-project"
      />
    )
  );
}

/** Links a session to a unit or a project. */
export default function SubjectField({
  value,
  onChange,
}: {
  value: Subject;
  onChange: (subject: Subject) => void;
}): ReactNode {
  const name = useSubjectName(value);
  const picker = useEditor();

  function chooseProject(projectId: string): void {
    picker.close();
    onChange({ unitId: null, projectId });
  }

  return (
    <>
      <PickerField
        label="Working on"
        shown={name}
        placeholder="Choose a unit or project"
        onPress={() => picker.open()}
        testID="picker-subject"
      />
      {picker.isOpen && (
        <BenchUnitPicker
          title="Working on"
          chosenIds={value.unitId ? [value.unitId] : []}
          toolbar={<ProjectSelect value={value.projectId} onChange={chooseProject} />}
          onChoose={([unitId]) => onChange({ unitId, projectId: null })}
          onClear={name ? () => onChange(NO_SUBJECT) : undefined}
          onClose={picker.close}
        />
      )}
    </>
  );
}
