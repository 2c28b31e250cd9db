import type { Database } from '../database/database';
import type { QueryState } from '../database/useQuery';
import { createEmitter, type Unsubscribe } from '../utils/emitter';
import { loadWeightHistory, type WeightHistory } from './weightHistory';

type HistoryState = QueryState<WeightHistory>;
type HistoryStore = { subscribe(listener: () => void): Unsubscribe; getState(): HistoryState };

const LOADING: HistoryState = { status: 'loading' };
const storesByDatabase = new WeakMap<Database, Map<string, HistoryStore>>();

/** Watches the history of `catId` for as long as the store has a subscriber. */
function createHistoryStore(database: Database, catId: string): HistoryStore {
  const changes = createEmitter();
  let state = LOADING;
  let subscriberCount = 0;
  let stopWatching: Unsubscribe | undefined;

  function startWatching() {
    stopWatching?.();
    let isCurrent = true;
    let unwatch: Unsubscribe | undefined;
    const setState = (nextState: HistoryState) => {
      if (!isCurrent) return;
      state = nextState;
      changes.emit();
    };
    // The timer puts this long query behind those of the screen's first paint in the database queue.
    const timer = setTimeout(() => {
      unwatch = database.watch(
        (reader) => loadWeightHistory(reader, catId),
        (pendingData) =>
          pendingData.then(
            (data) => setState({ status: 'ready', data }),
            () => setState({ status: 'error', retry: startWatching }),
          ),
      );
    });
    stopWatching = () => {
      isCurrent = false;
      clearTimeout(timer);
      unwatch?.();
    };
  }

  return {
    getState: () => state,
    subscribe(listener) {
      const unsubscribe = changes.subscribe(listener);
      subscriberCount += 1;
      if (subscriberCount === 1) startWatching();
      return () => {
        unsubscribe();
        subscriberCount -= 1;
        if (subscriberCount > 0) return;
        stopWatching?.();
        state = LOADING;
      };
    },
  };
}

export function getHistoryStore(database: Database, catId: string): HistoryStore {
  const stores = storesByDatabase.get(database) ?? new Map<string, HistoryStore>();
  const store = stores.get(catId) ?? createHistoryStore(database, catId);
  storesByDatabase.set(database, stores.set(catId, store));
  return store;
}

/** Returns the history that the mounted screens share. Loads it only if no screen has. */
export async function getSharedWeightHistory(database: Database, catId: string): Promise<WeightHistory> {
  // The empty read waits for a reload that an earlier commit has queued.
  await database.read(() => Promise.resolve());
  const state = getHistoryStore(database, catId).getState();
  return state.status === 'ready' ? state.data : database.read((reader) => loadWeightHistory(reader, catId));
}
