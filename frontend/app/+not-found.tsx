import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/button';
import { EmptyState } from '@/components/shared/empty-state';
import { Screen } from '@/components/shared/screen';
import { ScrollPage } from '@/components/shared/scroll-page';
import { TopBar } from '@/components/shared/top-bar';

export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TopBar title="TuleRuta" />
      <ScrollPage>
        <EmptyState
          subject="search"
          title={t('common.notFound.title')}
          message={t('common.notFound.body')}
        >
          <Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScrollPage>
    </Screen>
  );
}
