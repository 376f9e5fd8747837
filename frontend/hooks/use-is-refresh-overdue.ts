import { useEffect, useState } from 'react';

const OVERDUE_AFTER_MS = 3000;

/** Whether `isFetching` has been true for longer than a working connection needs. */
export function useIsRefreshOverdue(isFetching: boolean): boolean {
  const [isOverdue, setIsOverdue] = useState(false);

  useEffect(() => {
    if (!isFetching) return;
    const timer = setTimeout(() => setIsOverdue(true), OVERDUE_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setIsOverdue(false);
    };
  }, [isFetching]);

  return isOverdue;
}
