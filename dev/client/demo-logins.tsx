import { useMutation, useQuery } from '@tanstack/react-query';
import type { Page } from '@tuleruta/contract/schemas/fields';
import type { ReactNode } from 'react';
import { ErrorBanner } from '@/components/shared/banner';
import { MenuGroup } from '@/components/shared/menu-group';
import { MenuRow } from '@/components/shared/menu-row';
import { callApi, callApiWithToken } from '@/services/api/client';
import { clearSession, getSessionToken, startSession } from '@/services/session';
import { callDevRoute } from './dev-api';

const KINDS = {
  rider: { icon: 'person-outline', name: 'Rider' },
  driver: { icon: 'car-outline', name: 'Driver' },
  proDriver: { icon: 'star-outline', name: 'Pro driver' },
  staff: { icon: 'shield-outline', name: 'Staff' },
} as const;

interface DemoLogin {
  kind: keyof typeof KINDS;
  displayName: string;
  contact: string;
}

async function signInAs(contact: string): Promise<void> {
  const { token } = await callDevRoute<{ token: string }>('/dev/logins', { contact });
  if (getSessionToken()) await callApi('DELETE /api/auth/session');
  await clearSession();
  const user = await callApiWithToken('GET /api/me', token);
  await startSession(token, user);
}

export function DemoLogins({ onSignedIn }: { onSignedIn: () => void }): ReactNode {
  const signIn = useMutation({ mutationFn: signInAs, onSuccess: onSignedIn });
  const { data: logins } = useQuery({
    queryKey: ['static', 'demo logins'],
    queryFn: () => callDevRoute<Page<DemoLogin>>('/dev/logins'),
  });
  if (!logins?.items.length) return null;

  return (
    <>
      <MenuGroup title="Demo logins">
        {logins.items.map(({ kind, displayName, contact }) => (
          <MenuRow
            key={kind}
            icon={KINDS[kind].icon}
            label={`${KINDS[kind].name}: ${displayName}`}
            description={contact}
            disabled={signIn.isPending}
            onPress={() => signIn.mutate(contact)}
          />
        ))}
      </MenuGroup>
      <ErrorBanner error={signIn.error} />
    </>
  );
}
