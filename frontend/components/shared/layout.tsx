// Flex containers whose gaps come from the spacing scale.

import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { SpaceName } from '@/constants/theme';
import { gapStyles, useStyles } from './styles/layout.styles';

interface ColumnProps extends ViewProps {
  gap?: SpaceName;
  /** Takes the remaining space of its parent. */
  grow?: boolean;
  /** With large text, takes most of a wrapping `Row`, which moves wide siblings to another line. */
  wideForLargeText?: boolean;
  centered?: boolean;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  spaceBetween?: boolean;
}

export function Column({
  gap,
  grow,
  wideForLargeText,
  centered,
  style,
  ...viewProps
}: ColumnProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[
        gap && gapStyles[gap],
        grow && styles.grow,
        wideForLargeText && styles.wideForLargeText,
        centered && styles.centeredColumn,
        style,
      ]}
    />
  );
}

export function Row({
  gap = 'sm',
  wrap,
  spaceBetween,
  centered,
  style,
  ...columnProps
}: RowProps): ReactNode {
  const styles = useStyles();
  return (
    <Column
      {...columnProps}
      gap={gap}
      style={[
        styles.row,
        wrap && styles.wrap,
        spaceBetween && styles.spaceBetween,
        centered && styles.centeredRow,
        style,
      ]}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}
