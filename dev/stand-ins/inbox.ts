import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Sms, SmsSender } from '@app/server/ports.ts';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST, serveOnLoopback } from './loopback.ts';

export interface InboxMessage {
  channel: 'sms' | 'mail';
  recipient: string;
  /** The template id, for an SMS. */
  subject: string;
  text: string;
  receivedAt: Date;
}

export interface Inbox {
  /** Oldest first. */
  messages: InboxMessage[];
  smsMode: 'normal' | 'down' | 'hanging';
  /** `repeating` keeps each message and reports a failure, so that the sender repeats it. */
  mailMode: 'normal' | 'down' | 'hanging' | 'repeating';
  /** Counts refused deliveries too, as does `smsAttemptCount`. */
  mailAttemptCount: number;
  smsAttemptCount: number;
  smsSender: SmsSender;
  /** Takes an Sms as JSON, from a server in another process. */
  smsGatewayUrl: string;
  smtpUrl: string;
  getLatestCode(recipient: string): string;
  stop(): Promise<void>;
}

/** Receives SMS, and mail over real SMTP. */
export async function startInbox(onMessage?: (message: InboxMessage) => void): Promise<Inbox> {
  function addMessage(content: Omit<InboxMessage, 'receivedAt'>): void {
    const message = { ...content, receivedAt: new Date() };
    inbox.messages.push(message);
    onMessage?.(message);
  }

  async function receiveMail(stream: Readable, recipient: string): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    if (inbox.mailMode === 'down') throw new Error('Mail stand-in is down');
    addMessage({ channel: 'mail', recipient, subject, text });
    if (inbox.mailMode === 'repeating') throw new Error('Mail stand-in lost its acknowledgement');
  }

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, callback) {
      inbox.mailAttemptCount += 1;
      if (inbox.mailMode === 'hanging') return;
      receiveMail(stream, envelope.rcptTo[0]?.address ?? '').then(() => callback(), callback);
    },
  });
  // A sender that is killed resets its connection, which smtp-server reports as an error event.
  smtpServer.on('error', () => undefined);
  const socketServer = smtpServer.listen(0, LOOPBACK_HOST);
  await once(socketServer, 'listening');

  const smsGateway = await serveOnLoopback(async (request) => {
    await inbox.smsSender.send((await request.json()) as Sms);
    return new Response();
  });

  const inbox: Inbox = {
    messages: [],
    smsMode: 'normal',
    mailMode: 'normal',
    mailAttemptCount: 0,
    smsAttemptCount: 0,
    smtpUrl: `smtp://${LOOPBACK_HOST}:${(socketServer.address() as AddressInfo).port}`,
    smsGatewayUrl: smsGateway.url,
    smsSender: {
      send({ mobile, templateId, variables }) {
        inbox.smsAttemptCount += 1;
        if (inbox.smsMode === 'hanging') return new Promise(() => undefined);
        if (inbox.smsMode === 'down') return Promise.reject(new Error('SMS stand-in is down'));
        addMessage({
          channel: 'sms',
          recipient: mobile,
          subject: templateId,
          text: Object.values(variables).join(' '),
        });
        return Promise.resolve();
      },
    },
    getLatestCode(recipient) {
      const message = inbox.messages.findLast((candidate) => candidate.recipient === recipient);
      const code = message?.text.match(/\b\d{6}\b/)?.[0];
      if (code === undefined) throw new Error(`Inbox has no code for recipient ${recipient}`);
      return code;
    },
    async stop() {
      await smsGateway.stop();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
  return inbox;
}
