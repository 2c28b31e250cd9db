import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { parseDecimal, roundToDigits } from '../../utils/decimal';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Field } from './Field';
import type { FieldProps } from './fieldProps';
import { TextBox } from './TextBox';

type Props<Values extends FieldValues> = FieldProps<Values> & {
  unit: string;
  step: number;
  /** Shown while the field is empty; the steppers start from it. */
  placeholder?: string;
  autoFocus?: boolean;
};

/** The one large number of an entry form, between a minus and a plus button. */
export function StepperField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  unit,
  step,
  placeholder = '0',
  autoFocus,
}: Props<Values>) {
  const { haptics } = useServices();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  function renderStepper(icon: 'remove' | 'add', verb: string, increment: number) {
    function stepValue() {
      const currentValue = parseDecimal(value) ?? parseDecimal(placeholder) ?? 0;
      haptics.playSelection();
      onChange(String(Math.max(0, roundToDigits(currentValue + increment, 3))));
    }
    return (
      <IconButton
        icon={icon}
        label={`${verb} by ${step} ${unit}`}
        backgroundColor="surfaceMuted"
        onPress={stepValue}
      />
    );
  }

  return (
    <Field hint={hint} error={error?.message}>
      <TextBox
        isMetric
        ref={ref}
        aria-label={`${label} in ${unit}`}
        inputMode="decimal"
        selectTextOnFocus
        autoFocus={autoFocus}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={!!error}
        style={styles.input}
        leading={renderStepper('remove', 'Decrease', -step)}
        trailing={
          <>
            <AppText aria-hidden variant="control" color="textMuted" style={styles.caption}>
              {label} in {unit}
            </AppText>
            {renderStepper('add', 'Increase', step)}
          </>
        }
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { paddingTop: 10, paddingBottom: 30 },
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 12,
    textAlign: 'center',
    pointerEvents: 'none',
  },
});
