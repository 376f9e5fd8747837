import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from '@/components/shared/card';
import { CHOICE_ICONS } from '@/components/shared/choice-row';
import { Icon } from '@/components/shared/icon';
import { Row } from '@/components/shared/layout';
import { useStyles } from './styles/choice-card.styles';

interface ChoiceCardProps extends PropsWithChildren {
  role: keyof typeof CHOICE_ICONS;
  /** Shown beside the check mark. `children` go below it, at the card's full width. */
  header: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceCard({
  role,
  header,
  isSelected,
  onPress,
  children,
}: ChoiceCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Row gap="md">
        <Icon name={CHOICE_ICONS[role][isSelected ? 'on' : 'off']} size={24} />
        <Row grow wrap spaceBetween>
          {header}
        </Row>
      </Row>
      {children}
    </Card>
  );
}
