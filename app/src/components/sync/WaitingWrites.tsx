import type {ReactElement, ReactNode} from 'react';
import type {OutboxItem} from '@/api';
import {useOutbox, type OutboxFilter} from '@/hooks';
import {WriteCard} from './WriteCard';

interface Props extends OutboxFilter {
  /** More buttons for an item, such as a way out of its refusal. */
  actions?: (item: OutboxItem) => ReactNode;
  /** Picks out the items that the screen already shows in another way. */
  except?: (item: OutboxItem) => boolean;
}

/** A card for each write that waits, was refused later, or was delivered later. */
export function WaitingWrites({
  actions,
  except,
  ...filter
}: Props): ReactElement {
  // An unsent message shows in its thread.
  const items = useOutbox(filter).filter(
    item => item.name !== 'sendMessage' && !except?.(item),
  );
  return (
    <>
      {items.map(item => (
        <WriteCard key={item.clientId} item={item}>
          {actions?.(item)}
        </WriteCard>
      ))}
    </>
  );
}
