import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative, so hidden from screen readers. Its size is fixed, so nothing moves as the font loads. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
}
