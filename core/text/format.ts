import { splitDay, toDay, type Day, type Month } from '../calendar.ts';
import type { Language } from './define-text.ts';

// prettier-ignore
export const MONTH_NAMES: Record<Language, string[]> = {
  en: ['January', 'February', 'March', 'April', 'May', 'June', 'July', 'August', 'September', 'October', 'November', 'December'],
  hi: ['जनवरी', 'फरवरी', 'मार्च', 'अप्रैल', 'मई', 'जून', 'जुलाई', 'अगस्त', 'सितंबर', 'अक्टूबर', 'नवंबर', 'दिसंबर'],
};

/** `Jan` or `जनवरी`. Everyday Hindi does not abbreviate months. */
export function formatMonthName(month: Day | Month, language: Language): string {
  const name = MONTH_NAMES[language][splitDay(month).month - 1] ?? '';
  return language === 'en' ? name.slice(0, 3) : name;
}

/** `Jan 2027` */
export function formatMonth(month: Day | Month, language: Language): string {
  return `${formatMonthName(month, language)} ${splitDay(month).year}`;
}

/** `2 Jan`, from a Day or an ISO timestamp. */
export function formatShortDay(dayOrTimestamp: string, language: Language): string {
  const day = toDay(dayOrTimestamp);
  return `${splitDay(day).dayOfMonth} ${formatMonthName(day, language)}`;
}

/** `2 Jan 2027`, from a Day or an ISO timestamp. */
export function formatDay(dayOrTimestamp: string, language: Language): string {
  const day = toDay(dayOrTimestamp);
  return `${splitDay(day).dayOfMonth} ${formatMonth(day, language)}`;
}
