import { useState, type ReactNode } from 'react';

import type { Query } from '../database/database';
import { useQuery } from '../database/useQuery';
import { MissingRecordSheet } from './MissingRecordSheet';
import { QueryView } from './QueryView';
import { Sheet } from './Sheet';

type Props<Data> = {
  title: string;
  recordName: string;
  query: Query<Data | null>;
  children: (record: Data) => ReactNode;
};

/** Loads the record of an edit form once, so that the form stays mounted while it saves or deletes that record. */
export function RecordLoader<Data>({ title, recordName, query, children }: Props<Data>) {
  const state = useQuery(query);
  const [loaded, setLoaded] = useState<{ query: Query<Data | null>; record: Data }>();
  if (loaded?.query === query) return children(loaded.record);
  if (state.status === 'ready' && state.data !== null) {
    setLoaded({ query, record: state.data });
    return null;
  }
  return (
    <QueryView
      state={state}
      renderFrame={(content) => (
        <Sheet title={title} layout="rows">
          {content}
        </Sheet>
      )}
    >
      {() => <MissingRecordSheet title={title} recordName={recordName} />}
    </QueryView>
  );
}
