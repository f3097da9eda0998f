import { join } from 'node:path';
import type { LenderGateway } from '@app/server/ports/lender-gateway.ts';
import { openStateFile } from '../../state-file.ts';
import type { StandInOptions } from '../options.ts';

export interface LendersStandIn {
  gateway: LenderGateway;
  catalogueFile: string;
  stop(): Promise<void>;
}

export interface LendersOptions extends StandInOptions {
  /** The wait before each unprompted status change. Without it, lenders act only when told. */
  stepDelayMs?: number;
}

export function startLendersStandIn({ stateDirectory }: LendersOptions): Promise<LendersStandIn> {
  openStateFile(stateDirectory, 'catalogue', () => ({ lenders: [] }));
  return Promise.resolve({
    gateway: {},
    catalogueFile: join(stateDirectory, 'catalogue.json'),
    stop: () => Promise.resolve(),
  });
}
