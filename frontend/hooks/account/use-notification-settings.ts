import type { NotificationSettings } from '@tuleruta/contract/schemas/users';
import { useState } from 'react';
import { useAccount } from '@/contexts/account';
import { useProfileUpdate } from '../use-profile-update';

interface NotificationSettingsState {
  settings: NotificationSettings;
  error: Error | null;
  changeSetting(name: keyof NotificationSettings, isEnabled: boolean): void;
}

/** Shows a change at once, and reverts it if saving fails. */
export function useNotificationSettings(): NotificationSettingsState {
  const { notifications } = useAccount();
  const update = useProfileUpdate();
  const [unsavedChanges, setUnsavedChanges] = useState<Partial<NotificationSettings>>({});

  return {
    settings: { ...notifications, ...unsavedChanges },
    error: update.error,
    changeSetting(name, isEnabled) {
      const changes = { ...unsavedChanges, [name]: isEnabled };
      setUnsavedChanges(changes);
      update.mutate(
        { body: { notifications: changes } },
        { onSettled: () => setUnsavedChanges({}) },
      );
    },
  };
}
