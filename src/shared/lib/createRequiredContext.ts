import {createContext, useContext} from 'react';

/** Returns a provider and a hook that throws outside that provider. */
export function createRequiredContext<Value>(name: string) {
  const context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === null) throw new Error(`use${name} was called outside ${name}Provider`);
    return value;
  }

  return [context.Provider, useRequiredContext] as const;
}
