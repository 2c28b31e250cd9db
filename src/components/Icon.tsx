import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import type { ColorName } from '../theme/tokens';
import { useColors } from '../theme/useColors';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type Props = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon; its control carries the accessible label. */
export function Icon({ name, size = 24, color = 'text' }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
