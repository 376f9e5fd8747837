import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Wordmark } from '@/components/artwork/wordmark';
import { useTheme } from '@/contexts/theme';
import { useStyles } from './styles/launch-screen.styles';

export function LaunchScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Wordmark height={48} color={colors.onHeader} />
      <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.onHeaderMuted} />
    </View>
  );
}
