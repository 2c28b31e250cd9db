import { Touchable, type TouchableProps } from './Touchable';

export type Option<Value> = { value: Value; label: string; accessibilityLabel?: string };

type Props<Value> = Pick<TouchableProps, 'style' | 'children'> & {
  option: Option<Value>;
  isSelected: boolean;
  onSelect(value: Value): void;
};

/** The touch target of one option in a radio group. */
export function RadioOption<Value>({ option, isSelected, onSelect, ...touchableProps }: Props<Value>) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={option.accessibilityLabel ?? option.label}
      onPress={() => onSelect(option.value)}
      {...touchableProps}
    />
  );
}
