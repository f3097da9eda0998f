import type { ApiClient } from './client.ts';
import { useServices } from './services.ts';

export function useApi(): ApiClient {
  return useServices().api;
}
