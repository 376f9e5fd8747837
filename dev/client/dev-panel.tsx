import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/shared/app-text';
import { Banner } from '@/components/shared/banner';
import { BottomSheet } from '@/components/shared/bottom-sheet';
import { Icon } from '@/components/shared/icon';
import { Touchable } from '@/components/shared/touchable';
import { useSessionUser } from '@/services/session';
import { DemoLogins } from './demo-logins';
import { useStyles } from './styles/dev-panel.styles';
import { fetchSentCodes } from './sign-in-codes';
import { StandInControls } from './stand-in-controls';

/** A tab at the edge of the screen that shows sign-in codes and opens the controls. */
export function DevPanel(): ReactNode {
  const styles = useStyles();
  const isSignedOut = useSessionUser() === null;
  const [isOpen, setIsOpen] = useState(false);
  const { data: codes = [] } = useQuery({
    queryKey: ['static', 'sent codes'],
    queryFn: fetchSentCodes,
    enabled: isSignedOut || isOpen,
    refetchInterval: 1000,
  });
  const closePanel = (): void => setIsOpen(false);

  return (
    <>
      <Touchable
        testID="dev-panel"
        aria-label="Dev"
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Icon name="construct" size={16} color="onPro" />
        {isSignedOut && (
          <AppText variant="badge" color="onPro">
            Demo logins{codes[0] && `\nCode ${codes[0].code}`}
          </AppText>
        )}
      </Touchable>
      {isOpen && (
        <BottomSheet title="Dev panel" onClose={closePanel}>
          {codes.slice(0, 2).map(({ to, code }) => (
            <Banner key={to + code} icon="key-outline" message={`${code} for ${to}`} />
          ))}
          <DemoLogins onSignedIn={closePanel} />
          <StandInControls onStoreEvent={closePanel} />
        </BottomSheet>
      )}
    </>
  );
}
