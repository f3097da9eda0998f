import { ApiError, type ErrorCode } from '@app/core/api/errors.ts';
import type { OfferGate } from '@app/core/api/offers.ts';
import { findOfferGate, type GateFacts } from '@app/core/offers/gates.ts';
import type { SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { getToday, type Context } from '../../context.ts';
import { prepareRead, type BorrowerPlaceholders } from '../../db/batched-read.ts';
import type { Operand, QueryContext } from '../../db/prepared-query.ts';
import type { Tables } from '../../db/tables/index.ts';
import { selectHasConsent } from '../consents/service.ts';
import { selectSnapshots } from '../report/service.ts';

const ERROR_CODE_BY_GATE: Record<OfferGate['kind'], ErrorCode> = {
  profile: 'profile-required',
  consent: 'data-use-consent-required',
  eligibility: 'not-eligible',
  documents: 'documents-required',
  'bureau-result': 'bureau-result-required',
};

/** Yields no row for a borrower without a profile. */
export function selectGateFacts(
  context: QueryContext,
  userId: Operand<string>,
): SelectQueryBuilder<Tables, 'profiles', GateFacts> {
  const documentsQuery = context.db
    .selectFrom('documents')
    .select(['kind', 'status'])
    .where('userId', '=', userId)
    .where((eb) => eb.ref('isCurrent'));
  return context.db
    .selectFrom('profiles')
    .where('profiles.userId', '=', userId)
    .select([
      'birthDate',
      'monthlyIncome',
      'isResident',
      'hasBankAccount',
      selectHasConsent(context, userId, { purpose: 'data-use' }).as('hasDataUseConsent'),
      jsonArrayFrom(documentsQuery).as('documents'),
      selectSnapshots(context, userId).select('pulledOn').limit(1).as('pulledOn'),
    ]);
}

export function assertGatesPassed<Facts extends GateFacts>(
  context: Context,
  facts: Facts | undefined,
): asserts facts is Facts {
  const gate = findOfferGate(facts, getToday(context));
  if (gate) throw new ApiError(ERROR_CODE_BY_GATE[gate.kind]);
}

const queryGateFacts = prepareRead((context, { userId }: BorrowerPlaceholders) =>
  selectGateFacts(context, userId),
);

export async function requireGatesPassed(context: Context, userId: string): Promise<void> {
  const [facts] = await queryGateFacts(context, { userId });
  assertGatesPassed(context, facts);
}
