import { roundRupees } from '../money.ts';
import { computeExactEmi, toMonthlyRate, type LoanTerms } from './annuity.ts';
import { computeCharge, type Charge } from './charges.ts';

export const PREPAYMENT_FREQUENCIES = ['once', 'monthly'] as const;
export const PREPAYMENT_REDUCTIONS = ['tenure', 'emi'] as const;

export interface Foreclosure {
  /** The number of the instalment with which the payment is made. Starts at 1. */
  afterInstalment: number;
  /** The lender's charge as a percentage of the principal repaid early, before GST. */
  chargePct: number;
}

export interface Prepayment extends Foreclosure {
  amount: number;
  /** `monthly` repeats the payment with every later instalment. */
  frequency: (typeof PREPAYMENT_FREQUENCIES)[number];
  reduction: (typeof PREPAYMENT_REDUCTIONS)[number];
}

/** Amounts are whole rupees. */
export interface PrepaymentOutcome {
  /** Principal repaid early. A prepayment is capped at the outstanding balance. */
  totalPrepaid: number;
  newTenureMonths: number;
  /** The instalment that follows the first prepayment, or 0 if that prepayment closes the loan. */
  nextInstalment: number;
  lastInstalment: number;
  originalInterest: number;
  newInterest: number;
  interestSaved: number;
  charge: Charge;
  /** Negative when `charge` exceeds `interestSaved`. */
  netSaving: number;
}

/** Unrounded. */
interface MonthlyPayment {
  interest: number;
  instalment: number;
  prepaid: number;
}

function simulatePayments(terms: LoanTerms, prepayment: Prepayment): MonthlyPayment[] {
  const { afterInstalment, frequency, reduction } = prepayment;
  const payments: MonthlyPayment[] = [];
  let emi = computeExactEmi(terms);
  let balance = terms.amount;

  for (let month = 1; month <= terms.tenureMonths && roundRupees(balance) > 0; month += 1) {
    const interest = balance * toMonthlyRate(terms.ratePa);
    const instalment = Math.min(emi, balance + interest);
    balance = balance + interest - instalment;

    const isDue = frequency === 'once' ? month === afterInstalment : month >= afterInstalment;
    const prepaid = isDue ? Math.min(prepayment.amount, balance) : 0;
    balance -= prepaid;
    payments.push({ interest, instalment, prepaid });

    const remainingMonths = terms.tenureMonths - month;
    if (reduction === 'emi' && remainingMonths > 0) {
      emi = computeExactEmi({ ...terms, amount: balance, tenureMonths: remainingMonths });
    }
  }
  return payments;
}

function sumPayments(payments: MonthlyPayment[], key: keyof MonthlyPayment): number {
  return roundRupees(payments.reduce((total, payment) => total + payment[key], 0));
}

export function planPrepayment(terms: LoanTerms, prepayment: Prepayment): PrepaymentOutcome {
  const payments = simulatePayments(terms, prepayment);
  const originalInterest = roundRupees(computeExactEmi(terms) * terms.tenureMonths - terms.amount);
  const newInterest = sumPayments(payments, 'interest');
  const interestSaved = originalInterest - newInterest;
  const totalPrepaid = sumPayments(payments, 'prepaid');
  const charge = computeCharge(totalPrepaid, prepayment.chargePct);
  return {
    totalPrepaid,
    newTenureMonths: payments.length,
    nextInstalment: roundRupees(payments[prepayment.afterInstalment]?.instalment ?? 0),
    lastInstalment: roundRupees(payments.at(-1)?.instalment ?? 0),
    originalInterest,
    newInterest,
    interestSaved,
    charge,
    netSaving: interestSaved - charge.total,
  };
}

/** A foreclosure is a single prepayment of the whole outstanding balance. */
export function planForeclosure(terms: LoanTerms, foreclosure: Foreclosure): PrepaymentOutcome {
  return planPrepayment(terms, {
    ...foreclosure,
    amount: terms.amount,
    frequency: 'once',
    reduction: 'tenure',
  });
}
