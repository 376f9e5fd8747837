import { useEffect, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToastStore } from '@/services/toast';
import { Banner } from './banner';
import { FadeIn } from './fade-in';
import { useStyles } from './styles/toast-host.styles';

const TOAST_DURATION_MS = 4000;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast } = useToastStore();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <FadeIn style={[styles.container, { marginBottom: insets.bottom }]}>
      <Banner tone="inverse" icon="checkmark-circle" message={toast.message} />
    </FadeIn>
  );
}
