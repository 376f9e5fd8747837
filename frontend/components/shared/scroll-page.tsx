import type { PropsWithChildren, ReactNode, RefObject } from 'react';
import { View, type ScrollView } from 'react-native';
import { FormScrollView } from './form-scroll-view';
import { useStyles } from './styles/page.styles';

interface ScrollPageProps extends PropsWithChildren {
  /** Full-width content above the margins. */
  hero?: ReactNode;
  ref?: RefObject<ScrollView | null>;
}

export function ScrollPage({ hero, ref, children }: ScrollPageProps): ReactNode {
  const styles = useStyles();
  return (
    <FormScrollView ref={ref}>
      {hero ?? <View style={styles.topSpacer} />}
      <View style={styles.content}>{children}</View>
    </FormScrollView>
  );
}
