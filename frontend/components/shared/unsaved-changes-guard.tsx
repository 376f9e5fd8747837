import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { ScreenFocusContext } from '@/contexts/screen-focus';
import { navigateBack } from '@/services/navigation';
import { DiscardDialog } from './discard-dialog';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Leaves the screen, without asking, when it becomes true. */
  isSaved: boolean;
  onDiscard?: () => void;
}

/** Asks before the back button or a swipe discards a form. */
export function UnsavedChangesGuard({
  hasChanges,
  isSaved,
  onDiscard,
}: UnsavedChangesGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  if (!blockedAction) return null;
  return (
    // The form can block a navigation from underneath another screen, and must still ask.
    <ScreenFocusContext value={true}>
      <DiscardDialog
        onDiscard={() => {
          setBlockedAction(null);
          onDiscard?.();
          navigation.dispatch(blockedAction);
        }}
        onClose={() => setBlockedAction(null)}
      />
    </ScreenFocusContext>
  );
}
