import type { Context } from '../../context.ts';

export function loadCatalogue(_context: Context): Promise<void> {
  return Promise.resolve();
}
