import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Banner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { Row } from '@/components/shared/layout';
import { usePushRegistration } from '@/hooks/notices/use-push-registration';
import { showToast } from '@/services/toast';
import { useStyles } from './styles/push-denied-banner.styles';

export function PushDeniedBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDenied, requestPermission } = usePushRegistration();
  const [isDismissed, setIsDismissed] = useState(false);
  if (!isDenied || isDismissed) return null;

  async function enableNotifications(): Promise<void> {
    if (await requestPermission()) return;
    // After a denial, the system no longer shows its prompt.
    if (Platform.OS === 'web') showToast(t('notices.pushDenied.browserHelp'), 'info');
    else await Linking.openSettings();
  }

  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      message={t('notices.pushDenied.message')}
      style={styles.banner}
    >
      <Row wrap>
        <Button
          compact
          label={t('notices.pushDenied.action')}
          requiresConnection
          onPress={enableNotifications}
        />
        <Button
          compact
          variant="text"
          label={t('notices.dismiss')}
          onPress={() => setIsDismissed(true)}
        />
      </Row>
    </Banner>
  );
}
