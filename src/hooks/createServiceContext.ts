import {createContext, useContext, type Provider} from 'react';

/** Returns a provider, and a hook that throws outside of that provider. */
export function createServiceContext<Service>(
  name: string,
): [Provider<Service | null>, () => Service] {
  const Context = createContext<Service | null>(null);

  function useService(): Service {
    const service = useContext(Context);
    if (service === null) {
      throw new Error(`The ${name} context has no provider`);
    }
    return service;
  }

  return [Context.Provider, useService];
}
