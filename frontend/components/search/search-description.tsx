import type { ReactNode } from 'react';
import { AppText } from '@/components/shared/app-text';
import { Icon } from '@/components/shared/icon';
import { Column, Row } from '@/components/shared/layout';
import { useTheme } from '@/contexts/theme';
import { useSearchText } from '@/hooks/search/use-search-text';
import type { TripSearch } from '@/utils/trip-search';

/** Both ends on one line, each truncated by itself, over the days and times. Large text wraps. */
export function SearchDescription({ search }: { search: TripSearch }): ReactNode {
  const { origin, destination, timeWindow } = useSearchText(search);
  const { isLargeText } = useTheme();
  return (
    <Column grow>
      {isLargeText ? (
        <AppText variant="label">
          {origin} → {destination}
        </AppText>
      ) : (
        <Row gap="xs">
          <AppText variant="label" numberOfLines={1}>
            {origin}
          </AppText>
          <Icon name="arrow-forward" size={14} color="muted" />
          <AppText variant="label" numberOfLines={1}>
            {destination}
          </AppText>
        </Row>
      )}
      <AppText variant="caption" color="muted">
        {timeWindow}
      </AppText>
    </Column>
  );
}
