import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative, so hidden from screen readers. The wrapper reserves space while the font loads. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={colors[color]} style={{ lineHeight: size }} />
    </View>
  );
}
