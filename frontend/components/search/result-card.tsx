import type { FoundRoute } from '@tuleruta/contract/schemas/routes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestStatusBadge } from '@/components/requests/request-status-badge';
import { RouteSummary } from '@/components/routes/route-summary';
import { AppText } from '@/components/shared/app-text';
import { Card } from '@/components/shared/card';
import { Fact } from '@/components/shared/fact';
import { Divider, Row } from '@/components/shared/layout';
import { PersonRow } from '@/components/shared/person-row';
import { useResultText } from '@/hooks/search/use-result-text';
import { getMatchingDays, type TripSearch } from '@/utils/trip-search';
import { useStyles } from './styles/result-card.styles';

interface ResultCardProps {
  route: FoundRoute;
  search: TripSearch;
  /** Its marker is selected on the map. */
  isSelected?: boolean;
}

export function ResultCard({ route, search, isSelected }: ResultCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const matchingDays = getMatchingDays(route, search);
  const { seats, distance, sentence } = useResultText(route, matchingDays);

  return (
    <Card
      aria-label={sentence}
      onPress={() => router.navigate(`/route/${route.id}?days=${matchingDays.join(',')}`)}
      style={isSelected && styles.selected}
    >
      {route.myRequest && (
        <Row wrap>
          <AppText variant="label" color="muted">
            {t('routeDetail.request.title')}
          </AppText>
          <RequestStatusBadge status={route.myRequest.status} />
        </Row>
      )}
      <RouteSummary route={route} />
      <Fact gap="sm" icon="people-outline" text={seats} />
      <Divider />
      <PersonRow person={route.driver} description={distance} />
    </Card>
  );
}
