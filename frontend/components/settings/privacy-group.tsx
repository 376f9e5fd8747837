import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/shared/banner';
import { MenuGroup } from '@/components/shared/menu-group';
import { MenuRow } from '@/components/shared/menu-row';
import { callApi } from '@/services/api/client';
import { saveJsonFile } from '@/services/files/save-json-file';
import { EndSessionDialog, type EndSessionAction } from './end-session-dialog';

async function downloadAccountData(): Promise<void> {
  const data = await callApi('GET /api/me/export');
  await saveJsonFile('tuleruta.json', JSON.stringify(data, null, 2));
}

export function PrivacyGroup(): ReactNode {
  const { t } = useTranslation();
  const download = useMutation({ mutationFn: downloadAccountData });
  const [openAction, setOpenAction] = useState<EndSessionAction | null>(null);
  return (
    <>
      <MenuGroup title={t('settings.groups.privacy')}>
        <MenuRow
          icon="ban"
          label={t('safety.blocks.title')}
          onPress={() => router.navigate('/settings/blocks')}
        />
        <MenuRow
          icon="download-outline"
          label={t('settings.download.title')}
          description={t(
            download.isPending ? 'settings.download.pending' : 'settings.download.summary',
          )}
          disabled={download.isPending}
          onPress={download.mutate}
        />
      </MenuGroup>
      <ErrorBanner error={download.error} />
      <MenuGroup>
        <MenuRow
          icon="phone-portrait-outline"
          label={t('settings.signOutEverywhere.action')}
          onPress={() => setOpenAction('signOutEverywhere')}
        />
        <MenuRow
          destructive
          icon="trash-outline"
          label={t('settings.deleteAccount.action')}
          onPress={() => setOpenAction('deleteAccount')}
        />
      </MenuGroup>
      {openAction && <EndSessionDialog action={openAction} onClose={() => setOpenAction(null)} />}
    </>
  );
}
