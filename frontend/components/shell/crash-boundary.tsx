import { reloadAppAsync } from 'expo';
import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/button';
import { EmptyState } from '@/components/shared/empty-state';
import { useStyles } from './styles/crash-boundary.styles';

function CrashScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState subject="error" title={t('common.loadFailed')} message={t('common.crashed')}>
        <Button icon="refresh" label={t('common.retry')} onPress={reloadAppAsync} />
      </EmptyState>
    </View>
  );
}

export function CrashBoundary({ children }: PropsWithChildren): ReactNode {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
}
