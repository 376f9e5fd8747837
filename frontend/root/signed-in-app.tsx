import './zod-config';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { User } from '@tuleruta/contract/schemas/users';
import { ExpoRoot } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';
import { ProfileSetup } from '@/components/profile/profile-setup';
import { AccountContext } from '@/contexts/account';
import { queryClient } from '@/services/query-client';
import { getPersistOptions } from '@/services/query-persistence';
import { routeFiles } from './route-files';

// Each render of ExpoRoot rebuilds the routes and remounts every screen, discarding open forms.
const MemoizedExpoRoot = memo(ExpoRoot);

// On Android, ExpoRoot restores the screens last shown with the same context object. Each session
// gets its own copy, so that it never opens on the previous account's screens.
const copyRouteFiles = (): typeof routeFiles => Object.assign(routeFiles.bind(null), routeFiles);

// Data restored from the device may have changed while the app was closed.
const markRestoredDataStale = (): void =>
  void queryClient.invalidateQueries({ refetchType: 'none' });

export default function SignedInApp({
  user,
  location,
}: {
  user: User;
  location: string;
}): ReactNode {
  const [context] = useState(copyRouteFiles);
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={getPersistOptions(user.id)}
      onSuccess={markRestoredDataStale}
    >
      <AccountContext value={user}>
        {user.profileComplete ? (
          <MemoizedExpoRoot context={context} location={location} />
        ) : (
          <ProfileSetup />
        )}
      </AccountContext>
    </PersistQueryClientProvider>
  );
}
