import type { Database } from '@tuleruta/backend/infrastructure/database/connection';

export type DemoKind = 'rider' | 'driver' | 'proDriver' | 'staff';

export interface DemoLogin {
  kind: DemoKind;
  displayName: string;
  contact: string;
}

export const DEMO_CONTACTS: Record<DemoKind, string> = {
  rider: 'rider@tuleruta.example',
  driver: 'driver@tuleruta.example',
  proDriver: 'pro@tuleruta.example',
  staff: 'staff@tuleruta.example',
};

/** Omits demo accounts that were never created or have been deleted. */
export async function listDemoLogins(db: Database): Promise<DemoLogin[]> {
  const users = await db
    .selectFrom('users')
    .select(['email', 'displayName'])
    .where('email', 'in', Object.values(DEMO_CONTACTS))
    .execute();
  return Object.entries(DEMO_CONTACTS).flatMap(([kind, contact]) => {
    const user = users.find(({ email }) => email === contact);
    return user ? [{ kind: kind as DemoKind, displayName: user.displayName, contact }] : [];
  });
}
