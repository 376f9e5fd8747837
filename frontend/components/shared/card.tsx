import type { ReactNode, Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { useStyles } from './styles/card.styles';
import { Touchable } from './touchable';

interface CardProps extends ViewProps {
  /** Nearly opaque, for use over the artwork. A real blur is too slow on cheap phones. */
  frosted?: boolean;
  /** Makes the whole card one button, so it must not contain others. */
  onPress?: () => void;
  ref?: Ref<View>;
}

export function Card({ frosted, onPress, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, frosted && styles.frosted, style];
  if (onPress) return <Touchable {...viewProps} onPress={() => onPress()} style={cardStyle} />;
  return <View {...viewProps} style={cardStyle} />;
}
