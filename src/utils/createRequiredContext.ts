import { createContext, useContext } from 'react';

/** Creates a provider and a hook that throws outside that provider. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | undefined>(undefined);

  function useValue(): Value {
    const value = useContext(Context);
    if (value === undefined) throw new Error(`Context ${name} was read outside its provider.`);
    return value;
  }

  return [Context.Provider, useValue] as const;
}
