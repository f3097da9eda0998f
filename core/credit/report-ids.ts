// A bureau gives an account no stable id: lenders change their short names and account numbers,
// and the order of a list changes. These rules recognise an item from one report to the next.
import { getDaysPastDue, isCard } from './codes.ts';
import { getSanctionedAmount } from './monitoring/duplicates.ts';
import type {
  BureauAccount,
  BureauEnquiry,
  BureauReport,
  CreditReport,
  ReportAccount,
  ReportItems,
} from './report.ts';

/** Comparing each of 2,000 look-alikes with every other would take seconds. */
const MAX_COMPARED_ITEMS = 30;

type Identified<Item> = Item & { id: string };

/** Returns the values that two items must share, or null if `item` lacks one that is required. */
type MatchRule<Item> = (item: Item) => unknown[] | null;

interface Matcher<Item> {
  /** Strictest first. Each rule sees only the items that the rules before it left unmatched. */
  rules: MatchRule<Item>[];
  /** Holds between an item and its duplicate within one report. */
  duplicateRule: MatchRule<Item>;
  /** Decides between several items that satisfy the same rule. */
  measureDistance(first: Item, second: Item): number;
  /** Orders a group of more than MAX_COMPARED_ITEMS. */
  getSortValue(item: Item): number;
}

function requireValues(required: unknown[], optional: unknown[] = []): unknown[] | null {
  return required.includes(null) ? null : [...required, ...optional];
}

function countDifferences<Item>(first: Item, second: Item, fields: (keyof Item)[]): number {
  return fields.filter((field) => first[field] !== second[field]).length;
}

/** Whether `account` is late in a month that `other` reports as on time. */
function hasContradictedLateMonth(account: BureauAccount, other: BureauAccount): boolean {
  return account.history.some(
    (entry) =>
      (getDaysPastDue(entry) ?? 0) > 0 &&
      other.history.some(
        (otherEntry) => otherEntry.month === entry.month && getDaysPastDue(otherEntry) === 0,
      ),
  );
}

function haveConflictingHistories(first: BureauAccount, second: BureauAccount): boolean {
  return hasContradictedLateMonth(first, second) || hasContradictedLateMonth(second, first);
}

const ACCOUNT_MATCHER: Matcher<BureauAccount> = {
  rules: [
    (account) => [
      account.lender,
      account.last4,
      account.typeCode,
      account.openedOn,
      getSanctionedAmount(account),
    ],
    // The type or the amount was corrected.
    ({ lender, last4, openedOn }) => requireValues([lender, last4, openedOn]),
    // The lender was renamed.
    ({ last4, openedOn, typeCode }) => requireValues([last4, openedOn], [typeCode]),
    // The opening date was corrected.
    ({ lender, last4, typeCode }) => requireValues([lender, last4], [typeCode]),
    // The card was reissued or the loan renumbered.
    (account) =>
      requireValues(
        [account.lender, account.openedOn],
        [account.typeCode, getSanctionedAmount(account)],
      ),
    // Both name and number changed, as in a merger.
    (account) =>
      requireValues(
        [account.openedOn, getSanctionedAmount(account) ?? account.creditLimit],
        [account.typeCode],
      ),
  ],
  duplicateRule: ({ last4, openedOn }) => requireValues([last4, openedOn]),
  measureDistance(first, second) {
    const differenceCount = countDifferences(first, second, [
      'status',
      'ownership',
      'creditLimit',
      'highCredit',
      'monthlyEmi',
      'tenureMonths',
      'closedOn',
    ]);
    const balanceGap = Math.abs((first.balance ?? 0) - (second.balance ?? 0));
    const historyDifference = haveConflictingHistories(first, second) ? 1 : 0;
    // The last term is below 1, so the balance only breaks ties.
    return differenceCount + historyDifference + balanceGap / (balanceGap + 1);
  },
  getSortValue: ({ balance }) => balance ?? 0,
};

const ENQUIRY_MATCHER: Matcher<BureauEnquiry> = {
  rules: [
    ({ controlNumber }) => requireValues([controlNumber]),
    ({ lender, date, purposeCode, amount }) => [lender, date, purposeCode, amount],
    // The lender was renamed, and the enquiry has no control number.
    ({ date, amount, purposeCode, controlNumber }) =>
      requireValues([date, amount], [purposeCode, controlNumber]),
  ],
  duplicateRule: ({ controlNumber }) => requireValues([controlNumber]),
  measureDistance: (first, second) =>
    countDifferences(first, second, ['lender', 'date', 'purposeCode', 'amount']),
  getSortValue: ({ amount }) => amount ?? 0,
};

function getMatchKey<Item>(rule: MatchRule<Item>, item: Item): string | null {
  const values = rule(item);
  return values && JSON.stringify(values);
}

/** Splits a group into slices of at most MAX_COMPARED_ITEMS, whatever order the bureau used. */
function splitGroup<Item>(matcher: Matcher<Item>, group: Identified<Item>[]): Identified<Item>[][] {
  if (group.length <= MAX_COMPARED_ITEMS) return [group];
  const sortedItems = [...group].sort(
    (first, second) => matcher.getSortValue(first) - matcher.getSortValue(second),
  );
  return [
    ...Map.groupBy(sortedItems, (_, index) => Math.floor(index / MAX_COMPARED_ITEMS)).values(),
  ];
}

/** Returns the pairs of a reported and a known item that satisfy `rule`, closest first. */
function listCandidatePairs<Item>(
  matcher: Matcher<Item>,
  rule: MatchRule<Item>,
  items: Set<Identified<Item>>,
  knownItems: Set<Identified<Item>>,
): { item: Identified<Item>; known: Identified<Item> }[] {
  const itemsByKey = Map.groupBy(items, (item) => getMatchKey(rule, item));
  itemsByKey.delete(null);
  const knownItemsByKey = Map.groupBy(knownItems, (known) => getMatchKey(rule, known));
  return [...knownItemsByKey].flatMap(([key, knownGroup]) => {
    const itemSlices = splitGroup(matcher, itemsByKey.get(key) ?? []);
    const pairs = splitGroup(matcher, knownGroup).flatMap((knownSlice, index) =>
      knownSlice.flatMap((known) => (itemSlices[index] ?? []).map((item) => ({ item, known }))),
    );
    if (pairs.length <= 1) return pairs;
    return pairs
      .map((pair) => ({ ...pair, distance: matcher.measureDistance(pair.known, pair.item) }))
      .sort((first, second) => first.distance - second.distance);
  });
}

interface Matching<Item> {
  items: Identified<Item>[];
  newItems: Identified<Item>[];
  absentItems: Identified<Item>[];
}

function matchItems<Item>(
  matcher: Matcher<Item>,
  reportedItems: Item[],
  knownItems: Identified<Item>[],
  generateId: () => string,
): Matching<Item> {
  const items = reportedItems.map((item) => ({ ...item, id: generateId() }));
  const unmatchedItems = new Set(items);
  const unmatchedKnownItems = new Set(knownItems);
  const knownKeyByDuplicateKey = new Map<string | null, string | null>();

  for (const rule of matcher.rules) {
    if (unmatchedItems.size === 0 || unmatchedKnownItems.size === 0) break;
    const pairs = listCandidatePairs(matcher, rule, unmatchedItems, unmatchedKnownItems);
    for (const { item, known } of pairs) {
      if (!unmatchedItems.has(item) || !unmatchedKnownItems.has(known)) continue;
      // Duplicates continue one known item, so a copy cannot take the id of an absent look-alike.
      const duplicateKey = getMatchKey(matcher.duplicateRule, item);
      const knownKey = getMatchKey(matcher.duplicateRule, known);
      if ((knownKeyByDuplicateKey.get(duplicateKey) ?? knownKey) !== knownKey) continue;
      if (duplicateKey !== null) knownKeyByDuplicateKey.set(duplicateKey, knownKey);

      item.id = known.id;
      unmatchedItems.delete(item);
      unmatchedKnownItems.delete(known);
    }
  }
  return { items, newItems: [...unmatchedItems], absentItems: [...unmatchedKnownItems] };
}

/** Equals no reported `last4`, not even a null one, so only the rules for a new number match it. */
const UNKNOWN_NUMBER = 'unknown';

/** For each known card that `accounts` newly shows as closed, what its replacement would look like. */
function listExpectedReplacements(
  accounts: BureauAccount[],
  knownAccounts: ReportAccount[],
  generateId: () => string,
): ReportAccount[] {
  const closedCards = accounts.filter((account) => isCard(account) && account.status === 'closed');
  return closedCards.flatMap(({ lender, last4, openedOn }) => {
    const card = knownAccounts.find(
      (known) => known.last4 === last4 && known.openedOn === openedOn,
    );
    return card?.status === 'active'
      ? { ...card, lender, last4: UNKNOWN_NUMBER, id: generateId() }
      : [];
  });
}

/**
 * A reissued card can appear as a second entry beside the closed one. It is matched with its
 * expected replacement, so that it cannot take the id of a same-day card that skips the month.
 */
function matchAccounts(
  accounts: BureauAccount[],
  knownAccounts: ReportAccount[],
  generateId: () => string,
): Matching<BureauAccount> {
  const replacements = listExpectedReplacements(accounts, knownAccounts, generateId);
  const replacementIds = new Set(replacements.map(({ id }) => id));
  const { items, newItems, absentItems } = matchItems(
    ACCOUNT_MATCHER,
    accounts,
    [...replacements, ...knownAccounts],
    generateId,
  );
  return {
    items,
    newItems: [...newItems, ...items.filter(({ id }) => replacementIds.has(id))],
    absentItems: absentItems.filter(({ id }) => !replacementIds.has(id)),
  };
}

export interface IdAssignment {
  report: CreditReport;
  /** The items of `report` that no earlier report held. */
  newItems: ReportItems;
  /** The items of earlier reports that `report` lacks. */
  absentItems: ReportItems;
}

/** Gives each item the id that it had before, or a new one. `previous` is the last result. */
export function assignReportIds(
  report: BureauReport,
  previous: Pick<IdAssignment, 'report' | 'absentItems'> | null,
  generateId: () => string,
): IdAssignment {
  const knownItems = previous ? [previous.report, previous.absentItems] : [];
  const knownAccounts = knownItems.flatMap((items) => items.accounts);
  const knownEnquiries = knownItems.flatMap((items) => items.enquiries);
  const accounts = matchAccounts(report.accounts, knownAccounts, generateId);
  const enquiries = matchItems(ENQUIRY_MATCHER, report.enquiries, knownEnquiries, generateId);
  return {
    report: { ...report, accounts: accounts.items, enquiries: enquiries.items },
    newItems: { accounts: accounts.newItems, enquiries: enquiries.newItems },
    absentItems: {
      accounts: accounts.absentItems.map((account) => ({ ...account, history: [] })),
      enquiries: enquiries.absentItems,
    },
  };
}
