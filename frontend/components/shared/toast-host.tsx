import { useEffect, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToastStore } from '@/services/toast';
import { Banner } from './banner';
import { FadeIn } from './fade-in';
import { useStyles } from './styles/toast-host.styles';

const MIN_DURATION_MS = 4000;
const DURATION_PER_CHARACTER_MS = 90;
const ICONS = { success: 'checkmark-circle', info: 'information-circle' } as const;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast } = useToastStore();

  useEffect(() => {
    if (!toast) return;
    const durationMs = Math.max(MIN_DURATION_MS, toast.message.length * DURATION_PER_CHARACTER_MS);
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <FadeIn style={[styles.container, { marginBottom: insets.bottom }]}>
      <Banner tone="inverse" icon={ICONS[toast.kind]} message={toast.message} />
    </FadeIn>
  );
}
