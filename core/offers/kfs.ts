// RBI's Key Facts Statement, built once for the screen and the PDF.
import type { Offer } from '../api/offers.ts';
import type { DocumentBlock, Fact, TextDocument } from '../document.ts';
import { computeExactEmi } from '../loan/annuity.ts';
import { repaymentSchedule } from '../loan/schedule.ts';
import { formatPercent, formatRupees } from '../money.ts';
import type { Language } from '../text/define-text.ts';
import type { kfsText } from '../text/kfs.ts';
import { sumGst, sumUpfrontCharges } from './pricing.ts';
import {
  CHARGE_KINDS,
  selectTranslation,
  type OfferTerms,
  type TranslatedText,
  type UpfrontCharge,
} from './terms.ts';

type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${string}` ? Base : Key;
type KfsKey = WithoutPluralSuffix<keyof typeof kfsText.en>;

/** The `t` function of the `kfs` namespace. */
export interface TranslateKfs {
  (key: KfsKey): string;
  // eslint-disable-next-line @typescript-eslint/unified-signatures -- `t` is not assignable to a signature with optional params.
  (key: KfsKey, params: Record<string, string | number>): string;
}

interface KfsSource extends Pick<
  Offer,
  'lender' | 'platformOfficer' | 'terms' | 'price' | 'issuedOn'
> {
  t: TranslateKfs;
  language: Language;
}

export function describeLatePayment({ contingentCharges }: OfferTerms, t: TranslateKfs): string {
  const { amount, monthlyPct } = contingentCharges.latePayment;
  if (monthlyPct === 0) return formatRupees(amount);
  return amount === 0
    ? t('latePct', { monthlyPct })
    : t('lateAmountAndPct', { amount, monthlyPct });
}

export function describeForeclosure({ contingentCharges }: OfferTerms, t: TranslateKfs): string {
  const { foreclosurePct } = contingentCharges;
  return foreclosurePct > 0 ? t('foreclosureValue', { foreclosurePct }) : t('none');
}

/** RBI asks for the effect of a 25 basis point change in the benchmark. */
function computeEmiChange(terms: OfferTerms): number {
  return computeExactEmi({ ...terms, ratePa: terms.ratePa + 0.25 }) - computeExactEmi(terms);
}

function listLoanFacts({ terms, price, t }: KfsSource): Fact[] {
  const { floatingRate, ratePa } = terms;
  return [
    { label: t('proposal'), value: t('proposalValue', { number: terms.proposalNumber }) },
    { label: t('amount'), value: formatRupees(terms.amount) },
    { label: t('disbursal'), value: t('disbursalValue') },
    { label: t('term'), value: t('termValue', { months: terms.tenureMonths }) },
    {
      label: t('instalments'),
      value: t('instalmentsValue', {
        months: terms.tenureMonths,
        emi: price.emi,
        delay: t('days', { count: terms.firstInstalmentAfterDays }),
      }),
    },
    { label: t('rate'), value: t(floatingRate ? 'rateFloating' : 'rateFixed', { ratePa }) },
    {
      label: t('floating'),
      value: floatingRate
        ? t('floatingValue', {
            ...floatingRate,
            spread: ratePa - floatingRate.benchmarkRatePa,
            emiChange: computeEmiChange(terms),
          })
        : t('notApplicable'),
    },
  ];
}

function listChargeFacts({ terms, t, language }: KfsSource): Fact[] {
  function describeCharge(charge: UpfrontCharge): string {
    const gst = sumGst([charge]);
    const amount =
      gst > 0 ? t('withGst', { amount: charge.amount, gst }) : formatRupees(charge.amount);
    const description = t(`charge-to-${charge.payee}`, { amount });
    return charge.label
      ? `${selectTranslation(charge.label, language)}: ${description}`
      : description;
  }
  return CHARGE_KINDS.map((kind) => {
    const charges = terms.charges.filter((charge) => charge.kind === kind);
    return {
      label: t(`charge-${kind}`),
      value: charges.map(describeCharge).join('\n') || t('none'),
    };
  });
}

function listAprFacts({ price: { allInApr, quotedApr }, t }: KfsSource): Fact[] {
  const isSingleFigure = quotedApr === null || quotedApr === allInApr;
  const value = isSingleFigure ? formatPercent(allInApr) : t('aprBoth', { quotedApr, allInApr });
  return [{ label: t('apr'), value }];
}

function listContingentFacts({ terms, t, language }: KfsSource): Fact[] {
  const { otherPenalties, switchingAmount, other } = terms.contingentCharges;
  const describeText = (text: TranslatedText | null): string =>
    text ? selectTranslation(text, language) : t('none');
  return [
    { label: t('latePayment'), value: describeLatePayment(terms, t) },
    { label: t('otherPenalties'), value: describeText(otherPenalties) },
    {
      label: t('foreclosure'),
      value: describeForeclosure(terms, t),
    },
    {
      label: t('switching'),
      value: switchingAmount === null ? t('notApplicable') : formatRupees(switchingAmount),
    },
    { label: t('otherContingent'), value: describeText(other) },
  ];
}

function listPartTwoFacts({ lender, terms, t }: KfsSource): Fact[] {
  const { coLending } = terms;
  const { name, phone, email } = lender.grievanceOfficer;
  return [
    { label: t('recoveryClause'), value: t('clause', { clause: terms.recoveryAgentClause }) },
    { label: t('grievanceClause'), value: t('clause', { clause: terms.grievanceClause }) },
    { label: t('grievanceOfficer'), value: [name, phone, email].join('\n') },
    { label: t('transfer'), value: t(terms.isTransferable ? 'yes' : 'no') },
    {
      label: t('coLending'),
      value: coLending
        ? t('coLendingValue', {
            ...coLending,
            lenderName: lender.name,
            lenderSharePct: 100 - coLending.partnerSharePct,
            ratePa: terms.ratePa,
          })
        : t('notApplicable'),
    },
    {
      label: t('coolingOff'),
      value: t('coolingOffValue', { period: t('days', { count: lender.coolingOffDays }) }),
    },
    { label: t('recoveryAgent'), value: terms.recoveryAgentName ?? t('none') },
  ];
}

function listComputationFacts({ terms, price, t }: KfsSource): Fact[] {
  const formatChargesTo = (payee: UpfrontCharge['payee']): string =>
    formatRupees(sumUpfrontCharges(terms.charges.filter((charge) => charge.payee === payee)));
  return [
    { label: t('sanctioned'), value: formatRupees(terms.amount) },
    { label: t('chargesToLender'), value: formatChargesTo('lender') },
    { label: t('chargesToThirdParties'), value: formatChargesTo('third-party') },
    { label: t('netDisbursed'), value: formatRupees(price.netDisbursed) },
    { label: t('emis'), value: `${terms.tenureMonths} × ${formatRupees(price.emi)}` },
    { label: t('totalInterest'), value: formatRupees(price.totalInterest) },
    { label: t('totalRepayment'), value: formatRupees(price.totalRepayment) },
    { label: t('allInApr'), value: formatPercent(price.allInApr) },
  ];
}

function buildScheduleTable({ terms, t }: KfsSource): DocumentBlock {
  return {
    kind: 'table',
    align: 'right',
    header: [t('number'), t('opening'), t('principal'), t('interest'), t('instalment')],
    rows: repaymentSchedule(terms).map(({ opening, principal, interest, instalment }, index) => [
      String(index + 1),
      ...[opening, principal, interest, instalment].map(formatRupees),
    ]),
  };
}

export function buildKfs(source: KfsSource): TextDocument {
  const { lender, terms, issuedOn, t } = source;
  const partOneFacts = [
    ...listLoanFacts(source),
    ...listChargeFacts(source),
    ...listAprFacts(source),
    ...listContingentFacts(source),
  ];
  const introduction = t('introduction', {
    lenderName: lender.name,
    registrationNumber: lender.registrationNumber,
    issuedOn,
    validUntil: terms.validUntil,
  });
  return {
    title: t('title'),
    blocks: [
      { kind: 'paragraph', text: introduction },
      { kind: 'heading', text: t('partOne') },
      { kind: 'facts', rows: partOneFacts },
      { kind: 'heading', text: t('partTwo') },
      { kind: 'facts', rows: listPartTwoFacts(source) },
      { kind: 'note', text: t('platformNote', source.platformOfficer) },
      { kind: 'heading', text: t('computation') },
      { kind: 'facts', rows: listComputationFacts(source) },
      { kind: 'note', text: t('computationNote') },
      { kind: 'heading', text: t('schedule') },
      buildScheduleTable(source),
      { kind: 'note', text: t('roundingNote') },
    ],
  };
}
