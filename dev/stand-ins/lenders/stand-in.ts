import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createLenderGateway } from '@app/server/adapters/lender-gateway.ts';
import type { LenderGateway } from '@app/server/ports/lender-gateway.ts';
import { startLender, type LenderOptions, type LenderStandIn } from './lender.ts';
import { SAMPLE_LENDERS, type SampleLender } from './sample-lenders.ts';
import { NORMAL_BEHAVIOUR } from './state.ts';

const POLL_INTERVAL_MS = 500;

export interface LendersStandIn {
  /** The real gateway. */
  gateway: LenderGateway;
  catalogueFile: string;
  all: LenderStandIn[];
  getLender(lenderId: string): LenderStandIn;
  /** Returns the lender that has received the application. */
  getRecipient(applicationId: string): LenderStandIn;
  resetBehaviour(): void;
  stop(): Promise<void>;
}

export interface LendersOptions extends LenderOptions {
  /** The default is SAMPLE_LENDERS. */
  lenders?: SampleLender[];
}

/** Never overlaps two runs of `work`. Returns a function that stops after the current run. */
function startPolling(work: () => Promise<unknown>): () => Promise<void> {
  let currentRun: Promise<unknown> | undefined;
  const timer = setInterval(() => {
    currentRun ??= work().finally(() => (currentRun = undefined));
  }, POLL_INTERVAL_MS);
  return async () => {
    clearInterval(timer);
    await currentRun;
  };
}

export async function startLendersStandIn(options: LendersOptions): Promise<LendersStandIn> {
  await using resources = new AsyncDisposableStack();
  const all: LenderStandIn[] = [];
  const catalogueEntries = [];
  for (const sampleLender of options.lenders ?? SAMPLE_LENDERS) {
    const lender = await startLender(sampleLender, options);
    resources.defer(() => lender.stop());
    resources.defer(startPolling(() => lender.runDueWork()));
    all.push(lender);
    catalogueEntries.push({
      ...sampleLender,
      endpoint: lender.endpointUrl,
      secret: lender.getSecret(),
    });
  }
  const catalogueFile = join(options.stateDirectory, 'catalogue.json');
  await writeFile(catalogueFile, JSON.stringify({ lenders: catalogueEntries }), { mode: 0o600 });

  const runningResources = resources.move();
  return {
    gateway: createLenderGateway(),
    catalogueFile,
    all,
    getLender(lenderId) {
      const lender = all.find(({ id }) => id === lenderId);
      if (!lender) throw new Error(`No stand-in lender has the id ${lenderId}`);
      return lender;
    },
    getRecipient(applicationId) {
      const lender = all.find((candidate) => candidate.findApplication(applicationId));
      if (!lender) throw new Error(`No stand-in lender has received application ${applicationId}`);
      return lender;
    },
    resetBehaviour() {
      for (const lender of all) lender.setBehaviour(NORMAL_BEHAVIOUR);
    },
    stop: () => runningResources.disposeAsync(),
  };
}
