// A bureau gives an account no stable id: lenders change their short names and account numbers,
// and the order of a list changes. These rules recognise an item from one report to the next.
import { isCard } from './codes.ts';
import type {
  BureauAccount,
  BureauEnquiry,
  BureauReport,
  CreditReport,
  ReportItems,
} from './report.ts';

type Identified<Item> = Item & { id: string };

/** Returns the values that two items must share, or null if `item` lacks one that is required. */
type MatchRule<Item> = (item: Item) => unknown[] | null;

interface Matcher<Item> {
  /** Strictest first. Each rule sees only the items that the rules before it left unmatched. */
  rules: MatchRule<Item>[];
  /** Decides between several items that satisfy the same rule. */
  measureDistance(first: Item, second: Item): number;
}

/** A card's `highCredit` is its peak balance, which changes with use. */
function getSanctionedAmount(account: BureauAccount): number | null {
  return isCard(account) ? null : account.highCredit;
}

function requireValues(required: unknown[], optional: unknown[] = []): unknown[] | null {
  return required.includes(null) ? null : [...required, ...optional];
}

function countDifferences<Item>(first: Item, second: Item, fields: (keyof Item)[]): number {
  return fields.filter((field) => first[field] !== second[field]).length;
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
    // The second term is below 1, so the balance only breaks ties.
    return differenceCount + balanceGap / (balanceGap + 1);
  },
};

const ENQUIRY_MATCHER: Matcher<BureauEnquiry> = {
  rules: [
    ({ controlNumber }) => requireValues([controlNumber]),
    ({ lender, date, purposeCode, amount }) => [lender, date, purposeCode, amount],
    // The lender was renamed, and the enquiry has no control number.
    ({ date, amount, purposeCode, controlNumber }) =>
      requireValues([date, amount], [purposeCode, controlNumber]),
  ],
  measureDistance: (first, second) =>
    countDifferences(first, second, ['lender', 'date', 'purposeCode', 'amount']),
};

function groupByRule<Item>(items: Iterable<Item>, rule: MatchRule<Item>): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const values = rule(item);
    if (values === null) continue;
    const key = JSON.stringify(values);
    groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return groups;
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

  for (const rule of matcher.rules) {
    const knownGroups = groupByRule<Identified<Item>>(unmatchedKnownItems, rule);
    for (const [key, group] of groupByRule<Identified<Item>>(unmatchedItems, rule)) {
      const pairs = (knownGroups.get(key) ?? []).flatMap((known) =>
        group.map((item) => ({ known, item, distance: matcher.measureDistance(known, item) })),
      );
      pairs.sort((first, second) => first.distance - second.distance);
      for (const { known, item } of pairs) {
        if (!unmatchedKnownItems.has(known) || !unmatchedItems.has(item)) continue;
        item.id = known.id;
        unmatchedKnownItems.delete(known);
        unmatchedItems.delete(item);
      }
    }
  }
  return { items, newItems: [...unmatchedItems], absentItems: [...unmatchedKnownItems] };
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
  const accounts = matchItems(ACCOUNT_MATCHER, report.accounts, knownAccounts, generateId);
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
