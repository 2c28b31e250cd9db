import { StyleSheet } from 'react-native';

import { RADII, type ColorName } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = TouchableProps & {
  icon: IconName;
  label: string;
  color?: ColorName;
  backgroundColor?: ColorName;
};

export function IconButton({ icon, label, color, backgroundColor, style, ...touchableProps }: Props) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, backgroundColor && { backgroundColor: colors[backgroundColor] }, style]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADII.pill },
});
