import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { complaintsApi } from '@app/core/api/complaints.ts';
import { privacyApi } from '@app/core/api/privacy.ts';
import type { ProfileInput } from '@app/core/api/profile.ts';
import { signInApi } from '@app/core/api/sign-in.ts';
import { staffBorrowersApi } from '@app/core/api/staff-borrowers.ts';
import { staffRecordsApi } from '@app/core/api/staff-records.ts';
import type { ApiClient } from './api-client.ts';
import { exerciseCreditFeatures, type CreditRecordIds } from './full-journey/credit.ts';
import { exerciseLoanFeatures, type LoanRecordIds } from './full-journey/loans.ts';
import type { JourneyEnvironment, JourneyState } from './full-journey/state.ts';
import { createSamplePdf } from './sample-files.ts';
import { setConsent } from './steps/privacy.ts';
import {
  changeMobile,
  generateMobile,
  registerBorrower,
  signIn,
  verifyEmail,
  type Borrower,
} from './steps/sign-in.ts';

interface JourneyOptions {
  profile?: Partial<ProfileInput> & { mobile?: string };
  freeText?: string;
  /** Appears as plain bytes in every uploaded file. */
  documentText?: string;
}

export interface FullJourney {
  borrower: Borrower;
  /** Named after the path parameters and body fields that take them. */
  recordIds: CreditRecordIds & LoanRecordIds & Record<'complaintId' | 'deviceId', string>;
}

/** Registers, verifies an e-mail address and moves to a new number. */
async function setUpAccount(
  environment: JourneyEnvironment,
  profile: JourneyOptions['profile'],
): Promise<Borrower> {
  const borrower = await registerBorrower(environment, profile);
  await verifyEmail(environment, borrower, `${randomUUID().slice(0, 8)}@borrower.example`);
  const mobile = generateMobile();
  const account = await changeMobile(environment, borrower, mobile);
  return { ...borrower, mobile, account };
}

async function signInSecondDevice({ environment, borrower }: JourneyState): Promise<string> {
  await signIn(environment, borrower.mobile);
  const { devices } = await borrower.call(signInApi.listDevices);
  const device = devices.find(({ isCurrent }) => !isCurrent);
  assert(device, 'Expected a second device after a second sign-in');
  return device.id;
}

async function fileAnsweredComplaint({ borrower, staff, freeText }: JourneyState): Promise<string> {
  const { id } = await borrower.call(complaintsApi.fileComplaint, {
    body: { lenderId: 'marigold', description: freeText },
  });
  const params = { recordId: id };
  await staff.call(staffBorrowersApi.openBorrower, { params: { borrowerId: borrower.userId } });
  await staff.call(staffRecordsApi.openComplaint, { params });
  await staff.call(staffRecordsApi.replyToComplaint, {
    params,
    body: { expectedVersion: 1, reply: freeText },
  });
  return id;
}

/**
 * Takes a new borrower through every feature, with `staff` and the lenders acting on the records.
 * It moves the clock back a month and restores it, so journeys must not run concurrently.
 */
export async function runFullJourney(
  environment: JourneyEnvironment,
  staff: ApiClient,
  {
    profile,
    freeText = 'Please look into this.',
    documentText = 'Sample document',
  }: JourneyOptions = {},
): Promise<FullJourney> {
  const borrower = await setUpAccount(environment, profile);
  const documentBytes = await createSamplePdf(documentText);
  const state = { environment, borrower, staff, freeText, documentBytes };
  const recordIds = {
    deviceId: await signInSecondDevice(state),
    ...(await exerciseCreditFeatures(state)),
    ...(await exerciseLoanFeatures(state)),
    complaintId: await fileAnsweredComplaint(state),
  };
  await setConsent(borrower, 'bureau', false);
  await setConsent(borrower, 'bureau', true);
  await borrower.call(privacyApi.exportData, { body: { language: 'en' } });
  await environment.drainJobs();
  return { borrower, recordIds };
}
