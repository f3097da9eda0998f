import { randomInt } from 'node:crypto';
import type { ReportIdentity } from '@app/core/credit/report.ts';
import { z } from 'zod';
import type { StandInOptions } from '../options.ts';
import type { BureauBehaviour, FailureCode } from './behaviour.ts';
import {
  applyAnswers,
  createChallenge,
  generateCode,
  isExhausted,
  writeChallenge,
} from './challenges.ts';
import { ensurePanRecord, issueReport, type BureauState, type Enrolment } from './state.ts';
import { writeAssets } from './write-report.ts';

/** What CIBIL would issue to the operator, under the names of the adapter's settings. */
export const CREDENTIALS = {
  CIBIL_API_KEY: 'sample-api-key',
  CIBIL_MEMBER_REF_ID: 'sample-member',
  CIBIL_SITE_NAME: 'sample-site',
  CIBIL_ACCOUNT_NAME: 'sample-account',
  CIBIL_ACCOUNT_CODE: 'sample-account-code',
  CIBIL_PRODUCT_ID: 'sample-first-report',
  CIBIL_REFRESH_PRODUCT_ID: 'sample-refresh',
};

const requiredText = z.string().min(1);

const requestSchema = z.object({
  SiteName: z.literal(CREDENTIALS.CIBIL_SITE_NAME),
  AccountName: z.literal(CREDENTIALS.CIBIL_ACCOUNT_NAME),
  AccountCode: z.literal(CREDENTIALS.CIBIL_ACCOUNT_CODE),
  ClientKey: requiredText,
  PartnerCustomerId: requiredText,
  RequestKey: requiredText,
});

const assetsRequestSchema = requestSchema.extend({ LegalCopyStatus: z.literal('Accept') });

const customerInfoSchema = z.object({
  Name: z.object({ Forename: requiredText, Surname: requiredText }),
  IdentificationNumber: z.object({ IdentifierName: z.literal('TaxId'), Id: requiredText }),
  Address: z.object({
    StreetAddress: requiredText,
    City: requiredText,
    PostalCode: z.string().length(6),
    Region: z.string().length(2),
    AddressType: z.literal(1),
  }),
  DateOfBirth: z.iso.date(),
  PhoneNumber: z.object({ Number: z.string().length(10) }),
  Email: z.email(),
  Gender: z.enum(['Female', 'Male', 'Transgender']),
});

const orderRequestSchema = assetsRequestSchema.extend({
  ProductConfigurationId: z.enum([
    CREDENTIALS.CIBIL_PRODUCT_ID,
    CREDENTIALS.CIBIL_REFRESH_PRODUCT_ID,
  ]),
  CustomerInfo: customerInfoSchema,
  UserConsentForDataSharing: z.literal(true),
});

const answersRequestSchema = requestSchema.extend({
  ChallengeConfigGUID: requiredText,
  IVAnswer: z.array(
    z.object({
      questionKey: requiredText,
      answerKey: requiredText,
      UserInputAnswer: z.string().optional(),
      skipQuestion: z.boolean().optional(),
      resendOTP: z.boolean().optional(),
    }),
  ),
});

export interface Bureau extends Pick<StandInOptions, 'clock' | 'inbox'> {
  state: BureauState;
  behaviour: BureauBehaviour;
  requestCount: number;
}

/** Becomes a reply with `code` as its FailureEnum. */
export class OperationFailure extends Error {
  readonly code: FailureCode;

  constructor(code: FailureCode) {
    super(`Bureau stand-in refused the request with ${code}`);
    this.code = code;
  }
}

function requireEnrolment({ state }: Bureau, clientKey: string): Enrolment {
  const enrolment = state.enrolmentsByClientKey[clientKey];
  if (!enrolment) throw new OperationFailure('CUSTOMER_NOT_FOUND');
  return enrolment;
}

function assertAttemptsRemain({ challenge }: Enrolment): void {
  if (challenge && isExhausted(challenge)) throw new OperationFailure('EXCEED_ATTEMPTS_ALLOWED');
}

function toIdentity(customer: z.infer<typeof customerInfoSchema>): ReportIdentity {
  const { Forename, Surname } = customer.Name;
  const { StreetAddress, City, PostalCode } = customer.Address;
  return {
    name: (Forename === Surname ? Forename : `${Forename} ${Surname}`).toUpperCase(),
    birthDate: customer.DateOfBirth,
    addresses: [`${StreetAddress}, ${City}, ${PostalCode}`.toUpperCase()],
    phones: [customer.PhoneNumber.Number],
    emails: [customer.Email],
  };
}

function fulfilOffer(bureau: Bureau, body: unknown): object {
  const { state, behaviour, clock } = bureau;
  const { ClientKey, CustomerInfo, ProductConfigurationId } = orderRequestSchema.parse(body);
  if (behaviour.failureCode) throw new OperationFailure(behaviour.failureCode);
  const isRefresh = ProductConfigurationId === CREDENTIALS.CIBIL_REFRESH_PRODUCT_ID;
  const previous = isRefresh ? requireEnrolment(bureau, ClientKey) : null;
  const isAuthenticated = previous?.challenge === null && !behaviour.challengesOnRefresh;
  const challengeKind = isAuthenticated ? null : behaviour.challengeKind;
  const pan = CustomerInfo.IdentificationNumber.Id;
  const mobile = `+91${CustomerInfo.PhoneNumber.Number}`;

  ensurePanRecord(state, pan, clock.getToday()).orderCount += 1;
  state.enrolmentsByClientKey[ClientKey] = {
    pan,
    mobile,
    identity: previous?.identity ?? toIdentity(CustomerInfo),
    orderedOn: clock.getToday(),
    controlNumber: String(randomInt(1_000_000_000, 10_000_000_000)),
    challenge: challengeKind && createChallenge(challengeKind, mobile),
  };
  return { Status: challengeKind ? 'InProgress' : 'Success' };
}

async function getAuthenticationQuestions(bureau: Bureau, body: unknown): Promise<object> {
  const enrolment = requireEnrolment(bureau, requestSchema.parse(body).ClientKey);
  assertAttemptsRemain(enrolment);
  const { challenge } = enrolment;
  if (!challenge) return { IVStatus: 'Success' };
  if (challenge.kind === 'code' && challenge.code === null) {
    const code = generateCode();
    await bureau.inbox.smsSender
      .send({
        mobile: challenge.mobile,
        templateId: 'sample-bureau-code',
        variables: { code },
      })
      .catch(() => {
        throw new OperationFailure('FAILURE');
      });
    challenge.code = code;
  }
  return writeChallenge(challenge);
}

function verifyAuthenticationAnswers(bureau: Bureau, body: unknown): object {
  const { ClientKey, ChallengeConfigGUID, IVAnswer } = answersRequestSchema.parse(body);
  const enrolment = requireEnrolment(bureau, ClientKey);
  if (enrolment.challenge?.id !== ChallengeConfigGUID) throw new OperationFailure('FAILURE');
  assertAttemptsRemain(enrolment);
  enrolment.challenge = applyAnswers(enrolment.challenge, IVAnswer);
  assertAttemptsRemain(enrolment);
  return { IVStatus: enrolment.challenge ? 'InProgress' : 'Success' };
}

function getCustomerAssets(bureau: Bureau, body: unknown): object {
  const enrolment = requireEnrolment(bureau, assetsRequestSchema.parse(body).ClientKey);
  if (enrolment.challenge) throw new OperationFailure('AUTHENTICATION_REQUIRED');
  const record = ensurePanRecord(bureau.state, enrolment.pan, enrolment.orderedOn);
  return writeAssets(issueReport(record, enrolment, bureau.behaviour.generatedAccountCount));
}

export interface Operation {
  name: string;
  path: string;
  /** Returns the content of `<name>Success`. */
  handle(bureau: Bureau, body: unknown): object | Promise<object>;
}

export const OPERATIONS: Operation[] = [
  { name: 'FulfillOffer', path: 'fulfilloffer', handle: fulfilOffer },
  {
    name: 'GetAuthenticationQuestions',
    path: 'GetAuthenticationQuestions',
    handle: getAuthenticationQuestions,
  },
  {
    name: 'VerifyAuthenticationAnswers',
    path: 'VerifyAuthenticationAnswers',
    handle: verifyAuthenticationAnswers,
  },
  { name: 'GetCustomerAssets', path: 'GetCustomerAssets', handle: getCustomerAssets },
];
