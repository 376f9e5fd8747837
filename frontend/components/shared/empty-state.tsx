import type { PropsWithChildren, ReactNode } from 'react';
import { EmptyDrawing, type EmptySubject } from '@/components/artwork/empty-drawing';
import { useTheme } from '@/contexts/theme';
import { AppText } from './app-text';
import { Column } from './layout';
import { LiveText } from './live-text';
import { useStyles } from './styles/empty-state.styles';

interface EmptyStateProps extends PropsWithChildren {
  subject: EmptySubject;
  title: string;
  message?: string;
}

/** `children` are the next actions. */
export function EmptyState({ subject, title, message, children }: EmptyStateProps): ReactNode {
  const { scheme } = useTheme();
  const styles = useStyles();
  const MessageText = subject === 'error' ? LiveText : AppText;
  return (
    <Column gap="md" style={styles.container}>
      <Column gap="sm" centered>
        <EmptyDrawing scheme={scheme} subject={subject} />
        <AppText role="heading" variant="title" centered>
          {title}
        </AppText>
        {message !== undefined && (
          <MessageText color="muted" centered>
            {message}
          </MessageText>
        )}
      </Column>
      {children}
    </Column>
  );
}
