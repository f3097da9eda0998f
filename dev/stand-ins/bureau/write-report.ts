// Writes a credit file in CIBIL's TrueLink form, with the spellings that its replies use.
import type { Day } from '@app/core/calendar.ts';
import type { BureauAccount, BureauEnquiry, ReportIdentity } from '@app/core/credit/report.ts';
import type { CreditFile } from './credit-file.ts';

/** Precedes the last four characters in every account number. */
export const ACCOUNT_NUMBER_PREFIX = 'SAMPLE5500';

const OWNERSHIP_CODES = { individual: '1', 'authorised-user': '2', guarantor: '3', joint: '4' };
const FACILITY_CODES = {
  active: '',
  closed: '',
  restructured: '00',
  'written-off': '02',
  settled: '03',
};
const SUIT_CODES = { 'suit-filed': '01', 'wilful-default': '02', 'suit-and-wilful-default': '03' };

export interface IssuedReport extends CreditFile {
  identity: ReportIdentity;
  pan: string;
  controlNumber: string;
  createdOn: Day;
}

export function writeList<Item>(items: Item[]): Item[] | Item | undefined {
  return items.length > 1 ? items : items[0];
}

const writeNumber = (value: number | null): string => String(value ?? -1);
const writeDay = (day: Day | null): string | undefined => (day ? `${day}+05:30` : undefined);

function writeSymbol(symbol: string | null, abbreviation = ''): object {
  return { symbol: symbol ?? '', description: '', rank: '100000', abbreviation };
}

function writeAccount(account: BureauAccount, createdOn: Day): object {
  const { history, status, suit } = account;
  // Only a closing date marks an account as closed.
  const closedOn =
    account.closedOn ?? (status === 'closed' ? (account.reportedOn ?? createdOn) : null);
  return {
    accountTypeSymbol: account.typeCode ?? '',
    Tradeline: {
      creditorName: account.lender,
      accountNumber: account.last4 === null ? '' : ACCOUNT_NUMBER_PREFIX + account.last4,
      AccountDesignator: writeSymbol(account.ownership && OWNERSHIP_CODES[account.ownership]),
      AccountCondition: writeList([
        writeSymbol(account.facilityCode ?? FACILITY_CODES[status], 'creditFacilityStatus'),
        ...(suit ? [writeSymbol(SUIT_CODES[suit], 'suitFiledStatus')] : []),
      ]),
      dateOpened: writeDay(account.openedOn),
      dateReported: writeDay(account.reportedOn),
      dateClosed: writeDay(closedOn),
      highBalance: writeNumber(account.highCredit),
      currentBalance: writeNumber(account.balance),
      writtenOffAmtTotal: writeNumber(account.writtenOffAmount),
      writtenOffPrincipal: writeNumber(null),
      settlementAmount: writeNumber(account.settlementAmount),
      GrantedTrade: {
        amountPastDue: writeNumber(account.overdueAmount),
        CreditLimit: writeNumber(account.creditLimit),
        EMIAmount: writeNumber(account.isEmiEstimated ? null : account.monthlyEmi),
        interestRate: (account.ratePa ?? -1).toFixed(2),
        termMonths: writeNumber(account.tenureMonths),
        actualPaymentAmount: writeNumber(account.lastPaymentAmount),
        dateLastPayment: writeDay(account.lastPaymentOn),
        PaymentFrequency: writeSymbol('03'),
        PayStatusHistory: {
          MonthlyPayStatus: writeList(
            history.map((entry) => ({
              date: writeDay(`${entry.month}-01`),
              status: String(entry.status),
            })),
          ),
        },
      },
    },
  };
}

function writeEnquiry(enquiry: BureauEnquiry): object {
  return {
    Inquiry: {
      subscriberName: enquiry.lender,
      inquiryDate: writeDay(enquiry.date),
      inquiryType: enquiry.purposeCode ?? '',
      amount: writeNumber(enquiry.amount),
      enqControlNum: enquiry.controlNumber ?? '',
    },
  };
}

function writeBorrower({ identity, pan, score, noScoreReason }: IssuedReport): object {
  return {
    BorrowerName: { Name: { Forename: identity.name ?? '' } },
    Birth: { date: writeDay(identity.birthDate) },
    IdentifierPartition: { Identifier: { ID: { IdentifierName: 'TaxId', Id: pan } } },
    CreditScore: {
      riskScore: writeNumber(score ?? (noScoreReason === 'short-history' ? 3 : null)),
    },
    BorrowerAddress: writeList(
      identity.addresses.map((StreetAddress) => ({ CreditAddress: { StreetAddress } })),
    ),
    BorrowerTelephone: writeList(
      identity.phones.map((phone) => ({ PhoneNumber: { Number: phone } })),
    ),
    EmailAddress: writeList(identity.emails.map((Email) => ({ Email }))),
  };
}

/** Returns the content of `GetCustomerAssetsSuccess`. */
export function writeAssets(report: IssuedReport): object {
  return {
    Asset: {
      AssetId: report.controlNumber,
      Type: 'SingleCreditReport',
      CreationDate: `${report.createdOn}T10:00:00.000+05:30`,
      TrueLinkCreditReport: {
        ReferenceKey: report.controlNumber,
        Borrower: writeBorrower(report),
        TradeLinePartition: writeList(
          report.accounts.map((account) => writeAccount(account, report.createdOn)),
        ),
        InquiryPartition: writeList(report.enquiries.map(writeEnquiry)),
      },
    },
  };
}
