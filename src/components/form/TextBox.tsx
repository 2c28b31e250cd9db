import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { FONTS, MAX_FONT_SCALES, SPACING, TYPOGRAPHY } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { useInputBoxStyle } from './useInputBoxStyle';

export type TextBoxProps = TextInputProps & {
  ref?: Ref<TextInput>;
  hasError?: boolean;
  /** Shows the value as one large figure. */
  isMetric?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** An outlined text input without a label, for use outside a form or inside a field. */
export function TextBox({
  hasError = false,
  isMetric,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextBoxProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ isActive: isFocused, hasError });
  return (
    <View style={[boxStyle, isMetric && styles.metricBox]}>
      {leading}
      <TextInput
        placeholderTextColor={isMetric ? colors.outline : colors.textMuted}
        selectionColor={Platform.OS === 'ios' ? colors.primary : colors.primaryTint}
        selectionHandleColor={colors.primary}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALES[isMetric ? 'metric' : 'body']}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isMetric && styles.metric,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: SPACING.md,
    paddingHorizontal: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontSize: TYPOGRAPHY.body.fontSize,
    fontFamily: FONTS.regular,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  metricBox: { minHeight: 96 },
  metric: {
    fontSize: TYPOGRAPHY.metric.fontSize,
    fontFamily: FONTS.semibold,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
});
