import { createContext, use } from 'react';

/** Returns a context and a hook that throws when no provider is above its caller. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | undefined>(undefined);

  function useRequiredContext(): Value {
    const value = use(Context);
    if (value === undefined) throw new Error(`${name} has no provider above this component`);
    return value;
  }

  return [Context, useRequiredContext] as const;
}
