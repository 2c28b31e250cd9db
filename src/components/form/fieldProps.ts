import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Binds a field to a react-hook-form form. */
export type FieldProps<Values extends FieldValues> = {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
};
