// A model of one borrower's credit file. It knows which changes deserve an alert because it made
// them, and shares no logic with the detector.
import { addDays, addMonths, toMonth, type Day } from '@app/core/calendar.ts';
import type { AlertCause } from '@app/core/credit/monitoring/findings.ts';
import type { BureauEnquiry } from '@app/core/credit/report.ts';
import { buildCard, buildEnquiry, buildLoan } from '@app/dev/stand-ins/bureau/report-builders.ts';

const LENDERS = ['PEEPAL BANK', 'PEEPAL CARD', 'KOEL FIN', 'SARUS CAP'];
const NAME_SPELLINGS = [
  'ASHA VERMA',
  'VERMA ASHA',
  'SMT ASHA VERMA',
  'A VERMA',
  'ASHA K. VERMA',
  'AASHA VARMA',
];
const ADDRESS_SPELLINGS = [
  'FLAT 12, GULMOHAR APARTMENTS, M G ROAD, BENGALURU, 560001',
  'NO 12 GULMOHAR APTS MG RD BANGALORE, 560001',
  '#12, Gulmohar Apt., M.G. Road, near Trinity, Bengaluru, 560001',
];
const PHONE_SPELLINGS = ['9845012345', '919845012345', '09845012345', '+91 98450-12345'];
const SECOND_CARD_DIFFERENCES = [
  {},
  { balance: 3000 },
  { creditLimit: 120_000 },
  { statusByMonth: { '2026-03': 30 } },
];

interface SimulatedAccount {
  isCard: boolean;
  options: NonNullable<Parameters<typeof buildCard>[1]> & {
    lender: string;
    last4: string;
    ratePa?: number;
    tenureMonths?: number;
  };
  /** An account takes one error or closure, so that each planted event has one meaning. */
  isReserved?: boolean;
  isListedTwice?: boolean;
  isSkippedThisMonth?: boolean;
  /** The number of reports that will still show the current run of late payments. */
  remainingLateCount?: number;
}

export interface Simulation {
  today: Day;
  mobile: string;
  serialNumber: number;
  accounts: SimulatedAccount[];
  enquiries: BureauEnquiry[];
  identity: {
    name: string;
    birthDate: Day;
    addresses: string[];
    phones: string[];
    emails: string[];
  };
  /** The accounts that an event may still pick this month. */
  availableAccounts: SimulatedAccount[];
}

/** `label` is an account's last four characters, an enquiry's control number or a value. */
interface ExpectedAlert {
  cause: AlertCause;
  label: string | null;
}

type SimulatedEvent = (simulation: Simulation, choice: number) => ExpectedAlert[];

const pickItem = <Item>(items: Item[], choice: number) => items[choice % items.length] as Item;

function issueSerialNumber(simulation: Simulation) {
  simulation.serialNumber += 1;
  return String(simulation.serialNumber);
}

function takeAccount(
  simulation: Simulation,
  choice: number,
  isCandidate: (account: SimulatedAccount) => boolean = () => true,
) {
  const candidates = simulation.availableAccounts.filter(isCandidate);
  const account: SimulatedAccount | undefined = pickItem(candidates, choice);
  simulation.availableAccounts = simulation.availableAccounts.filter((other) => other !== account);
  return account;
}

function takeCard(simulation: Simulation, choice: number) {
  return takeAccount(simulation, choice, ({ isCard }) => isCard);
}

function createAccountError(
  cause: AlertCause,
  plant: (account: SimulatedAccount, today: Day, choice: number) => void,
): SimulatedEvent {
  return (simulation, choice) => {
    const account = takeAccount(simulation, choice);
    if (!account) return [];
    account.isReserved = true;
    plant(account, simulation.today, choice);
    return [{ cause, label: account.options.last4 }];
  };
}

function closeAccount(account: SimulatedAccount, today: Day, balance: number) {
  account.isReserved = true;
  Object.assign(account.options, { status: 'closed', closedOn: addDays(today, -15), balance });
}

function renumberAccount(simulation: Simulation, account: SimulatedAccount) {
  account.options.last4 = issueSerialNumber(simulation);
}

function reissueAsSecondEntry(simulation: Simulation, card: SimulatedAccount) {
  const options = { ...card.options, last4: issueSerialNumber(simulation) };
  simulation.accounts.push({ isCard: true, options });
  closeAccount(card, simulation.today, 0);
}

function setLatestStatus({ options }: SimulatedAccount, today: Day, status: number | string) {
  options.statusByMonth = { ...options.statusByMonth, [toMonth(addMonths(today, -1))]: status };
}

export const PLANTED_EVENTS: Record<string, SimulatedEvent> = {
  addEnquiry(simulation, choice) {
    const controlNumber = issueSerialNumber(simulation);
    const lender = pickItem(LENDERS, choice);
    simulation.enquiries.push(
      buildEnquiry(addDays(simulation.today, -3), { lender, controlNumber }),
    );
    return [{ cause: 'new-enquiry', label: controlNumber }];
  },
  openAccount(simulation, choice) {
    const last4 = issueSerialNumber(simulation);
    const options = {
      lender: pickItem(LENDERS, choice),
      last4,
      openedOn: addDays(simulation.today, -20),
    };
    simulation.accounts.push({ isCard: choice % 3 === 0, options });
    return [{ cause: 'new-account', label: last4 }];
  },
  listTwice: createAccountError('duplicate-account', (account) => {
    account.isListedTwice = true;
  }),
  closeWithBalance: createAccountError('closed-with-balance', (account, today) =>
    closeAccount(account, today, 4200),
  ),
  reportLate: createAccountError('newly-late', (account, _today, choice) => {
    account.remainingLateCount = 1 + (choice % 4);
  }),
  reportLateBeforeOpening: createAccountError('late-before-opening', (account, today) => {
    const history = [{ month: toMonth(today), status: 30 }];
    Object.assign(account.options, { openedOn: addMonths(today, 24), history });
  }),
  replaceName({ identity }) {
    if (!NAME_SPELLINGS.includes(identity.name)) return [];
    identity.name = 'USHA VERMA';
    return [{ cause: 'name-mismatch', label: identity.name }];
  },
  replaceBirthDate({ identity }) {
    if (identity.birthDate === '1982-04-15') return [];
    identity.birthDate = '1982-04-15';
    return [{ cause: 'birth-date-mismatch', label: identity.birthDate }];
  },
  addAddress(simulation) {
    const address = `FLAT ${issueSerialNumber(simulation)}, GULMOHAR APARTMENTS, BENGALURU, 560001`;
    simulation.identity.addresses.push(address);
    return [{ cause: 'new-address', label: address }];
  },
  addPhone(simulation) {
    const phone = `984501${issueSerialNumber(simulation)}`;
    simulation.identity.phones.push(phone);
    return [{ cause: 'new-phone', label: phone }];
  },
};

export const HARMLESS_EVENTS: Record<string, (simulation: Simulation, choice: number) => void> = {
  reverseLists({ accounts, enquiries }) {
    accounts.reverse();
    enquiries.reverse();
  },
  renameLender(simulation, choice) {
    const account = takeAccount(simulation, choice);
    if (!account) return;
    const { lender } = account.options;
    for (const item of [account.options, ...simulation.enquiries]) {
      if (item.lender === lender) item.lender = `MERGED ${choice}`;
    }
  },
  renumberAccount(simulation, choice) {
    const account = takeAccount(simulation, choice);
    if (account) renumberAccount(simulation, account);
  },
  reissueCardAsSecondEntry(simulation, choice) {
    const card = takeCard(simulation, choice);
    if (card) reissueAsSecondEntry(simulation, card);
  },
  reissueCardAndSkipSameDayCard(simulation, choice) {
    const card = takeCard(simulation, choice);
    if (!card) return;
    const sameDayCard = takeAccount(
      simulation,
      choice,
      ({ isCard, options }) => isCard && options.openedOn === card.options.openedOn,
    );
    if (sameDayCard) sameDayCard.isSkippedThisMonth = true;
    if (choice % 3 === 0) renumberAccount(simulation, card);
    else reissueAsSecondEntry(simulation, card);
  },
  repayAccount(simulation, choice) {
    const account = takeAccount(simulation, choice);
    if (account) closeAccount(account, simulation.today, 0);
  },
  skipAccount(simulation, choice) {
    const account = takeAccount(simulation, choice);
    if (account) account.isSkippedThisMonth = true;
  },
  reportMonthAsCode(simulation, choice) {
    const account = takeAccount(simulation, choice);
    if (account) setLatestStatus(account, simulation.today, pickItem(['XXX', 'STD'], choice));
  },
  spendOnCard(simulation, choice) {
    const card = takeCard(simulation, choice);
    if (card)
      Object.assign(card.options, { balance: choice * 50, creditLimit: 50_000 + choice * 100 });
  },
  reviewCustomer(simulation, choice) {
    const account = takeAccount(simulation, choice);
    if (!account) return;
    // A name of its own, so that renaming another account's lender leaves the pair alone.
    account.options.lender = `REVIEWER ${issueSerialNumber(simulation)}`;
    simulation.enquiries.push(
      buildEnquiry(simulation.today, { lender: account.options.lender, purposeCode: '90' }),
    );
  },
  dropRepaidAccounts(simulation) {
    simulation.accounts = simulation.accounts.filter(
      ({ options }) => options.status !== 'closed' || options.balance !== 0,
    );
  },
  dropOldEnquiries(simulation) {
    const cutoffDay = addMonths(simulation.today, -3);
    simulation.enquiries = simulation.enquiries.filter(({ date }) => date && date > cutoffDay);
  },
  respellIdentity({ identity }, choice) {
    if (NAME_SPELLINGS.includes(identity.name)) identity.name = pickItem(NAME_SPELLINGS, choice);
    identity.addresses[0] = pickItem(ADDRESS_SPELLINGS, choice);
    identity.phones[0] = pickItem(PHONE_SPELLINGS, choice);
  },
  addOwnMobile({ identity, mobile }) {
    identity.phones.push(mobile.slice(-10));
  },
};

/**
 * Each lender opened two cards and two loans on one day. The loans differ only in their numbers,
 * and the cards also in the lender's entry of SECOND_CARD_DIFFERENCES.
 */
export function startSimulation(today: Day, mobile: string): Simulation {
  const accounts = LENDERS.flatMap((lender, index) => {
    const openedOn = addMonths('2025-01-05', index);
    return [
      { isCard: true, options: { lender, last4: `C10${index}`, openedOn } },
      {
        isCard: true,
        options: { lender, last4: `D10${index}`, openedOn, ...SECOND_CARD_DIFFERENCES[index] },
      },
      { isCard: false, options: { lender, last4: `A10${index}`, openedOn } },
      { isCard: false, options: { lender, last4: `B10${index}`, openedOn } },
    ];
  });
  return {
    today,
    mobile,
    serialNumber: 5000,
    accounts,
    availableAccounts: [],
    enquiries: [buildEnquiry('2026-11-20')],
    identity: {
      name: 'ASHA VERMA',
      birthDate: '1992-04-15',
      addresses: ADDRESS_SPELLINGS.slice(0, 1),
      phones: PHONE_SPELLINGS.slice(0, 1),
      emails: [],
    },
  };
}

/** Applies one month's events, and returns the alerts that they must raise. */
export function simulateMonth(
  simulation: Simulation,
  today: Day,
  events: { name: string; choice: number }[],
) {
  simulation.today = today;
  for (const account of simulation.accounts) account.isSkippedThisMonth = false;
  simulation.availableAccounts = simulation.accounts.filter(({ isReserved }) => !isReserved);

  const expectedAlerts = events.flatMap(({ name, choice }) => {
    HARMLESS_EVENTS[name]?.(simulation, choice);
    return PLANTED_EVENTS[name]?.(simulation, choice) ?? [];
  });
  for (const account of simulation.accounts) {
    if (!account.remainingLateCount) continue;
    setLatestStatus(account, today, 30);
    account.remainingLateCount -= 1;
  }
  return expectedAlerts;
}

export function buildCreditFile({ today, accounts, enquiries, identity }: Simulation) {
  const reportedAccounts = accounts
    .filter(({ isSkippedThisMonth }) => !isSkippedThisMonth)
    .flatMap(({ isCard, options, isListedTwice }) => {
      const account = isCard ? buildCard(today, options) : buildLoan(today, options);
      return isListedTwice ? [account, account] : [account];
    });
  return { score: 740, accounts: reportedAccounts, enquiries, identity };
}
