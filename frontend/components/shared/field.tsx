import type { PropsWithChildren, ReactNode } from 'react';
import { AppText } from './app-text';
import { FieldError } from './field-error';
import { Column, Row } from './layout';

interface FieldFrameProps extends PropsWithChildren {
  label: string;
  error?: string;
  hint?: string;
  /** Shown opposite the label, such as a character count. */
  annotation?: ReactNode;
  /** The id of the hint or error, for the control's `aria-describedby`. */
  descriptionId?: string;
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  error,
  hint,
  annotation,
  descriptionId,
  children,
}: FieldFrameProps): ReactNode {
  return (
    <Column gap="xs">
      <Row spaceBetween>
        <AppText variant="label">{label}</AppText>
        {annotation}
      </Row>
      {children}
      {error ? <FieldError id={descriptionId} label={label} message={error} /> : null}
      {hint !== undefined && !error && (
        <AppText id={descriptionId} variant="caption" color="muted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}
