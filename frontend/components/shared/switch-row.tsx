import type { ReactNode } from 'react';
import { Platform, Pressable, Switch, View } from 'react-native';
import { useTheme } from '@/contexts/theme';
import { AppText } from './app-text';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { useStyles } from './styles/menu.styles';

interface SwitchRowProps {
  icon?: IconName;
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  icon,
  label,
  description,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.row, isLargeText && styles.stackedRow]}>
      {icon && !isLargeText && <IconTile icon={icon} />}
      {/* The switch alone is a small target. Keyboards and screen readers use only the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.switchLabel}
      >
        <AppText variant="row">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        )}
      </Pressable>
      <Switch
        // The native Switch ignores `aria-label`.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.switchTrack, true: colors.primary }}
        thumbColor={colors.onHeader}
        {...Platform.select({ web: { activeThumbColor: colors.onHeader } })}
      />
    </View>
  );
}
