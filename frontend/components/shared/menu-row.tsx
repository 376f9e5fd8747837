import type { ReactNode } from 'react';
import { useTheme } from '@/contexts/theme';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Column } from './layout';
import { useStyles } from './styles/menu.styles';
import { Touchable } from './touchable';

interface MenuRowProps {
  icon: IconName;
  label: string;
  description?: string;
  onPress: () => void;
  destructive?: boolean;
  disabled?: boolean;
}

export function MenuRow({
  icon,
  label,
  description,
  onPress,
  destructive,
  disabled,
}: MenuRowProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <Touchable disabled={disabled} onPress={() => onPress()} style={styles.row}>
      {!isLargeText && <IconTile icon={icon} tone={destructive ? 'error' : 'positive'} />}
      <Column grow>
        <AppText variant="row" color={destructive ? 'error' : 'text'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        )}
      </Column>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}
