import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { AppText } from './app-text';
import { Card } from './card';
import { Column, Divider } from './layout';
import { useStyles } from './styles/menu.styles';

/** Rows in one card, with dividers between them. */
export function MenuGroup({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {title !== undefined && (
        <AppText role="heading" variant="section">
          {title}
        </AppText>
      )}
      <Card style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}
