import { useQuery } from '@tanstack/react-query';

/**
 * Loads a module that no first screen needs, and returns undefined until it has loaded. Unlike `React.lazy`,
 * it does not throw when a browser is offline, and it retries when the connection returns.
 */
export function useLazyModule<Module>(name: string, importModule: () => Promise<Module>): Module | undefined {
  const { data } = useQuery({
    queryKey: ['fixed', 'module', name],
    queryFn: importModule,
    staleTime: Infinity,
    structuralSharing: false,
  });
  return data;
}
