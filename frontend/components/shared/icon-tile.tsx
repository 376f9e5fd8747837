import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import { Icon, type IconName } from './icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'positive', size = 40 }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={{ padding: size / 4, borderRadius: size / 3, backgroundColor: colors[background] }}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}
