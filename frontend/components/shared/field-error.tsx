import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { AppText } from './app-text';
import { useStyles } from './styles/field.styles';

interface FieldErrorProps {
  /** Spoken before `message`, since "This is required" alone names no field. */
  label: string;
  message: string;
  id?: string;
}

export function FieldError({ label, message, id }: FieldErrorProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(`${label}: ${message}`);
  return (
    <View accessible role="alert">
      <AppText style={styles.visuallyHidden}>{`${label}: `}</AppText>
      <AppText id={id} variant="label" color="error">
        {message}
      </AppText>
    </View>
  );
}
