import { findWorstRecentDpd, sumMonthlyObligations } from '@app/core/credit/obligations.ts';
import { findAlternatives } from '@app/core/offers/alternatives.ts';
import type { BorrowerFacts, LoanRequest } from '@app/core/offers/matching.ts';
import { getToday, type Context } from '../../context.ts';
import { prepareRead, type BorrowerPlaceholders } from '../../db/batched-read.ts';
import { listQuotingLenders, recordQuoteAttempts } from '../lenders/service.ts';
import { selectSnapshots } from '../report/service.ts';
import { assertGatesPassed, selectGateFacts } from './gates.ts';
import { resolveLenderOutcome } from './quotes.ts';
import { replaceSearch } from './store.ts';

const queryBorrowerFacts = prepareRead((context, { userId }: BorrowerPlaceholders) => {
  const reportQuery = selectSnapshots(context, userId).select('report').limit(1);
  return selectGateFacts(context, userId)
    .select(['version', 'employmentType', 'pincode'])
    .select(reportQuery.$asScalar().$notNull().as('report'));
});

async function requireBorrowerFacts(
  context: Context,
  userId: string,
): Promise<BorrowerFacts & { profileVersion: number }> {
  const [row] = await queryBorrowerFacts(context, { userId });
  assertGatesPassed(context, row);
  const { score, accounts } = row.report;
  return {
    profileVersion: row.version,
    score,
    monthlyIncome: row.monthlyIncome,
    employmentType: row.employmentType,
    pincode: row.pincode,
    worstRecentDpd: findWorstRecentDpd(accounts, getToday(context)),
    existingEmis: sumMonthlyObligations(accounts),
  };
}

/** Calls lenders, so it must not run inside a transaction. */
export async function searchOffers(
  context: Context,
  userId: string,
  request: LoanRequest,
): Promise<void> {
  const [{ profileVersion, ...facts }, lenders] = await Promise.all([
    requireBorrowerFacts(context, userId),
    listQuotingLenders(context),
  ]);
  const outcomes = await Promise.all(
    lenders.map((lender) => resolveLenderOutcome(context, lender, facts, request)),
  );
  const searchResult = {
    ...request,
    monthlyIncome: facts.monthlyIncome,
    existingEmis: facts.existingEmis,
    searchedOn: getToday(context),
    quotes: outcomes.flatMap(({ quote }) => quote ?? []),
    declines: outcomes.flatMap(({ decline }) => decline ?? []),
    alternatives: findAlternatives(lenders, facts, request),
  };
  const attempts = outcomes.flatMap(({ attempt }) => attempt ?? []);
  await Promise.all([
    replaceSearch(context, { userId, profileVersion }, searchResult),
    recordQuoteAttempts(context, attempts),
  ]);
}
