import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/button';
import { EndSessionDialog } from './end-session-dialog';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="dangerOutlined"
        icon="log-out-outline"
        label={t('settings.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <EndSessionDialog action="signOut" onClose={() => setIsConfirming(false)} />}
    </>
  );
}
