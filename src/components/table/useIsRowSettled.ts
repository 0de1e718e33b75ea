import { useEffect, useState } from 'react';
import { useRowEnvironment } from './RowContext';

/** Returns false from the moment a row is recycled for `contactId` until the list stops recycling rows. */
export function useIsRowSettled(contactId: string): boolean {
  const { idleQueue } = useRowEnvironment();
  const [settledId, setSettledId] = useState(contactId);
  const isSettled = settledId === contactId;
  useEffect(
    () =>
      isSettled ? undefined : idleQueue.addTask(() => setSettledId(contactId)),
    [idleQueue, isSettled, contactId],
  );
  return isSettled;
}
