import type { Day } from '@app/core/calendar.ts';
import type { BureauEnquiry, BureauReport, ReportIdentity } from '@app/core/credit/report.ts';
import { MAX_SCORE, MIN_SCORE } from '@app/core/credit/score-bands.ts';
import { z } from 'zod';
import { readSuccess } from './envelope.ts';
import { readAccount, tradelineSchema, type CibilAccount } from './read-account.ts';
import {
  allowAbsent,
  codeValue,
  createListSchema,
  dayValue,
  identifierValue,
  numberValue,
  parseReply,
  symbolValue,
  textValue,
} from './values.ts';

/** Scores of 1 to 5 rank borrowers with under six months of history. */
const MAX_SHORT_HISTORY_INDEX = 5;

/** Of each kind: addresses, phones, e-mails, PANs. Comparing two lists takes quadratic time. */
const MAX_IDENTITY_ENTRIES = 50;

/** Gives 0 for each spelling of "no history". */
const riskScoreSchema = codeValue
  .transform((code) => (code === null || code === 'NH' ? '0' : code))
  .pipe(z.string().regex(/^\d+$/).transform(Number))
  .refine(
    (score) => score <= MAX_SHORT_HISTORY_INDEX || (score >= MIN_SCORE && score <= MAX_SCORE),
  );

const nameSchema = z.object({ Forename: textValue, Surname: textValue });
const identifierSchema = z.object({ IdentifierName: textValue, Id: textValue });
const addressSchema = z.object({
  StreetAddress: textValue,
  City: textValue,
  PostalCode: identifierValue,
});

const borrowerSchema = z.object({
  CreditScore: createListSchema(z.object({ riskScore: riskScoreSchema })),
  BorrowerName: createListSchema(z.object({ Name: allowAbsent(nameSchema) })),
  Birth: createListSchema(z.object({ date: dayValue })),
  IdentifierPartition: createListSchema(
    z.object({ Identifier: createListSchema(z.object({ ID: allowAbsent(identifierSchema) })) }),
  ),
  BorrowerAddress: createListSchema(z.object({ CreditAddress: allowAbsent(addressSchema) })),
  BorrowerTelephone: createListSchema(
    z.object({ PhoneNumber: allowAbsent(z.object({ Number: identifierValue })) }),
  ),
  EmailAddress: createListSchema(z.object({ Email: textValue })),
});
type Borrower = z.infer<typeof borrowerSchema>;

const inquirySchema = z
  .object({
    subscriberName: textValue,
    inquiryDate: dayValue,
    inquiryType: symbolValue,
    amount: numberValue,
    enqControlNum: identifierValue,
  })
  .refine((inquiry) => (inquiry.subscriberName ?? inquiry.inquiryDate) !== null);

/** A partition may be empty, but one that names an account type has lost its account. */
const tradelinePartitionSchema = z
  .object({ accountTypeSymbol: codeValue, Tradeline: createListSchema(tradelineSchema) })
  .refine(({ accountTypeSymbol, Tradeline }) => accountTypeSymbol === null || Tradeline.length > 0);

const reportSchema = z.object({
  ReferenceKey: identifierValue,
  Borrower: borrowerSchema.refine((borrower) =>
    Object.values(borrower).some((list) => list.length > 0),
  ),
  TradeLinePartition: createListSchema(tradelinePartitionSchema),
  InquiryPartition: createListSchema(z.object({ Inquiry: createListSchema(inquirySchema) })),
});

const assetSchema = z.object({
  CreationDate: dayValue,
  TrueLinkCreditReport: z.unknown().optional(),
});

/** Gives the newest asset that holds a report. */
const latestAssetSchema = z
  .object({ Asset: createListSchema(assetSchema) })
  .transform(({ Asset }) =>
    Asset.filter((asset) => asset.TrueLinkCreditReport)
      .sort((first, second) => (second.CreationDate ?? '').localeCompare(first.CreationDate ?? ''))
      .at(0),
  );

/** Compiled, because a usual report has about a thousand values. */
const reportAssetSchema = z.compile(assetSchema.extend({ TrueLinkCreditReport: reportSchema }), {
  strict: true,
});

export interface CibilReport extends Omit<BureauReport, 'accounts' | 'enquiries'> {
  accounts: CibilAccount[];
  enquiries: (Omit<BureauEnquiry, 'lender'> & { lender: string | null })[];
  identity: ReportIdentity;
  pans: string[];
  createdOn: Day | null;
}

function listDistinct(texts: (string | null | undefined)[]): string[] {
  return [...new Set(texts.flatMap((text) => (text ? [text] : [])))].slice(0, MAX_IDENTITY_ENTRIES);
}

function joinParts(
  parts: Record<string, string | null> | null | undefined,
  separator: string,
): string {
  return Object.values(parts ?? {})
    .filter((part) => part !== null)
    .join(separator);
}

function readScore({ CreditScore }: Borrower): Pick<BureauReport, 'score' | 'noScoreReason'> {
  const riskScore = CreditScore[0]?.riskScore ?? 0;
  if (riskScore >= MIN_SCORE) return { score: riskScore, noScoreReason: null };
  return { score: null, noScoreReason: riskScore === 0 ? 'no-history' : 'short-history' };
}

function readIdentity(borrower: Borrower): ReportIdentity {
  return {
    name: joinParts(borrower.BorrowerName[0]?.Name, ' ') || null,
    birthDate: borrower.Birth[0]?.date ?? null,
    addresses: listDistinct(
      borrower.BorrowerAddress.map(({ CreditAddress }) => joinParts(CreditAddress, ', ')),
    ),
    phones: listDistinct(borrower.BorrowerTelephone.map(({ PhoneNumber }) => PhoneNumber?.Number)),
    emails: listDistinct(borrower.EmailAddress.map(({ Email }) => Email)),
  };
}

function readPans({ IdentifierPartition }: Borrower): string[] {
  return listDistinct(
    IdentifierPartition.flatMap(({ Identifier }) => Identifier)
      .filter(({ ID }) => ID?.IdentifierName === 'TaxId')
      .map(({ ID }) => ID?.Id?.toUpperCase()),
  );
}

/** Reads a parsed `GetCustomerAssets` reply. Throws a BureauError if it holds no readable report. */
export function readCibilReport(reply: unknown): CibilReport {
  const asset = parseReply(latestAssetSchema, readSuccess('GetCustomerAssets', reply));
  const { CreationDate, TrueLinkCreditReport: report } = parseReply(reportAssetSchema, asset ?? {});
  return {
    ...readScore(report.Borrower),
    controlNumber: report.ReferenceKey,
    accounts: report.TradeLinePartition.flatMap(({ Tradeline, accountTypeSymbol }) =>
      Tradeline.map((tradeline) => readAccount(tradeline, accountTypeSymbol)),
    ),
    enquiries: report.InquiryPartition.flatMap(({ Inquiry }) => Inquiry).map((inquiry) => ({
      lender: inquiry.subscriberName,
      date: inquiry.inquiryDate,
      purposeCode: inquiry.inquiryType,
      amount: inquiry.amount,
      controlNumber: inquiry.enqControlNum,
    })),
    identity: readIdentity(report.Borrower),
    pans: readPans(report.Borrower),
    createdOn: CreationDate,
  };
}
