import type { ReactNode } from 'react';
import { AppText } from './app-text';
import { Column } from './layout';

/** A large value over its label. Several share a `Row`. */
export function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column accessible grow wideForLargeText centered>
      <AppText variant="title" color="primary">
        {value}
      </AppText>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
    </Column>
  );
}
