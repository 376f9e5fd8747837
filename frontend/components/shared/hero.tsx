import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { DeltaScene } from '@/components/artwork/delta-scene';
import { useTheme } from '@/contexts/theme';
import { AppText } from './app-text';
import { Column, Row } from './layout';
import { ScreenTitle } from './screen-title';
import { useStyles } from './styles/hero.styles';

export interface HeroProps extends PropsWithChildren {
  eyebrow: string;
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The illustrated header, with the rounded top of the sheet. `children` start the sheet. */
export function Hero({ eyebrow, title, leading, trailing, children }: HeroProps): ReactNode {
  const { scheme } = useTheme();
  const styles = useStyles();
  return (
    <View>
      <View style={styles.banner}>
        <View style={[styles.scene, Boolean(children) && styles.raisedScene]}>
          <DeltaScene scheme={scheme} />
        </View>
        <Row gap="md" style={styles.heading}>
          {leading}
          <Column grow>
            <AppText
              variant="label"
              color="onHeaderMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {eyebrow}
            </AppText>
            <ScreenTitle>
              <AppText
                variant="hero"
                color="onHeader"
                style={Boolean(leading) && styles.indentedTitle}
              >
                {title}
              </AppText>
            </ScreenTitle>
          </Column>
          {trailing}
        </Row>
        <View style={styles.sheetEdge} />
      </View>
      {children && <View style={styles.sheetContent}>{children}</View>}
    </View>
  );
}
