import type { ZodType } from 'zod';

import type { KeyValueStorage } from '../services/keyValueStorage';
import { createEmitter, type Unsubscribe } from '../utils/emitter';

/** A small setting, stored as JSON under `key`. Each feature declares its own. */
export type Preference<Value> = { key: string; schema: ZodType<Value>; defaultValue: Value };

/** A synchronous cache over the key-value storage. A value changes only after it has been stored. */
export type Preferences = {
  get<Value>(preference: Preference<Value>): Value;
  set<Value>(preference: Preference<Value>, value: Value): Promise<void>;
  /** Stores several values, by key, in one operation. */
  setMany(valuesByKey: Record<string, unknown>): Promise<void>;
  /** Resets each stored preference whose key satisfies `predicate`. */
  removeWhere(predicate: (key: string) => boolean): Promise<void>;
  subscribe(listener: () => void): Unsubscribe;
};

export async function loadPreferences(storage: KeyValueStorage): Promise<Preferences> {
  const storedJson = new Map(await storage.multiGet(await storage.getAllKeys()));
  const parsedValues = new Map<string, unknown>();
  const changes = createEmitter();

  function parseValue<Value>({ key, schema, defaultValue }: Preference<Value>): Value {
    const json = storedJson.get(key);
    if (!json) return defaultValue;
    const result = schema.safeParse(JSON.parse(json));
    return result.success ? result.data : defaultValue;
  }

  function updateCache(entries: [string, string | null][]) {
    for (const [key, json] of entries) {
      storedJson.set(key, json);
      parsedValues.delete(key);
    }
    changes.emit();
  }

  async function setMany(valuesByKey: Record<string, unknown>) {
    const entries = Object.entries(valuesByKey).map(([key, value]): [string, string] => [
      key,
      JSON.stringify(value),
    ]);
    await storage.multiSet(entries);
    updateCache(entries);
  }

  return {
    subscribe: changes.subscribe,
    setMany,
    set: ({ key }, value) => setMany({ [key]: value }),
    get<Value>(preference: Preference<Value>) {
      if (!parsedValues.has(preference.key)) parsedValues.set(preference.key, parseValue(preference));
      return parsedValues.get(preference.key) as Value;
    },
    async removeWhere(predicate) {
      const keys = [...storedJson.keys()].filter(predicate);
      if (keys.length === 0) return;
      await storage.multiRemove(keys);
      updateCache(keys.map((key) => [key, null]));
    },
  };
}
