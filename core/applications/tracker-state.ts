// What the borrower is told, which depends on what has reached the lender as well as on the status.
import type { Application, Delivery, DeliveryStatus } from '../api/applications.ts';
import type { ApplicationStatus } from './status.ts';

export type DeliveryState = DeliveryStatus | 'retrying';

export type TrackerState =
  | ApplicationStatus
  | 'delivery-pending'
  | 'delivery-retrying'
  | 'delivery-failed'
  | 'rejected-without-reason'
  | 'withdrawn-unsent'
  | 'withdrawal-pending'
  | 'withdrawal-failed'
  | 'withdrawal-cancelled';

type TrackerFacts = Pick<
  Application,
  'status' | 'delivery' | 'withdrawalDelivery' | 'rejectionReason'
>;

export function getDeliveryState({ status, failureCount }: Delivery): DeliveryState {
  return status === 'pending' && failureCount > 0 ? 'retrying' : status;
}

export function getTrackerState(application: TrackerFacts): TrackerState {
  const { status, delivery, withdrawalDelivery, rejectionReason } = application;
  switch (status) {
    case 'submitted': {
      const state = getDeliveryState(delivery);
      return state === 'delivered' || state === 'cancelled' ? status : `delivery-${state}`;
    }
    case 'withdrawn':
      if (!withdrawalDelivery) return 'withdrawn-unsent';
      return withdrawalDelivery.status === 'delivered'
        ? status
        : `withdrawal-${withdrawalDelivery.status}`;
    case 'rejected':
      return rejectionReason === null ? 'rejected-without-reason' : status;
    default:
      return status;
  }
}
