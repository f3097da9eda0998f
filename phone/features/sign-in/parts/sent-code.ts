import type { CodeRequest } from '@app/core/api/sign-in.ts';

export interface SentCode extends CodeRequest {
  /** A mobile number or an e-mail address. */
  recipient: string;
  /** By the device's clock, in epoch milliseconds. */
  resendAt: number;
}

export function createSentCode(recipient: string, request: CodeRequest): SentCode {
  return { ...request, recipient, resendAt: Date.now() + request.resendAfterSeconds * 1000 };
}

/** True while the server would refuse `recipient` a new code, so that `sentCode` is the one to enter. */
export function isResendBlocked(sentCode: SentCode | undefined, recipient: string): boolean {
  return sentCode?.recipient === recipient && Date.now() < sentCode.resendAt;
}
