import { MINUTE_MS, toStocktonDate } from '@tuleruta/contract/calendar';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getServerTime, subscribeToClockCorrections } from '@/services/server-clock';

/** The server's time, updated every minute. */
export function useNow(): Date {
  const [now, setNow] = useState(getServerTime);

  useEffect(() => {
    const updateNow = (): void => setNow(getServerTime());
    const timer = setInterval(updateNow, MINUTE_MS);
    const appStateSubscription = AppState.addEventListener('change', updateNow);
    const unsubscribeFromClock = subscribeToClockCorrections(updateNow);
    return () => {
      clearInterval(timer);
      appStateSubscription.remove();
      unsubscribeFromClock();
    };
  }, []);

  return now;
}

/** Today's date in Stockton. */
export const useToday = (): string => toStocktonDate(useNow());
