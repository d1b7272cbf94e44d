import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Ties a control to one field of a form. */
export interface FormField<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}
