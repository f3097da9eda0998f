// Measures how much of their cards a borrower uses and repays.
import { isCard } from '../codes.ts';
import { isOpenAccount, isOwnAccount } from '../obligations.ts';
import type { ReportAccount } from '../report.ts';
import { findMax, sumBy } from './numbers.ts';

/** The share of a limit that lenders commonly regard as comfortable. */
export const TARGET_CARD_USE = 0.3;

/** A bill paid in full is rarely under this share of the next balance, which is new spending. */
export const FULL_BILL_SHARE = 0.5;

export function listOpenCards(accounts: ReportAccount[]): ReportAccount[] {
  return accounts.filter(
    (account) => isCard(account) && isOwnAccount(account) && isOpenAccount(account),
  );
}

/** An overpaid or unreported balance is no debt. */
export function getDebt({ balance }: ReportAccount): number {
  return Math.max(0, balance ?? 0);
}

export function getLimit({ creditLimit }: ReportAccount): number {
  return creditLimit ?? 0;
}

/** A card's peak balance is not its limit, so a card with no limit has no measurable use. */
export function hasLimit(card: ReportAccount): boolean {
  return getLimit(card) > 0;
}

/** Returns the debt as a share of the limits, or null when no card reports a limit. */
export function computeCardUse(cards: ReportAccount[]): number | null {
  const limitedCards = cards.filter(hasLimit);
  if (limitedCards.length === 0) return null;
  return sumBy(limitedCards, getDebt) / sumBy(limitedCards, getLimit);
}

export function computeHighestCardUse(cards: ReportAccount[]): number {
  return findMax(cards, (card) => computeCardUse([card]) ?? 0);
}

/** The mean of overall and highest use, so that an empty card does not hide a full one. */
export function measureCardUse(cards: ReportAccount[]): number {
  return ((computeCardUse(cards) ?? 0) + computeHighestCardUse(cards)) / 2;
}

export function hasReportedPayment(card: ReportAccount): boolean {
  return card.lastPaymentAmount !== null;
}

export function getLastPayment({ lastPaymentAmount }: ReportAccount): number {
  return Math.max(0, lastPaymentAmount ?? 0);
}

/** Returns the last payments as a share of the debt, up to 1. An unreported payment is omitted. */
export function computeBillSharePaid(cards: ReportAccount[]): number {
  const reportedCards = cards.filter(hasReportedPayment);
  const debt = sumBy(reportedCards, getDebt);
  return debt === 0 ? 1 : Math.min(1, sumBy(reportedCards, getLastPayment) / debt);
}

/**
 * Returns the share of its limit that the most used card has never reached, or 0 when unknown.
 * Near 1, the on-time months had no bill to pay. Closed cards count, so closing one gains nothing.
 */
export function measureCardInactivity(accounts: ReportAccount[]): number {
  const cards = accounts.filter((account) => isCard(account) && isOwnAccount(account));
  if (cards.length === 0) return 0;
  const peakUse = findMax(cards, (card) =>
    hasLimit(card) && card.highCredit !== null ? card.highCredit / getLimit(card) : 1,
  );
  return Math.max(0, 1 - peakUse);
}
