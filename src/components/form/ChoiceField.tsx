import { useController, type FieldValues } from 'react-hook-form';

import { ChoiceChips } from '../ChoiceChips';
import type { Option } from '../RadioOption';
import { SegmentedControl } from '../SegmentedControl';
import { Field } from './Field';
import type { FieldProps } from './fieldProps';

type Props<Values extends FieldValues> = FieldProps<Values> & {
  options: readonly Option<string>[];
  appearance?: 'segments' | 'chips';
  isLabelHidden?: boolean;
};

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
  appearance = 'segments',
  isLabelHidden,
}: Props<Values>) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const Choice = appearance === 'chips' ? ChoiceChips : SegmentedControl;
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error?.message}>
      <Choice label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
