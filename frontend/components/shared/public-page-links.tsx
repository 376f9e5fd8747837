import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/services/language';
import { openPublicPage, type PublicPage } from '@/services/public-pages';
import { AppText } from './app-text';
import { Row } from './layout';
import { useStyles } from './styles/public-page-links.styles';
import { Touchable } from './touchable';

export function PublicPageLinks({ pages }: { pages: PublicPage[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  return (
    <Row wrap centered gap="xs">
      {pages.map((page) => (
        <Touchable key={page} onPress={() => openPublicPage(page, language)} style={styles.link}>
          <AppText variant="label" color="primary" style={styles.label}>
            {t(`common.pages.${page}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}
