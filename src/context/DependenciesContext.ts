import { createContext, useContext } from 'react';
import type { OperationContext } from '../operations/operationContext';
import type { PlatformServices } from '../services/platformServices';

export const DependenciesContext = createContext<OperationContext | null>(null);

/** Returns the open database and the platform services. */
export function useDependencies(): OperationContext {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) {
    throw new Error('useDependencies requires a DependenciesContext provider');
  }
  return dependencies;
}

export function useServices(): PlatformServices {
  return useDependencies().services;
}
