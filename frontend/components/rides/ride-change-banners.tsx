import { useInfiniteQuery } from '@tanstack/react-query';
import type { Notice } from '@tuleruta/contract/schemas/notices';
import type { ReactNode } from 'react';
import { useApiMutation } from '@/hooks/use-api-mutation';
import { getNoticesQuery } from '@/services/api/notices';
import { useLanguage } from '@/services/language';
import { listUnseenRideChanges } from '@/utils/notices';
import { AcknowledgementBanner } from './acknowledgement-banner';

/** Explains why a route's rides have changed or gone from Home, until the rider has seen it. */
export function RideChangeBanners(): ReactNode {
  const { data: notices = [] } = useInfiniteQuery(getNoticesQuery(useLanguage()));
  return listUnseenRideChanges(notices).map((notice) => (
    <NoticeBanner key={notice.id} notice={notice} />
  ));
}

function NoticeBanner({ notice }: { notice: Notice }): ReactNode {
  const mutation = useApiMutation('POST /api/notices/seen', { invalidates: ['notices'] });
  return (
    <AcknowledgementBanner
      message={`${notice.title}. ${notice.body}`}
      mutation={mutation}
      onAcknowledge={() => mutation.mutate({ body: { ids: [notice.id] } })}
    />
  );
}
