import type { DisclosedField } from '../api/consents.ts';
import type { ApplicationStatus } from './status.ts';

/** What an application discloses. The consent screen and the disclosure log both read this list. */
export const APPLICATION_FIELDS = [
  'name',
  'mobile',
  'birth-date',
  'pan',
  'pincode',
  'employment',
  'income',
  'documents',
] as const satisfies DisclosedField[];

/** A withdrawal ends the consent. A rejected or disbursed application keeps its thread. */
export function isThreadOpen(status: ApplicationStatus, hasSharingConsent: boolean): boolean {
  return hasSharingConsent && status !== 'expired';
}
