import { startBureauStandIn, type BureauStandIn } from './bureau/stand-in.ts';
import { createMovableClock } from './clock.ts';
import {
  startIdentityProviderStandIn,
  type IdentityProviderStandIn,
} from './identity-provider/stand-in.ts';
import { startInbox, type InboxMessage } from './inbox.ts';
import type { SampleLender } from './lenders/sample-lenders.ts';
import { startLendersStandIn, type LendersStandIn } from './lenders/stand-in.ts';
import type { StandInOptions } from './options.ts';

export interface StandInsOptions extends Pick<StandInOptions, 'apiUrl' | 'stateDirectory'> {
  lenders?: SampleLender[];
  lenderStepDelayMs?: number;
  onInboxMessage?: (message: InboxMessage) => void;
}

export interface StandIns extends StandInOptions {
  bureau: BureauStandIn;
  lenders: LendersStandIn;
  identityProvider: IdentityProviderStandIn;
  stop(): Promise<void>;
}

export async function startStandIns(options: StandInsOptions): Promise<StandIns> {
  const { apiUrl, stateDirectory } = options;
  await using resources = new AsyncDisposableStack();

  const clock = createMovableClock(stateDirectory);
  const inbox = await startInbox(options.onInboxMessage);
  resources.defer(() => inbox.stop());
  const standInOptions: StandInOptions = { apiUrl, clock, inbox, stateDirectory };
  const bureau = await startBureauStandIn(standInOptions);
  resources.defer(() => bureau.stop());
  const lenders = await startLendersStandIn({
    ...standInOptions,
    lenders: options.lenders,
    stepDelayMs: options.lenderStepDelayMs,
  });
  resources.defer(() => lenders.stop());
  const identityProvider = await startIdentityProviderStandIn(apiUrl);
  resources.defer(() => identityProvider.stop());

  const runningResources = resources.move();
  return {
    ...standInOptions,
    bureau,
    lenders,
    identityProvider,
    stop: () => runningResources.disposeAsync(),
  };
}
