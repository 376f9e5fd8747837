import type { ReactNode } from 'react';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { useStyles } from './styles/chip.styles';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  /** Pass with the role `radio` or `checkbox`. Omit for a chip that is a shortcut. */
  selected?: boolean;
}

export function Chip({ label, icon, selected, style, ...touchableProps }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-checked={selected}
      {...touchableProps}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={16} color={selected ? 'onPrimary' : 'primary'} />}
      <AppText variant="label" color={selected ? 'onPrimary' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
}
