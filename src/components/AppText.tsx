import { StyleSheet, Text, type TextProps } from 'react-native';

import { FONTS, MAX_FONT_SCALES, TYPOGRAPHY, type ColorName, type TextVariant } from '../theme/tokens';
import { useColors } from '../theme/useColors';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isStrong?: boolean;
  isCentered?: boolean;
  /** Uses tabular numerals, for figures that align or change in place. */
  isNumeric?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'text',
  isStrong,
  isCentered,
  isNumeric,
  style,
  ...textProps
}: Props) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        styles[variant],
        isStrong && styles.strong,
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  strong: { fontFamily: FONTS.semibold },
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
