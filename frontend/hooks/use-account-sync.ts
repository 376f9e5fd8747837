import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { accountQuery } from '@/services/api/account';
import { updateSessionUser } from '@/services/session';

/** Keeps the stored user up to date with the server's. */
export function useAccountSync(): void {
  const { data: user, dataUpdatedAt } = useQuery(accountQuery);
  useEffect(() => {
    if (user) updateSessionUser(user);
  }, [user, dataUpdatedAt]);
}
