import type { ReactNode } from 'react';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Row } from './layout';

interface FactProps {
  icon: IconName;
  text: string;
  /** `sm` aligns the text with a `TripLine`. */
  gap?: 'xs' | 'sm';
}

/** A short detail with its icon, such as a route's days. */
export function Fact({ icon, text, gap = 'xs' }: FactProps): ReactNode {
  return (
    <Row gap={gap}>
      <Icon name={icon} size={16} />
      <AppText>{text}</AppText>
    </Row>
  );
}
