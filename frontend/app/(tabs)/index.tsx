import type { ReactNode } from 'react';
import { DriverHome } from '@/components/my-routes/driver-home';
import { RiderHome } from '@/components/search/rider-home';
import { Screen } from '@/components/shared/screen';
import { useRole } from '@/services/session';

export default function HomeScreen(): ReactNode {
  const role = useRole();
  return <Screen>{role === 'rider' ? <RiderHome /> : <DriverHome />}</Screen>;
}
