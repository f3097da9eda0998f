import type { BureauClient } from '@app/server/ports/bureau-client.ts';
import type { StandInOptions } from '../options.ts';

export interface BureauStandIn {
  client: BureauClient;
  stop(): Promise<void>;
}

export function startBureauStandIn(_options: StandInOptions): Promise<BureauStandIn> {
  return Promise.resolve({ client: {}, stop: () => Promise.resolve() });
}
