import type {
  Application,
  DeliveryKind,
  Delivery,
  OfferFigures,
} from '@app/core/api/applications.ts';
import type { Offer } from '@app/core/api/offers.ts';
import { describeDisbursal } from '@app/core/applications/disbursal.ts';
import { APPLICATION_EXPIRY_DAYS, isActiveStatus } from '@app/core/applications/status.ts';
import { addDays, toDay } from '@app/core/calendar.ts';
import { selectDisplayedAprs } from '@app/core/offers/pricing.ts';
import type { RawBuilder } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { getToday, type Context } from '../../context.ts';
import { prepareRead, requireRow, type RecordPlaceholders } from '../../db/batched-read.ts';
import type { Operand, QueryContext } from '../../db/prepared-query.ts';
import { DELIVERY_COLUMNS } from './outbox.ts';
import type { BorrowerApplicationKey } from './store.ts';
import { selectSummaries } from './summaries.ts';

function toOfferFigures({ id, terms, price }: Pick<Offer, 'id' | 'terms' | 'price'>): OfferFigures {
  const { emi, totalCost, netDisbursed } = price;
  return { ...terms, id, emi, totalCost, netDisbursed, apr: selectDisplayedAprs(price).apr };
}

function selectDelivery(
  { db }: QueryContext,
  applicationId: Operand<string>,
  kind: DeliveryKind,
): RawBuilder<Delivery | null> {
  return jsonObjectFrom(
    db
      .selectFrom('lender_deliveries')
      .select(DELIVERY_COLUMNS)
      .where('applicationId', '=', applicationId)
      .where('kind', '=', kind),
  );
}

const queryApplication = prepareRead((context, { id, userId }: RecordPlaceholders) => {
  const historyQuery = context.db
    .selectFrom('application_history')
    .select(['status', 'recordedAt'])
    .where('applicationId', '=', id)
    .orderBy('id');
  return selectSummaries(context, userId)
    .innerJoin('offers', 'offers.id', 'applications.offerId')
    .select(['applications.lenderId', 'offerId', 'lender', 'terms', 'price', 'rejectionReason'])
    .select(['disbursedAmount', 'disbursedOn', 'firstDueOn'])
    .select((eb) => [
      jsonArrayFrom(historyQuery).as('history'),
      selectDelivery(context, id, 'application').$notNull().as('delivery'),
      selectDelivery(context, id, 'withdrawal').as('withdrawalDelivery'),
      jsonObjectFrom(
        eb
          .selectFrom('offers as counter')
          .select(['counter.id', 'counter.terms', 'counter.price'])
          .select((eb) =>
            eb('counter.appliedAt', 'is not', null).$castTo<boolean>().as('isApplied'),
          )
          .whereRef('counter.id', '=', 'counterOfferId'),
      ).as('counterOffer'),
    ])
    .where('applications.id', '=', id);
});

export async function getApplication(
  context: Context,
  { id, userId }: BorrowerApplicationKey,
): Promise<Application> {
  const row = requireRow(await queryApplication(context, { id, userId }));

  const {
    offerId,
    terms,
    price,
    counterOffer,
    disbursedAmount,
    disbursedOn,
    firstDueOn,
    ...application
  } = row;
  const { status, updatedAt, lender } = application;
  const today = getToday(context);
  return {
    ...application,
    offer: toOfferFigures({ id: offerId, terms, price }),
    expiresOn: isActiveStatus(status) ? addDays(toDay(updatedAt), APPLICATION_EXPIRY_DAYS) : null,
    counterOffer: counterOffer && {
      ...toOfferFigures(counterOffer),
      isApplied: counterOffer.isApplied,
      isExpired: !counterOffer.isApplied && today > counterOffer.terms.validUntil,
    },
    disbursal:
      disbursedAmount && disbursedOn && firstDueOn
        ? describeDisbursal(
            { disbursedAmount, disbursedOn, firstDueOn },
            lender.coolingOffDays,
            today,
          )
        : null,
  };
}
