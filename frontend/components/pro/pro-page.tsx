import type { ProStatus } from '@tuleruta/contract/schemas/subscriptions';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { BackButton } from '@/components/shared/back-button';
import { Card } from '@/components/shared/card';
import { Hero } from '@/components/shared/hero';
import { IconTile } from '@/components/shared/icon-tile';
import { Column, Row } from '@/components/shared/layout';
import { PublicPageLinks } from '@/components/shared/public-page-links';
import { Screen } from '@/components/shared/screen';
import { ScrollPage } from '@/components/shared/scroll-page';
import { useAccount } from '@/contexts/account';
import { useTheme } from '@/contexts/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { summarizeProStatus, type ProSummary } from '@/utils/pro-status';
import { PlanComparison } from './plan-comparison';
import { ChooseRoutesBanner, GraceBanner, PausedRoutesBanner } from './pro-banners';

function StatusCard({ source, state, date }: ProSummary): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { isLargeText } = useTheme();
  return (
    <Card>
      <Row gap="md">
        {!isLargeText && (
          <IconTile icon="star" tone={state === 'ended' ? 'neutral' : 'pro'} size={48} />
        )}
        <Column grow>
          <AppText role="heading" variant="section">
            {t(`pro.sources.${source}`)}
          </AppText>
          <AppText color="muted">
            {t(`pro.states.${state}`, { date: formatDate(date, 'withYear') })}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

interface ProPageProps extends PropsWithChildren {
  /** Undefined until it has loaded. */
  status: ProStatus | undefined;
  footer?: ReactNode;
}

/** What the Pro screen shows in every state. `children` are the actions of the current one. */
export function ProPage({ status, footer, children }: ProPageProps): ReactNode {
  const { t } = useTranslation();
  const { isPro } = useAccount();
  const summaries = status ? summarizeProStatus(status) : [];
  const hero = (
    <Hero
      eyebrow={t('pro.eyebrow')}
      title={t(isPro ? 'pro.memberTitle' : 'pro.offerTitle')}
      leading={<BackButton />}
    />
  );
  return (
    <Screen footer={footer}>
      <ScrollPage hero={hero}>
        {summaries.map((summary) => (
          <StatusCard key={summary.source} {...summary} />
        ))}
        <GraceBanner />
        <ChooseRoutesBanner />
        <PausedRoutesBanner />
        <Card>
          <PlanComparison />
        </Card>
        {children}
        <PublicPageLinks pages={['terms', 'privacy', 'support']} />
      </ScrollPage>
    </Screen>
  );
}
