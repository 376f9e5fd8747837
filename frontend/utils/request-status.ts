import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import { requestStatus, type RequestStatus } from '@tuleruta/contract/schemas/routes';

export type RequestListRow =
  | { type: 'heading'; key: string; status: RequestStatus }
  | { type: 'request'; key: string; request: SeatRequest };

export const isOpenStatus = (status: RequestStatus): boolean =>
  status === 'pending' || status === 'accepted';

/** A heading and then the requests of each status that has any, open statuses first. */
export function groupRequestsByStatus(requests: SeatRequest[]): RequestListRow[] {
  return requestStatus.options.flatMap((status): RequestListRow[] => {
    const rows = requests
      .filter((request) => request.status === status)
      .map((request): RequestListRow => ({ type: 'request', key: request.id, request }));
    return rows.length > 0 ? [{ type: 'heading', key: status, status }, ...rows] : [];
  });
}
