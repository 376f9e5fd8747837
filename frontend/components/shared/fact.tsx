import type { ReactNode } from 'react';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Row } from './layout';

/** A short detail with its icon, such as a route's days. */
export function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} />
      <AppText>{text}</AppText>
    </Row>
  );
}
