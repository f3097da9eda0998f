import type { Environment } from '../environment.ts';
import type { PhoneServer } from '../phone-server.ts';
import { GATEWAY_MODES } from '../stand-ins/browser-gateway.ts';
import { BUREAU_MODES } from '../stand-ins/bureau/behaviour.ts';
import { CHALLENGE_KINDS } from '../stand-ins/bureau/challenges.ts';
import type { LenderStandIn } from '../stand-ins/lenders/lender.ts';
import {
  NORMAL_BEHAVIOUR,
  type LenderBehaviour,
  type ReceivedApplication,
} from '../stand-ins/lenders/state.ts';

/** Longer than the 3 seconds that a lender has for a quote. */
const SLOW_LENDER_DELAY_MS = 5000;
const COUNTER_OFFER_SHARE = 0.75;

export interface ControlTargets {
  environment: Environment;
  phone: Pick<PhoneServer, 'browserUrl' | 'gateway'>;
}

export interface Control {
  label: string;
  /** Undefined for a one-off action. */
  isActive?: boolean;
  run(): unknown;
}

export interface ControlRow {
  /** Identifies the row in a form submission, so it is unique and does not change. */
  name: string;
  detail?: string;
  controls: Control[];
}

function listGeneralRows({ environment, phone: { gateway } }: ControlTargets): ControlRow[] {
  const { clock } = environment;
  const createClockControl = (label: string, moveClock: () => void): Control => ({
    label,
    run() {
      moveClock();
      return environment.runDueWork();
    },
  });
  return [
    {
      name: 'Clock',
      detail: clock.getToday(),
      controls: [
        createClockControl('Move on a day', () => clock.advanceDays(1)),
        createClockControl('Move on a month', () => clock.advanceMonths(1)),
      ],
    },
    {
      name: "The app's connection",
      controls: GATEWAY_MODES.map((mode) => ({
        label: mode,
        isActive: gateway.mode === mode,
        run: () => (gateway.mode = mode),
      })),
    },
    {
      name: 'Sign-in limits',
      controls: [{ label: 'Reset', run: () => environment.resetRateLimits() }],
    },
  ];
}

function listBureauRows({ bureau }: Environment): ControlRow[] {
  const { behaviour } = bureau;
  const findsNoRecord = behaviour.failureCode === 'NO_HIT';
  const customersByPan = new Map(
    bureau
      .listCustomers()
      .toSorted((left, right) => left.mobile.localeCompare(right.mobile))
      .map((customer) => [customer.pan, customer]),
  );
  return [
    {
      name: 'Availability',
      controls: BUREAU_MODES.map((mode) => ({
        label: mode,
        isActive: behaviour.mode === mode,
        run: () => (behaviour.mode = mode),
      })),
    },
    {
      name: 'Identity challenge',
      controls: [
        ...CHALLENGE_KINDS.map((kind) => ({
          label: kind,
          isActive: behaviour.challengeKind === kind,
          run: () => (behaviour.challengeKind = kind),
        })),
        {
          label: 'Also on refresh',
          isActive: behaviour.challengesOnRefresh,
          run: () => (behaviour.challengesOnRefresh = !behaviour.challengesOnRefresh),
        },
        {
          label: 'No record found',
          isActive: findsNoRecord,
          run: () => (behaviour.failureCode = findsNoRecord ? null : 'NO_HIT'),
        },
      ],
    },
    ...customersByPan.values().map(({ pan, name, mobile }) => ({
      name: `Next report of ${pan}`,
      detail: `${name}, ${mobile}`,
      controls: [
        { label: 'Plant an enquiry', run: () => bureau.plantEnquiry(pan) },
        { label: 'Plant an account', run: () => bureau.plantAccount(pan) },
      ],
    })),
  ];
}

function createLenderRow(lender: LenderStandIn): ControlRow {
  function createToggle<Field extends keyof LenderBehaviour>(
    label: string,
    field: Field,
    value: LenderBehaviour[Field],
  ): Control {
    const isActive = lender.behaviour[field] === value;
    return {
      label,
      isActive,
      run: () => lender.setBehaviour({ [field]: isActive ? NORMAL_BEHAVIOUR[field] : value }),
    };
  }
  return {
    name: lender.name,
    controls: [
      createToggle('Slow', 'delayMs', SLOW_LENDER_DELAY_MS),
      createToggle('Down', 'availability', 'down'),
      createToggle('Quote 40% APR', 'isQuotingExcessiveApr', true),
      createToggle('Hold', 'isHolding', true),
    ],
  };
}

function createApplicationRow(lender: LenderStandIn, application: ReceivedApplication): ControlRow {
  const { applicationId, offer, reference, applicantName, status } = application;
  const counterOffer = { amount: Math.round(offer.amount * COUNTER_OFFER_SHARE) };
  return {
    name: reference,
    detail: `${applicantName} at ${lender.name}: ${status}`,
    controls: [
      { label: 'Review', run: () => lender.reviewApplication(applicationId) },
      { label: 'Approve', run: () => lender.approveApplication(applicationId, 'kyc') },
      { label: 'Disburse', run: () => lender.disburseLoan(applicationId) },
      { label: 'Reject', run: () => lender.rejectApplication(applicationId) },
      {
        label: 'Counter-offer',
        run: () => lender.rejectApplication(applicationId, { counterOffer }),
      },
      { label: 'Reply', run: () => lender.sendReply(applicationId) },
    ],
  };
}

/** Returns the rows of each section, by its title, for the stand-ins' current state. */
export function listControls(targets: ControlTargets): Record<string, ControlRow[]> {
  const lenders = targets.environment.lenders.all;
  return {
    General: listGeneralRows(targets),
    Applications: lenders.flatMap((lender) =>
      lender.listApplications().map((application) => createApplicationRow(lender, application)),
    ),
    Lenders: lenders.map(createLenderRow),
    Bureau: listBureauRows(targets.environment),
  };
}
