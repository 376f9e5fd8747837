import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/shared/card';
import { IconTile } from '@/components/shared/icon-tile';
import { useSearchText } from '@/hooks/search/use-search-text';
import { useInitialFocus } from '@/hooks/use-initial-focus';
import type { TripSearch } from '@/utils/trip-search';
import { SearchDescription } from './search-description';
import { useStyles } from './styles/search-summary.styles';

/** The folded search form. */
export function SearchSummary({
  search,
  autoFocus,
  onPress,
}: {
  search: TripSearch;
  autoFocus: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const ref = useInitialFocus(autoFocus);
  const { sentence } = useSearchText(search);
  return (
    <Card
      ref={ref}
      frosted
      aria-label={t('search.edit', { search: sentence })}
      onPress={onPress}
      style={styles.card}
    >
      <SearchDescription search={search} />
      <IconTile icon="options-outline" size={36} />
    </Card>
  );
}
