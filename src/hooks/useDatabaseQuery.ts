import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import type { SqlExecutor } from '../database/Database';
import type { RecordType } from '../domain/record';

/** During a burst of commits, such as an import, a query waits this many times its own duration between runs. */
const IDLE_TO_QUERY_RATIO = 3;
const MAX_IDLE_MS = 1000;

export type DatabaseQuery<Data> = (sql: SqlExecutor) => Promise<Data>;

export interface QueryResult<Data> {
  /** Undefined until the first result. While a changed query runs, this is the previous query's result. */
  data: Data | undefined;
  /** True while `data` is not a result of the current query. */
  isStale: boolean;
  error: unknown;
  retry(): void;
}

interface QueryState<Data> {
  data?: Data;
  query?: DatabaseQuery<Data>;
  error?: unknown;
}

/**
 * Runs `query`, and runs it again after each commit that changes one of `recordTypes`.
 * `query` must be memoized. The result of a replaced query is discarded, so a stale result never wins.
 */
export function useDatabaseQuery<Data>(
  query: DatabaseQuery<Data>,
  recordTypes: readonly RecordType[],
): QueryResult<Data> {
  const { database, records } = useServices();
  const [state, setState] = useState<QueryState<Data>>({});
  const [retryCount, setRetryCount] = useState(0);
  const recordTypesKey = recordTypes.join();

  useEffect(() => {
    const watchedTypes = recordTypesKey.split(',') as RecordType[];
    let isActive = true;
    let isScheduled = false;
    let nextRunAt = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function runQuery(): Promise<void> {
      return database.read(async sql => {
        if (!isActive) {
          return;
        }
        // No commit happens during a read, so every later one needs a new run.
        isScheduled = false;
        const startedAt = Date.now();
        const nextState = await query(sql).then(
          data => ({ data, query, error: undefined }),
          error => ({ error }),
        );
        nextRunAt = Date.now() + (Date.now() - startedAt) * IDLE_TO_QUERY_RATIO;
        if (isActive) {
          setState(previousState => ({ ...previousState, ...nextState }));
        }
      });
    }

    function scheduleQuery(): void {
      isScheduled = true;
      const delayMs = Math.min(nextRunAt - Date.now(), MAX_IDLE_MS);
      if (delayMs > 0) {
        timer = setTimeout(runQuery, delayMs);
      } else {
        runQuery();
      }
    }

    scheduleQuery();
    const unsubscribe = records.subscribe(({ changedTypes }) => {
      if (!isScheduled && watchedTypes.some(type => changedTypes.has(type))) {
        scheduleQuery();
      }
    });
    return () => {
      isActive = false;
      clearTimeout(timer);
      unsubscribe();
    };
  }, [database, records, query, recordTypesKey, retryCount]);

  const retry = useCallback(() => setRetryCount(count => count + 1), []);
  return {
    data: state.data,
    isStale: state.query !== query,
    error: state.error,
    retry,
  };
}
