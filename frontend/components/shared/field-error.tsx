import type { ReactNode } from 'react';
import { Platform, Text } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { AppText } from './app-text';

interface FieldErrorProps {
  /** Spoken before `message` but not shown, since "This is required" alone names no field. */
  label: string;
  message: string;
  id?: string;
}

export function FieldError({ label, message, id }: FieldErrorProps): ReactNode {
  const prefix = `${label}: `;
  useAnnouncement(prefix + message);
  return (
    <AppText id={id} role="alert" variant="label" color="error">
      {Platform.OS === 'web' && <Text style={{ fontSize: 0 }}>{prefix}</Text>}
      {message}
    </AppText>
  );
}
