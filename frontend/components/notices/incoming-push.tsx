import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/shared/app-text';
import { FadeIn } from '@/components/shared/fade-in';
import { IconButton } from '@/components/shared/icon-button';
import { Column } from '@/components/shared/layout';
import { LiveText } from '@/components/shared/live-text';
import { Touchable } from '@/components/shared/touchable';
import { useIncomingPush } from '@/hooks/notices/use-incoming-push';
import { NoticeIcon } from './notice-icon';
import { useStyles } from './styles/incoming-push.styles';

/** The system does not show a push while the app is in the foreground, so the app does. */
export function IncomingPush(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { push, dismissPush, openPush } = useIncomingPush();
  if (!push) return null;

  return (
    <FadeIn testID="incoming-push" style={[styles.container, { marginTop: insets.top }]}>
      <Touchable onPress={openPush} style={styles.content}>
        <NoticeIcon kind={push.data.kind} />
        <Column grow>
          <LiveText variant="label">{push.title}</LiveText>
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {push.body}
          </AppText>
        </Column>
      </Touchable>
      <IconButton icon="close" label={t('notices.dismiss')} onPress={dismissPush} />
    </FadeIn>
  );
}
