import { useQuery } from '@tanstack/react-query';
import type { Alert } from '@tuleruta/contract/schemas/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ErrorBanner } from '@/components/shared/banner';
import { Icon } from '@/components/shared/icon';
import { IconButton } from '@/components/shared/icon-button';
import { Touchable } from '@/components/shared/touchable';
import { useSearchText } from '@/hooks/search/use-search-text';
import { useApiMutation } from '@/hooks/use-api-mutation';
import { useIsOnline } from '@/hooks/use-is-online';
import { invalidateTopics } from '@/services/api/invalidation';
import { alertsQuery } from '@/services/api/search';
import { showToast } from '@/services/toast';
import { toTripSearch, type TripSearch } from '@/utils/trip-search';
import { SearchDescription } from './search-description';
import { useStyles } from './styles/alert-shortcuts.styles';

interface AlertShortcutsProps {
  onSearch: (search: TripSearch) => void;
}

interface AlertChipProps extends AlertShortcutsProps {
  alert: Alert;
  disabled: boolean;
  onRemove: () => void;
}

export function AlertShortcuts({ onSearch }: AlertShortcutsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const alerts = useQuery(alertsQuery).data?.items ?? [];
  const removal = useApiMutation('DELETE /api/alerts/:id', {
    async onSuccess() {
      await invalidateTopics(['alerts']);
      showToast(t('search.alerts.removed'));
    },
  });
  if (alerts.length === 0) return null;

  return (
    <View role="group" aria-label={t('search.alerts.title')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {alerts.map((alert) => (
          <AlertChip
            key={alert.id}
            alert={alert}
            disabled={!isOnline || removal.isPending}
            onSearch={onSearch}
            onRemove={() => removal.mutate({ params: { id: alert.id } })}
          />
        ))}
      </ScrollView>
      {removal.isError && (
        <View style={styles.row}>
          <ErrorBanner error={removal.error} />
        </View>
      )}
    </View>
  );
}

function AlertChip({ alert, disabled, onSearch, onRemove }: AlertChipProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const search = toTripSearch(alert, t('search.alerts.unnamedPlace'));
  const { sentence } = useSearchText(search);
  return (
    <View style={styles.chip}>
      <Touchable
        aria-label={t('search.alerts.run', { search: sentence })}
        disabled={disabled}
        onPress={() => onSearch(search)}
        style={styles.shortcut}
      >
        <Icon name="notifications" size={18} />
        <SearchDescription search={search} />
      </Touchable>
      <IconButton
        icon="close"
        label={t('search.alerts.remove', { search: sentence })}
        disabled={disabled}
        onPress={onRemove}
      />
    </View>
  );
}
