import type { PropsWithChildren, ReactNode } from 'react';
import { AppText } from './app-text';
import { BackButton } from './back-button';
import { Column, Row } from './layout';
import { ScreenTitle } from './screen-title';
import { useStyles } from './styles/top-bar.styles';

interface TopBarProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** The solid header of a pushed screen. `children` go under the title. */
export function TopBar({ title, subtitle, actions, children }: TopBarProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="md" style={styles.bar}>
      <Row gap="md">
        <BackButton />
        <Column grow>
          <ScreenTitle>
            <AppText
              variant={subtitle ? 'section' : 'title'}
              color="onHeader"
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
            >
              {title}
            </AppText>
          </ScreenTitle>
          {subtitle !== undefined && (
            <AppText
              variant="caption"
              color="onHeaderMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
            >
              {subtitle}
            </AppText>
          )}
        </Column>
        {actions}
      </Row>
      {children}
    </Column>
  );
}
