import { useController, type FieldValues } from 'react-hook-form';

import { AppText } from '../AppText';
import { Field } from './Field';
import type { FieldProps } from './fieldProps';
import { TextBox, type TextBoxProps } from './TextBox';

type Props<Values extends FieldValues> = FieldProps<Values> &
  Omit<TextBoxProps, 'value' | 'onChangeText'> & { unit?: string };

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  unit,
  ...boxProps
}: Props<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <TextBox
        ref={ref}
        aria-label={unit ? `${label} in ${unit}` : label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={!!error}
        trailing={unit ? <AppText color="textMuted">{unit}</AppText> : null}
        {...boxProps}
      />
    </Field>
  );
}
