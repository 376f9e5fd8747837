import type { ReactNode } from 'react';
import { useSignIn } from '@/hooks/use-sign-in';
import { CodeStep } from './code-step';
import { ContactStep } from './contact-step';
import { WelcomeLayout } from './welcome-layout';

export function SignInScreen({ onCodeSent }: { onCodeSent: () => void }): ReactNode {
  const signIn = useSignIn(onCodeSent);
  return (
    <WelcomeLayout>
      {signIn.delivery ? (
        <CodeStep signIn={signIn} delivery={signIn.delivery} />
      ) : (
        <ContactStep signIn={signIn} />
      )}
    </WelcomeLayout>
  );
}
