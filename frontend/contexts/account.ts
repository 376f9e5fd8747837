import type { User } from '@tuleruta/contract/schemas/users';
import { createContext, use } from 'react';

export const AccountContext = createContext<User | null>(null);

/** The signed-in user. Available offline too. */
export function useAccount(): User {
  const user = use(AccountContext);
  if (!user) throw new Error('useAccount was called outside AccountContext');
  return user;
}
