// Six fictional lenders. No name, number or price here belongs to a real one.
import type { CatalogueLender, LenderDetails, Tier } from '@app/core/offers/catalogue.ts';

/** The stand-in that serves a lender adds its `endpoint` and `secret`. */
export type SampleLender = Omit<CatalogueLender, 'endpoint' | 'secret'>;

function createIdentity(
  id: string,
  serialNumber: number,
  officerName: string,
): Pick<LenderDetails, 'registrationNumber' | 'websiteHost' | 'grievanceOfficer'> &
  Pick<SampleLender, 'id' | 'isActive'> {
  const websiteHost = `${id}.example`;
  return {
    id,
    isActive: true,
    websiteHost,
    registrationNumber: `SAMPLE-000${serialNumber}`,
    grievanceOfficer: {
      name: officerName,
      phone: `1800 000 000${serialNumber}`,
      email: `grievance@${websiteHost}`,
    },
  };
}

function createTier(
  code: string,
  score: Tier['score'],
  price: Pick<Tier, 'ratePa' | 'feePct'>,
  rules: Tier['rules'] = {},
): Tier {
  return { code, score, ...price, rules };
}

export const SAMPLE_LENDERS: SampleLender[] = [
  // The cheapest, and the strictest.
  {
    ...createIdentity('banyan', 1, 'Nandini Pillai'),
    name: 'Banyan Sample Bank',
    type: 'bank',
    bureauNames: ['BANYAN BANK', 'BANYAN SAMPLE BANK'],
    coolingOffDays: 7,
    payoutHours: 72,
    rules: {
      minMonthlyIncome: 40_000,
      employmentTypes: ['salaried'],
      minAmount: 50_000,
      minTenureMonths: 12,
      maxRecentDpd: 0,
      maxExistingEmiPct: 40,
      maxTotalEmiPct: 50,
    },
    tiers: [
      createTier('PRIME', { min: 800, max: 900 }, { ratePa: 10.99, feePct: 1 }),
      createTier('SELECT', { min: 750, max: 799 }, { ratePa: 11.5, feePct: 1 }),
    ],
  },
  // A low fee.
  {
    ...createIdentity('teal-river', 2, 'Tarun Bhatia'),
    name: 'Teal River Sample Bank',
    type: 'bank',
    bureauNames: ['TEAL RIVER', 'TEAL RIVER BANK'],
    coolingOffDays: 3,
    payoutHours: 24,
    rules: { minMonthlyIncome: 25_000, minAmount: 25_000, maxRecentDpd: 30, maxTotalEmiPct: 55 },
    tiers: [
      createTier('A', { min: 750, max: 900 }, { ratePa: 12.25, feePct: 1 }),
      createTier('B', { min: 700, max: 749 }, { ratePa: 13.5, feePct: 1 }),
    ],
  },
  // A lower rate than Teal River's, and a fee that makes it dearer.
  {
    ...createIdentity('marigold', 3, 'Zoya Merchant'),
    name: 'Marigold Sample Finance',
    type: 'nbfc',
    bureauNames: ['MARIGOLD FIN'],
    coolingOffDays: 3,
    payoutHours: 4,
    rules: { minMonthlyIncome: 20_000, maxRecentDpd: 60, maxTotalEmiPct: 65 },
    tiers: [
      createTier('GOLD', { min: 750, max: 900 }, { ratePa: 11.75, feePct: 3.5 }),
      createTier('SILVER', { min: 700, max: 749 }, { ratePa: 12.99, feePct: 3.5 }),
      createTier('BRONZE', { min: 650, max: 699 }, { ratePa: 17.5, feePct: 4 }),
    ],
  },
  // The fastest. It adds insurance, and lends small amounts to first-time borrowers.
  {
    ...createIdentity('kite', 4, 'Pranab Bora'),
    name: 'Kite Sample Credit',
    type: 'nbfc',
    bureauNames: ['KITE CREDIT'],
    coolingOffDays: 1,
    payoutHours: 1,
    rules: { maxAmount: 300_000, maxTenureMonths: 36, maxRecentDpd: 60, maxTotalEmiPct: 70 },
    tiers: [
      createTier('K1', { min: 700, max: 900 }, { ratePa: 15.5, feePct: 2 }),
      createTier('K2', { min: 620, max: 699 }, { ratePa: 19, feePct: 2 }),
      createTier('K0', 'no-history', { ratePa: 19.5, feePct: 3 }, { maxAmount: 75_000 }),
    ],
  },
  // Regional: the west and the south. Its rate floats, so foreclosure is free.
  {
    ...createIdentity('monsoon', 5, 'Leela Hegde'),
    name: 'Monsoon Sample Small Finance Bank',
    type: 'bank',
    bureauNames: ['MONSOON SFB'],
    coolingOffDays: 5,
    payoutHours: 48,
    rules: { pincodePrefixes: ['4', '5', '6'], maxRecentDpd: 30, maxTotalEmiPct: 60 },
    tiers: [
      createTier('REGULAR', { min: 660, max: 900 }, { ratePa: 16, feePct: 0 }),
      createTier('FIRST', 'no-history', { ratePa: 20, feePct: 0 }, { maxAmount: 100_000 }),
    ],
  },
  // The dearest, and the most lenient.
  {
    ...createIdentity('lantern', 6, 'Gurpreet Gill'),
    name: 'Lantern Sample Capital',
    type: 'nbfc',
    bureauNames: ['LANTERN CAP'],
    coolingOffDays: 3,
    payoutHours: 24,
    rules: { maxTenureMonths: 48, maxRecentDpd: 90, maxTotalEmiPct: 75 },
    tiers: [
      createTier('STANDARD', { min: 640, max: 900 }, { ratePa: 21, feePct: 2.5 }),
      createTier(
        'REBUILD',
        { min: 550, max: 639 },
        { ratePa: 24, feePct: 3 },
        { maxAmount: 50_000 },
      ),
      createTier('STARTER', 'no-history', { ratePa: 22, feePct: 2.5 }, { maxAmount: 200_000 }),
    ],
  },
];
