import { reloadAppAsync } from 'expo';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '@/components/shared/button';
import { EmptyState } from '@/components/shared/empty-state';
import { useStyles } from './styles/crash-boundary.styles';

function CrashScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView role="main" contentContainerStyle={styles.content}>
      <StatusBar style="auto" />
      <EmptyState subject="error" title={t('common.loadFailed')} message={t('common.crashed')}>
        <Button icon="refresh" label={t('common.retry')} onPress={reloadAppAsync} />
      </EmptyState>
    </ScrollView>
  );
}

export function CrashBoundary({ children }: PropsWithChildren): ReactNode {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
}
