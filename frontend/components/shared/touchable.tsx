import type { KeyboardEvent, ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useIsMotionReduced } from '@/services/reduced-motion';
import { useStyles } from './styles/touchable.styles';

export interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

function pressOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/** The base of everything that can be tapped. */
export function Touchable({
  role = 'button',
  style,
  disabled,
  ...pressableProps
}: TouchableProps): ReactNode {
  const styles = useStyles();
  const pressedStyles = [styles.pressed, !useIsMotionReduced() && styles.scaled];
  // react-native-web handles the Space key only for the role `button`.
  const keyboardProps = Platform.OS === 'web' && role !== 'button' && { onKeyDown: pressOnSpace };
  return (
    <Pressable
      role={role}
      {...keyboardProps}
      disabled={disabled}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && pressedStyles, disabled && styles.disabled]}
    />
  );
}
