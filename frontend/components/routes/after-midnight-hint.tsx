import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/shared/banner';
import { useFormatters } from '@/hooks/use-formatters';
import { getPrecedingNight } from '@/utils/get-preceding-night';

interface AfterMidnightHintProps {
  days: number[];
  departTime: string;
}

/** Night workers call Saturday at 12:15 AM "Friday night", so this names the night of the first day. */
export function AfterMidnightHint({ days, departTime }: AfterMidnightHintProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const [firstDay] = days;
  if (firstDay === undefined) return null;
  const night = getPrecedingNight(firstDay, departTime);
  if (night === undefined) return null;

  const message = t('schedule.afterMidnight', {
    day: formatWeekday(firstDay, 'long'),
    night: formatWeekday(night, 'long'),
  });
  return <Banner tone="neutral" icon="time-outline" message={message} />;
}
