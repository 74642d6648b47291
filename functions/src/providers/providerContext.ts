import type { FunctionDependencies } from '../core/context';

/** What an adapter needs for its settings, its requests and the shared cache. */
export type ProviderContext = Pick<
  FunctionDependencies,
  'firestore' | 'getEnvironment' | 'getNowMs'
>;
