import type { PropsWithChildren, ReactNode } from 'react';
import { RolePicker } from '@/components/shared/role-picker';
import { setRole, useRole } from '@/services/session';
import { TabHero } from './tab-hero';

/** The hero of the tabs that differ for riders and drivers, with the toggle between them. */
export function RoleHero({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const role = useRole();
  return (
    <TabHero title={title}>
      <RolePicker value={role} onChange={setRole} />
      {children}
    </TabHero>
  );
}
