/** Larger than float error at loan magnitudes, smaller than any real distance from a half. */
const FLOAT_TOLERANCE = 1e-7;

/** Rounds down to whole rupees, except where float error leaves an integer just below itself. */
export function floorRupees(amount: number): number {
  return Math.floor(amount + FLOAT_TOLERANCE);
}

/** Rounds half-up to whole rupees, also when float error leaves an exact half just below .5. */
export function roundRupees(amount: number): number {
  return floorRupees(amount + 0.5);
}

/** Rounds half-up to two decimal places. */
export function roundPercent(percent: number): number {
  return roundRupees(percent * 100) / 100;
}

/** Groups digits as 1,23,456. Hermes' Intl does not group by lakh on every device. */
export function groupDigits(wholeNumber: number): string {
  return String(wholeNumber).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}

export function formatRupees(amount: number): string {
  const rupees = roundRupees(Math.abs(amount));
  const sign = amount < 0 && rupees > 0 ? '−' : '';
  return `${sign}₹${groupDigits(rupees)}`;
}

/** Formats a non-negative amount as ₹8,884.88. */
export function formatRupeesWithPaise(amount: number): string {
  const paise = roundRupees(amount * 100);
  return `${formatRupees(Math.floor(paise / 100))}.${String(paise % 100).padStart(2, '0')}`;
}

export function formatPercent(percent: number): string {
  return `${roundPercent(percent)}%`;
}
