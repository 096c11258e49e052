import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { PhoneStation } from './PhoneStation';

const queryClient = new QueryClient({ defaultOptions: { queries: { networkMode: 'always' } } });

export function PreviewPage(): ReactElement {
  return (
    <QueryClientProvider client={queryClient}>
      <main className="preview">
        <PhoneStation name="left" initialDesignLanguage="glass" />
        <PhoneStation name="right" initialDesignLanguage="material" />
      </main>
    </QueryClientProvider>
  );
}
