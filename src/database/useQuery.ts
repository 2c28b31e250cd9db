import { useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';
import type { Query } from './database';

export type QueryState<Data> =
  { status: 'loading' } | { status: 'error'; retry(): void } | { status: 'ready'; data: Data };

/**
 * Returns the result of `query` and keeps it current. Pass a memoised `query`: when its identity
 * changes, the state is `loading` again, so the result of an earlier query is never returned.
 */
export function useQuery<Data>(query: Query<Data>): QueryState<Data> {
  const { database } = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ query: Query<Data>; state: QueryState<Data> }>();

  useEffect(() => {
    let isCurrent = true;
    const setState = (state: QueryState<Data>) => {
      if (isCurrent) setResult({ query, state });
    };
    const unsubscribe = database.watch(query, (pendingData) =>
      pendingData.then(
        (data) => setState({ status: 'ready', data }),
        () => setState({ status: 'error', retry: () => setAttemptCount(attemptCount + 1) }),
      ),
    );
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [database, query, attemptCount]);

  return result?.query === query ? result.state : { status: 'loading' };
}
