import type { ReactElement } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

type Props = { title: string; message: string; onRetry: () => void; isRetrying?: boolean };

export function ErrorState({ title, message, onRetry, isRetrying }: Props): ReactElement {
  return (
    <EmptyState icon="cloud-offline-outline" tone="danger" title={title} message={message}>
      <Button label="Retry" icon="refresh" isPending={isRetrying} onPress={onRetry} />
    </EmptyState>
  );
}
