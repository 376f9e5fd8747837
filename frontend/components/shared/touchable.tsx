import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from './styles/touchable.styles';
import { useIsMotionReduced } from '@/services/reduced-motion';

export interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps): ReactNode {
  const styles = useStyles();
  const pressedStyles = [styles.pressed, !useIsMotionReduced() && styles.scaled];
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && pressedStyles, disabled && styles.disabled]}
    />
  );
}
