import { PROTOCOL_CHECK_TIER_CODE } from '@app/core/api/lender-protocol.ts';
import { openStateFile } from '../../state-file.ts';
import { findFreePort, serveOnLoopback } from '../loopback.ts';
import type { StandInOptions } from '../options.ts';
import { advanceApplication, createDecisions, type Decisions } from './decisions.ts';
import { createEndpoint, type RequestLog } from './endpoint.ts';
import type { SampleLender } from './sample-lenders.ts';
import { buildSampleTerms } from './sample-terms.ts';
import {
  createLenderState,
  NORMAL_BEHAVIOUR,
  type LenderBehaviour,
  type ReceivedApplication,
} from './state.ts';
import { buildWebhookUrl, createWebhookSender, type WebhookSender } from './webhook-sender.ts';

const EXCESSIVE_APR = 40;

export interface LenderOptions extends Omit<StandInOptions, 'inbox'> {
  /** The wait before each unprompted status change. Without it, lenders act only when told. */
  stepDelayMs?: number;
}

export interface LenderStandIn extends Decisions, RequestLog, Pick<WebhookSender, 'sendEvent'> {
  id: string;
  name: string;
  endpointUrl: string;
  webhookUrl: string;
  behaviour: Readonly<LenderBehaviour>;
  setBehaviour(changes: Partial<LenderBehaviour>): void;
  getSecret(): string;
  setSecret(secret: string): void;
  listApplications(): ReceivedApplication[];
  findApplication(applicationId: string): ReceivedApplication | undefined;
  /** Retries unacknowledged webhooks and takes the unprompted steps that are due. */
  runDueWork(): Promise<void>;
  stop(): Promise<void>;
}

export async function startLender(
  lender: SampleLender,
  { apiUrl, clock, stateDirectory, stepDelayMs }: LenderOptions,
): Promise<LenderStandIn> {
  const freePort = await findFreePort();
  const file = openStateFile(stateDirectory, `lender-${lender.id}`, () =>
    createLenderState(freePort),
  );
  const { state } = file;
  const behaviour = { ...NORMAL_BEHAVIOUR };
  const log: RequestLog = { rawRequests: [], requests: [] };
  const webhookUrl = buildWebhookUrl(apiUrl, lender.id);
  const sender = createWebhookSender(webhookUrl, file, behaviour);
  const decisions = createDecisions({ lender, state, clock, sender });
  const endpoint = createEndpoint({
    file,
    behaviour,
    log,
    quoteTerms(request) {
      const isProtocolCheck = request.tierCode === PROTOCOL_CHECK_TIER_CODE;
      const tierCode = isProtocolCheck ? (lender.tiers[0]?.code ?? '') : request.tierCode;
      const terms = buildSampleTerms(lender, { ...request, tierCode }, clock.getToday());
      if (!terms) return null;
      return {
        ...terms,
        quotedApr: behaviour.isQuotingExcessiveApr ? EXCESSIVE_APR : terms.quotedApr,
        agreementHtml: behaviour.agreementHtml ?? terms.agreementHtml,
      };
    },
  });
  const listener = await serveOnLoopback(endpoint.fetch, state.port);

  return {
    ...decisions,
    ...log,
    id: lender.id,
    name: lender.name,
    endpointUrl: listener.url,
    webhookUrl,
    behaviour,
    setBehaviour: (changes) => void Object.assign(behaviour, changes),
    getSecret: () => state.secret,
    setSecret(secret) {
      state.secret = secret;
      file.save();
    },
    listApplications: () => Object.values(state.applications),
    findApplication: (applicationId) => state.applications[applicationId],
    sendEvent: (event, webhookId) => sender.sendEvent(event, webhookId),
    async runDueWork() {
      await sender.retryUnacknowledgedEvents();
      if (stepDelayMs === undefined || behaviour.isHolding) return;
      for (const application of Object.values(state.applications)) {
        if (application.isReplyDue) await decisions.sendReply(application.applicationId);
        const isStepDue = Date.now() - application.changedAtMs >= stepDelayMs;
        if (isStepDue) await advanceApplication(decisions, application);
      }
    },
    stop: () => listener.stop(),
  };
}
