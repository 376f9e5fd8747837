import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/services';
import { featuresQuery } from '@/services/api/account';
import { callApi } from '@/services/api/client';

interface PushRegistration {
  isDenied: boolean;
  /** Asks for permission again. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
}

/** Keeps the server's push token for this session in step with the device's permission. */
export function usePushRegistration(): PushRegistration {
  const { push } = useServices();
  const { data: features } = useQuery(featuresQuery);

  const { data: isGranted, refetch } = useQuery({
    queryKey: ['static', 'push registration'],
    enabled: Boolean(push && features?.push),
    staleTime: Infinity,
    // The permission can change in the system settings while the app is in the background.
    refetchOnWindowFocus: 'always',
    async queryFn() {
      const token = await push?.register();
      if (token) await callApi('PUT /api/me/push-token', { body: { token } });
      else await callApi('DELETE /api/me/push-token');
      return Boolean(token);
    },
  });

  return {
    isDenied: isGranted === false,
    requestPermission: async () => (await refetch()).data === true,
  };
}
