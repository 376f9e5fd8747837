import type { ReactNode } from 'react';
import { DriverHome } from '@/components/my-routes/driver-home';
import { ExpiryPrompt } from '@/components/pro/expiry-prompt';
import { RiderHome } from '@/components/search/rider-home';
import { Screen } from '@/components/shared/screen';
import { useAccount } from '@/contexts/account';
import { useRole } from '@/services/session';

export default function HomeScreen(): ReactNode {
  const role = useRole();
  const { mustChooseRoutes } = useAccount();
  return (
    <Screen>
      {role === 'rider' ? <RiderHome /> : <DriverHome />}
      {mustChooseRoutes && <ExpiryPrompt />}
    </Screen>
  );
}
