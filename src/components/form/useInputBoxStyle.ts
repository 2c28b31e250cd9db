import type { ViewStyle } from 'react-native';

import { RADII, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

/** Returns the outlined box that all inputs share. */
export function useInputBoxStyle({
  isActive,
  hasError,
}: {
  isActive: boolean;
  hasError: boolean;
}): ViewStyle {
  const colors = useColors();
  const borderWidth = isActive || hasError ? 2 : 1;
  const validColor = isActive ? colors.primary : colors.outline;
  return {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg - borderWidth,
    borderRadius: RADII.field,
    borderWidth,
    borderColor: hasError ? colors.danger : validColor,
    backgroundColor: colors.surface,
  };
}
