import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { DeltaScene } from '@/components/artwork/delta-scene';
import { MAX_COLUMN_WIDTH } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import { AppText } from './app-text';
import { Column, Row } from './layout';
import { ScreenTitle } from './screen-title';
import { useStyles } from './styles/hero.styles';

const MIN_HEIGHT = 212;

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
  // The scene scales with the width, so a fixed height would put the title on the mountains.
  const width = Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH);
  return (
    <View>
      <View style={[styles.banner, { minHeight: Math.max(MIN_HEIGHT, width / 2) }]}>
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
