import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useStyles } from './styles/page.styles';

interface ScrollPageProps extends PropsWithChildren {
  /** Full-width content above the margins. */
  hero?: ReactNode;
  ref?: Ref<ScrollView>;
}

export function ScrollPage({ hero, ref, children }: ScrollPageProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView ref={ref} keyboardShouldPersistTaps="handled">
      {hero ?? <View style={styles.topSpacer} />}
      <View style={styles.content}>{children}</View>
    </ScrollView>
  );
}
