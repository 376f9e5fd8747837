import { getWallClock } from '@tuleruta/contract/calendar';
import type { Notice } from '@tuleruta/contract/schemas/notices';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/app-text';
import { Badge } from '@/components/shared/badge';
import { Card } from '@/components/shared/card';
import { Column, Row } from '@/components/shared/layout';
import { useFormatters } from '@/hooks/use-formatters';
import { NoticeIcon } from './notice-icon';
import { useStyles } from './styles/notice-card.styles';

export function NoticeCard({
  notice,
  onPress,
}: {
  notice: Notice;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatTime } = useFormatters();
  const { date, time } = getWallClock(new Date(notice.createdAt));
  return (
    <Card onPress={onPress} style={styles.card}>
      <NoticeIcon kind={notice.kind} />
      <Column grow gap="xs">
        <AppText variant="row">{notice.title}</AppText>
        <AppText>{notice.body}</AppText>
        <Row wrap spaceBetween>
          <AppText variant="caption" color="muted">
            {formatDate(date)} · {formatTime(time)}
          </AppText>
          {!notice.seen && <Badge tone="positive" icon="ellipse" label={t('notices.unseen')} />}
        </Row>
      </Column>
    </Card>
  );
}
