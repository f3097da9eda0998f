// What the server needs from outside. Only an entry point picks the implementations.
import type { DestinationStream } from 'pino';
import type { BureauClient } from './ports/bureau-client.ts';
import type { IdentityProvider } from './ports/identity-provider.ts';
import type { LenderGateway } from './ports/lender-gateway.ts';

/** Business time. Tokens, codes, signatures, rate limits and retries use real time instead. */
export interface Clock {
  now(): Date;
}

export interface Sms {
  /** In E.164 form. */
  mobile: string;
  /** The id under which the template is registered with the carriers. */
  templateId: string;
  variables: Record<string, string>;
}

export interface SmsSender {
  send(sms: Sms): Promise<void>;
}

interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** Holds bytes that the caller has already encrypted. */
export interface FileStore {
  /** Must not use `bytes` once it has resolved, because the caller frees them. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Returns null for an unknown key. */
  get(key: string): Promise<Buffer | null>;
  /** Succeeds for an unknown key too. */
  delete(key: string): Promise<void>;
  close(): Promise<void>;
}

/** The file store failed or did not answer, so the same call can succeed later. */
export class FileStoreUnavailableError extends Error {}

export interface Ports {
  clock: Clock;
  smsSender: SmsSender;
  mailer: Mailer;
  fileStore: FileStore;
  bureauClient: BureauClient;
  lenderGateway: LenderGateway;
  identityProvider: IdentityProvider;
  logDestination: DestinationStream;
}
