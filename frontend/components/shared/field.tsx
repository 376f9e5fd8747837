import type { PropsWithChildren, ReactNode } from 'react';
import { AppText } from './app-text';
import { Column, Row } from './layout';
import { LiveText } from './live-text';

interface FieldFrameProps extends PropsWithChildren {
  label: string;
  error?: string;
  hint?: string;
  /** Shown opposite the label, such as a character count. */
  annotation?: ReactNode;
}

/** A label above a control, and its hint or error below. */
export function Field({ label, error, hint, annotation, children }: FieldFrameProps): ReactNode {
  return (
    <Column gap="xs">
      <Row spaceBetween>
        <AppText variant="label">{label}</AppText>
        {annotation}
      </Row>
      {children}
      <LiveText role="alert" variant="label" color="error">
        {error}
      </LiveText>
      {hint !== undefined && !error && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}
