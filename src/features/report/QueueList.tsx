import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { ConfirmationSheet, Section } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { QueueItemCard } from './QueueItemCard';
import type { QueueItem, QueueSection } from './queueItems';

const DISCARD_TEXTS = {
  report: { title: 'Discard this report?', message: 'HQ will never receive it.' },
  photo: { title: 'Discard this photo?', message: 'HQ keeps the report, without the photo.' },
};

type Props = { sections: QueueSection[] };

export function QueueList({ sections }: Props): ReactElement {
  const { reportQueue } = useServices();
  const [itemToDiscard, setItemToDiscard] = useState<QueueItem | null>(null);
  const discard = useMutation({
    mutationFn: reportQueue.discard,
    onSuccess: () => setItemToDiscard(null),
  });

  function retryItem(item: QueueItem): void {
    reportQueue.requeue(({ id }) => id === item.id);
    // An unreadable item has no entry to requeue. A flush reads it again.
    reportQueue.flush();
  }

  function requestDiscard(item: QueueItem): void {
    discard.reset();
    setItemToDiscard(item);
  }

  return (
    <>
      {sections.map(({ title, items }) => (
        <Section key={title} title={title}>
          {items.map((item) => (
            <QueueItemCard
              key={item.id}
              item={item}
              onRetry={() => retryItem(item)}
              onDiscard={() => requestDiscard(item)}
            />
          ))}
        </Section>
      ))}
      {itemToDiscard && (
        <ConfirmationSheet
          {...DISCARD_TEXTS[itemToDiscard.kind]}
          isVisible
          confirmLabel="Discard"
          cancelLabel="Keep it"
          isDestructive
          isPending={discard.isPending}
          error={discard.isError ? 'This phone couldn’t delete it. Try again.' : null}
          onConfirm={() => discard.mutate(itemToDiscard)}
          onClose={() => setItemToDiscard(null)}
        />
      )}
    </>
  );
}
