import type {
  BureauClient,
  BureauCustomer,
  BureauDelivery,
  BureauOutcome,
  BureauSession,
} from '../../ports/bureau-client.ts';
import { buildAnswer, isAuthenticated, readChallenge, toNationalNumber } from './challenge.ts';
import { hasFailureCode, NO_ORDER_CODES, readSuccess, type Operation } from './envelope.ts';
import { readCibilReport } from './read-report.ts';
import type { CibilSettings } from './settings.ts';
import { createTransport } from './transport.ts';

const GENDER_NAMES = { female: 'Female', male: 'Male', transgender: 'Transgender' };

/** What CIBIL's printed reports show where a lender's name is withheld. */
const UNDISCLOSED_LENDER = 'NOT DISCLOSED';

type PostOperation = (operation: Operation, fields: object) => Promise<unknown>;

function buildCustomerInfo(customer: BureauCustomer): object {
  const nameWords = customer.fullName.split(' ');
  return {
    // A one-word name is sent as both parts.
    Name: {
      Forename: nameWords.slice(0, -1).join(' ') || customer.fullName,
      Surname: nameWords.at(-1),
    },
    IdentificationNumber: { IdentifierName: 'TaxId', Id: customer.pan },
    Address: {
      StreetAddress: customer.street,
      City: customer.city,
      PostalCode: customer.pincode,
      Region: customer.stateCode,
      AddressType: 1,
    },
    DateOfBirth: customer.birthDate,
    PhoneNumber: { Number: toNationalNumber(customer.mobile) },
    Email: customer.email,
    Gender: GENDER_NAMES[customer.gender],
  };
}

function toDelivery(reply: unknown): BureauDelivery {
  const { identity, pans, createdOn, ...report } = readCibilReport(reply);
  const nameLender = <Item extends { lender: string | null }>(
    item: Item,
  ): Item & { lender: string } => ({
    ...item,
    lender: item.lender ?? UNDISCLOSED_LENDER,
  });
  const accounts = report.accounts.map(nameLender);
  const enquiries = report.enquiries.map(nameLender);
  return { kind: 'report', report: { ...report, accounts, enquiries }, identity, pans, createdOn };
}

function createSession(settings: CibilSettings, post: PostOperation): BureauSession {
  async function callOperation(
    operation: Operation,
    fields: object,
  ): Promise<Record<string, unknown>> {
    return readSuccess(operation, await post(operation, fields));
  }

  async function fetchReport(): Promise<BureauDelivery> {
    return toDelivery(await post('GetCustomerAssets', { LegalCopyStatus: 'Accept' }));
  }

  async function fetchOutcome(): Promise<BureauOutcome> {
    try {
      return await fetchReport();
    } catch (error) {
      if (!hasFailureCode(error, ['AUTHENTICATION_REQUIRED'])) throw error;
      return { kind: 'authentication-required' };
    }
  }

  async function fulfilOffer(customer: BureauCustomer, productId: string): Promise<BureauOutcome> {
    const { Status } = await callOperation('FulfillOffer', {
      ProductConfigurationId: productId,
      CustomerInfo: buildCustomerInfo(customer),
      LegalCopyStatus: 'Accept',
      UserConsentForDataSharing: true,
    });
    return isAuthenticated(Status) ? fetchOutcome() : { kind: 'authentication-required' };
  }

  return {
    async orderReport(customer, product) {
      const isRefresh = product === 'refresh';
      try {
        const productId = isRefresh ? settings.CIBIL_REFRESH_PRODUCT_ID : settings.CIBIL_PRODUCT_ID;
        return await fulfilOffer(customer, productId);
      } catch (error) {
        if (hasFailureCode(error, ['AUTHENTICATION_REQUIRED']))
          return { kind: 'authentication-required' };
        const hasEnrolmentLapsed = isRefresh && hasFailureCode(error, ['CUSTOMER_NOT_FOUND']);
        if (hasEnrolmentLapsed) return fulfilOffer(customer, settings.CIBIL_PRODUCT_ID);
        throw error;
      }
    },
    async findOrder() {
      try {
        return await fetchOutcome();
      } catch (error) {
        if (hasFailureCode(error, NO_ORDER_CODES)) return null;
        throw error;
      }
    },
    async requestChallenge() {
      const success = await callOperation('GetAuthenticationQuestions', { LocaleType: 'enIN' });
      if (isAuthenticated(success.IVStatus)) return fetchReport();
      return { kind: 'challenge', challenge: readChallenge(success) };
    },
    async respondToChallenge(challenge, response) {
      const { IVStatus } = await callOperation('VerifyAuthenticationAnswers', {
        ChallengeConfigGUID: challenge.id,
        IVAnswer: challenge.questions.map((question) => buildAnswer(question, response)),
      });
      return isAuthenticated(IVStatus) ? fetchOutcome() : { kind: 'authentication-required' };
    },
  };
}

/** A client of CIBIL's direct-to-consumer API. */
export function createCibilClient(settings: CibilSettings): BureauClient {
  const transport = createTransport(settings);
  return {
    openSession(clientKey) {
      const signal = AbortSignal.timeout(settings.CIBIL_TIMEOUT_MS);
      return createSession(settings, (operation, fields) =>
        transport.post({ operation, clientKey, fields, signal }),
      );
    },
    close: () => transport.close(),
  };
}
