import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { DeltaScene } from '@/components/artwork/delta-scene';
import { MAX_COLUMN_WIDTH } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import { useStyles } from './styles/app-frame.styles';

/** On a tablet or a wide browser, the app is a centred column over the scene. */
export function AppFrame({ children }: PropsWithChildren): ReactNode {
  const { scheme } = useTheme();
  const styles = useStyles();
  const isWide = useWindowDimensions().width > MAX_COLUMN_WIDTH;
  return (
    <View style={styles.frame}>
      {isWide && (
        <>
          <DeltaScene scheme={scheme} />
          <View style={styles.dimmer} />
        </>
      )}
      <View style={styles.column}>{children}</View>
    </View>
  );
}
