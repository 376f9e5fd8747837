import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row } from '@/components/shared/layout';
import { useStyles } from './styles/route-editor.styles';

const MIN_FIELD_WIDTH = 140;

/** Fields side by side, or stacked when the screen is narrow or the text is large. */
export function FieldPair({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row wrap gap="md" style={styles.fieldPair}>
      {Children.map(children, (field) => (
        <View style={[styles.pairedField, { flexBasis }]}>{field}</View>
      ))}
    </Row>
  );
}
