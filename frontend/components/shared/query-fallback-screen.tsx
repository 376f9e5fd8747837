import type { ComponentProps, ReactNode } from 'react';
import { QueryFallback } from './query-fallback';
import { Screen } from './screen';
import { ScrollPage } from './scroll-page';
import { TopBar } from './top-bar';

interface QueryFallbackScreenProps extends ComponentProps<typeof QueryFallback> {
  title: string;
}

export function QueryFallbackScreen({ title, query }: QueryFallbackScreenProps): ReactNode {
  return (
    <Screen>
      <TopBar title={title} />
      <ScrollPage>
        <QueryFallback query={query} />
      </ScrollPage>
    </Screen>
  );
}
