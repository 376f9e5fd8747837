import { useInfiniteQuery } from '@tanstack/react-query';
import { FREE_ROUTES } from '@tuleruta/contract/limits';
import { useAccount } from '@/contexts/account';
import { ownRoutesQuery } from '@/services/api/routes';

/** False while the routes are unknown: the server enforces the limit in any case. */
export function useIsAtRouteLimit(): boolean {
  const { isPro } = useAccount();
  const { data: routes = [] } = useInfiniteQuery(ownRoutesQuery);
  return !isPro && routes.length >= FREE_ROUTES;
}
