import { offersApi, type OfferSearch } from '@app/core/api/offers.ts';
import { getStartOfDay } from '@app/core/calendar.ts';
import { getSearchOutcome } from '@app/core/offers/search-outcome.ts';
import { searchOffers } from '@app/dev/borrowers/steps/offers.ts';
import type { Borrower } from '@app/dev/borrowers/steps/sign-in.ts';
import { buildLoan } from '@app/dev/stand-ins/bureau/report-builders.ts';
import { deleteOldQuoteStats, listQuoteStats } from '@app/server/features/lenders/service.ts';
import * as offerSearch from '@app/server/features/offers/search.ts';
import type { LenderGateway } from '@app/server/ports/lender-gateway.ts';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { setUpEnvironment, TEST_START_TIME } from '../../support/environment.ts';
import { createReadyBorrower } from '../../support/offer-borrower.ts';
import { buildTerms } from '../../support/offers.ts';
import { setConsent } from '@app/dev/borrowers/steps/privacy.ts';

const environment = setUpEnvironment();
let borrower: Borrower;

beforeAll(async () => {
  borrower = await createReadyBorrower(environment);
});

beforeEach(async () => {
  const { clock, lenders, context } = environment;
  clock.setTime(TEST_START_TIME);
  lenders.resetBehaviour();
  for (const { requests } of lenders.all) requests.length = 0;
  await context.db.updateTable('lenders').set({ isActive: true }).execute();
  await context.db.deleteFrom('lender_quote_stats').execute();
});

function listLenderIds({ offers }: OfferSearch) {
  return offers.map(({ lenderId }) => lenderId);
}

async function searchThroughGateway(
  requestQuote: LenderGateway['requestQuote'],
  searcher = borrower,
) {
  const { context } = environment;
  const ports = {
    ...context.ports,
    lenderGateway: { ...context.ports.lenderGateway, requestQuote },
  };
  await offerSearch.searchOffers({ ...context, ports }, searcher.userId, {
    amount: 100_000,
    tenureMonths: 12,
  });
  return (await searcher.call(offersApi.getOffers)).search;
}

describe('offers', () => {
  test('come from every matching lender, by all-in APR', async () => {
    expect(listLenderIds(await searchOffers(borrower))).toEqual([
      'banyan',
      'teal-river',
      'marigold',
      'monsoon',
      'kite',
      'lantern',
    ]);
  });

  test('read back as the search returned them', async () => {
    const search = await searchOffers(borrower);
    expect(await borrower.call(offersApi.getOffers)).toEqual({ gate: null, search });
  });

  test('reach a borrower with no history', async () => {
    const newBorrower = await createReadyBorrower(environment, { score: null });
    expect(listLenderIds(await searchOffers(newBorrower, { amount: 50_000 }))).toEqual([
      'monsoon',
      'kite',
      'lantern',
    ]);
  });

  test('accept an amount as people type it', async () => {
    const body = { amount: '₹ 1,50,000/-', tenureMonths: '24' };
    const { search } = await borrower.call(offersApi.searchOffers, { body });
    expect(search).toMatchObject({ amount: 150_000, tenureMonths: 24 });
  });

  test.each([{ amount: 4999 }, { amount: 500_001 }, { tenureMonths: 61 }, { tenureMonths: 12.5 }])(
    'are refused for %j',
    async (request) => {
      await expect(searchOffers(borrower, request)).rejects.toThrow('invalid-request');
    },
  );

  test('are not stored if the consent is withdrawn while the lenders are called', async () => {
    const searcher = await createReadyBorrower(environment);
    const search = searchThroughGateway(async (...args) => {
      await setConsent(searcher, 'data-use', false);
      return environment.lenders.gateway.requestQuote(...args);
    }, searcher);
    await expect(search).rejects.toThrow('data-use-consent-required');
    expect((await searcher.call(offersApi.getOffers)).search).toBeNull();
  });

  test('of concurrent searches leave one set', async () => {
    await Promise.all(
      [100_000, 150_000, 200_000].map((amount) => searchOffers(borrower, { amount })),
    );
    const { search } = await borrower.call(offersApi.getOffers);
    const rows = await environment.context.db
      .selectFrom('offers')
      .select('terms')
      .where('userId', '=', borrower.userId)
      .execute();
    expect(rows.map(({ terms }) => terms.amount)).toEqual(Array(6).fill(search?.amount));
  });
});

describe('lenders', () => {
  test('receive only a tier code, the amount, the tenure and a reference', async () => {
    await searchOffers(borrower);
    const rawRequest = environment.lenders.getLender('banyan').rawRequests.at(-1) ?? '';
    const body = JSON.parse(rawRequest.slice(rawRequest.lastIndexOf('\n')));
    expect(body.data).toEqual({
      reference: expect.any(String),
      tierCode: 'SELECT',
      amount: 200_000,
      tenureMonths: 36,
    });
  });

  test('never see the same reference twice', async () => {
    await searchOffers(borrower);
    await searchOffers(borrower);
    const references = environment.lenders.all.flatMap(({ requests }) =>
      requests.map(({ data }) => 'reference' in data && data.reference),
    );
    expect(new Set(references).size).toBe(12);
  });

  test('are all asked before any answers', async () => {
    const allAsked = Promise.withResolvers<undefined>();
    let requestCount = 0;
    const search = await searchThroughGateway(async (...args) => {
      requestCount += 1;
      if (requestCount === environment.lenders.all.length) allAsked.resolve(undefined);
      await allAsked.promise;
      return environment.lenders.gateway.requestQuote(...args);
    });
    expect(search?.offers).toHaveLength(6);
  });

  test('that do not match are not called', async () => {
    await searchOffers(borrower, { amount: 30_000 });
    expect(environment.lenders.getLender('banyan').requests).toEqual([]);
  });
});

describe('a lender with no offer', () => {
  test.each([
    ['outside-limits', { isQuotingExcessiveApr: true }],
    ['no-answer', { availability: 'down' }],
    ['no-answer', { availability: 'hanging' }],
  ] as const)('is named with %s when it is %j', async (code, behaviour) => {
    environment.lenders.getLender('kite').setBehaviour(behaviour);
    const search = await searchOffers(borrower);
    expect(search.declines).toEqual([
      { lenderId: 'kite', lenderName: 'Kite Sample Credit', reasons: [{ code }] },
    ]);
    expect(search.offers).toHaveLength(5);
  });

  test('includes one that quotes another amount', async () => {
    const search = await searchThroughGateway(async () => ({
      outcome: 'quoted',
      terms: buildTerms({ amount: 90_000 }),
    }));
    expect(search?.offers).toEqual([]);
  });

  test("is judged on the report's lateness and EMIs", async () => {
    const loan = buildLoan('2027-01-12', { monthlyEmi: 35_000, statusByMonth: { '2026-10': 30 } });
    const { declines } = await searchOffers(
      await createReadyBorrower(environment, { accounts: [loan] }),
    );
    expect(declines).toMatchObject([
      { lenderId: 'banyan', reasons: [{ code: 'recent-lateness' }, { code: 'existing-emis' }] },
    ]);
  });

  test('makes one for the suggested alternative', async () => {
    const { alternatives } = await searchOffers(borrower, { amount: 400_000 });
    expect(alternatives).toEqual([
      { amount: 300_000, tenureMonths: 36, lenderNames: ['Kite Sample Credit'] },
    ]);
    expect(listLenderIds(await searchOffers(borrower, alternatives[0]))).toContain('kite');
  });
});

describe('with no offers, the cause is', () => {
  test("the lenders' rules when none matches", async () => {
    const search = await searchOffers(await createReadyBorrower(environment, { score: 480 }));
    expect(getSearchOutcome(search)).toBe('no-match');
  });

  test('ours when no lender answers', async () => {
    for (const lender of environment.lenders.all) lender.setBehaviour({ availability: 'down' });
    expect(getSearchOutcome(await searchOffers(borrower))).toBe('no-answer');
  });

  test('ours when no lender is active', async () => {
    await environment.context.db.updateTable('lenders').set({ isActive: false }).execute();
    expect(getSearchOutcome(await searchOffers(borrower))).toBe('no-lenders');
  });
});

describe('quote statistics', () => {
  test("sum a lender's day in one row", async () => {
    const lender = environment.lenders.getLender('kite');
    for (const behaviour of [
      { availability: 'down' },
      { isQuotingExcessiveApr: true },
      {},
    ] as const) {
      lender.setBehaviour(behaviour);
      await searchOffers(borrower);
      environment.lenders.resetBehaviour();
    }
    expect(await listQuoteStats(environment.context, 'kite')).toMatchObject([
      {
        day: '2027-01-12',
        requestCount: 3,
        failureCount: 1,
        discardCount: 1,
        lastProblem: 'quoted-apr',
      },
    ]);
  });

  test.each([
    ['2027-04-12', 1],
    ['2027-04-13', 0],
  ])('are kept for 90 days: on %s, %i rows', async (day, rowCount) => {
    await searchOffers(borrower);
    environment.clock.setTime(getStartOfDay(day));
    await deleteOldQuoteStats(environment.context);
    expect(await listQuoteStats(environment.context, 'kite')).toHaveLength(rowCount);
  });
});
