import type { ReactNode } from 'react';
import { RequestInbox } from '@/components/inbox/request-inbox';
import { MyRequests } from '@/components/my-requests/my-requests';
import { Screen } from '@/components/shared/screen';
import { useRole } from '@/services/session';

export default function RequestsScreen(): ReactNode {
  const role = useRole();
  return <Screen>{role === 'rider' ? <MyRequests /> : <RequestInbox />}</Screen>;
}
