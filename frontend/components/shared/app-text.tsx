import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALES, type ColorName, type TextVariant } from '@/constants/theme';
import { useColorStyles, useStyles } from './styles/app-text.styles';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colorStyles = useColorStyles();
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      // Level 1 is `ScreenTitle`.
      aria-level={textProps.role === 'heading' ? 2 : undefined}
      {...textProps}
      style={[styles.base, styles[variant], colorStyles[color], centered && styles.centered, style]}
    />
  );
}
