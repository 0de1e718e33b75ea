import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { preloadSearchText } from '../repositories/view/ViewRepository';

/** Leaves the database to the first page. */
const PRELOAD_DELAY_MS = 500;

/** Other queries run between two batches. */
const BATCH_SIZE = 1000;

/** Reads the list's search text from disk in the background, so that the first search does not have to. */
export function useSearchPreload(listId: string): void {
  const { database } = useServices();
  useEffect(() => {
    let isActive = true;
    async function preload(): Promise<void> {
      let rowId: number | null = 0;
      while (isActive && rowId !== null) {
        rowId = await preloadSearchText(database, listId, rowId, BATCH_SIZE);
      }
    }
    // A read error also fails the search, which reports it.
    const timer = setTimeout(
      () => preload().catch(() => undefined),
      PRELOAD_DELAY_MS,
    );
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [database, listId]);
}
