import { useEffect, useRef } from 'react';
import { useToday } from '@/hooks/use-now';
import { invalidateTopics } from '@/services/api/invalidation';

/** Ride lists are relative to today, and the server sends no event when the date changes. */
export function useMidnightRefresh(): void {
  const today = useToday();
  const previousDate = useRef(today);

  useEffect(() => {
    if (previousDate.current !== today) void invalidateTopics(['rides']);
    previousDate.current = today;
  }, [today]);
}
