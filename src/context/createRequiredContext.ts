import { createContext, useContext, type Context } from 'react';

/** Creates a context and the hook that reads it; the hook throws outside a provider. */
export function createRequiredContext<Value>(
  contextName: string,
): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useRequiredValue(): Value {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`${contextName} has no provider above this component`);
    }
    return value;
  }

  return [context, useRequiredValue];
}
