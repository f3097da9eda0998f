import { ApiError, type ErrorParams } from '@app/core/api/errors.ts';
import { NAMESPACES } from '@app/core/text/resources.ts';
import { useTranslation } from 'react-i18next';
import { ServerUnreachableError } from './errors.ts';

/** Returns a function that gives the sentence for any failure, from `errors.<code>`. */
export function useErrorText(): (error: unknown) => string {
  const { t, i18n } = useTranslation('device');
  return (error) => {
    if (error instanceof ServerUnreachableError) return t('errors.server-unreachable');
    const defaultValue = t('errors.unexpected');
    if (!(error instanceof ApiError)) return defaultValue;
    return i18n.t(`errors.${error.code}`, { ...error.params, ns: NAMESPACES, defaultValue });
  };
}

/** Returns a function that gives the sentence for a field's problem, from `problems.<code>`. */
export function useProblemText(): (problem: string, params?: ErrorParams) => string {
  const { t, i18n } = useTranslation('device');
  return (problem, params) =>
    i18n.t(`problems.${problem}`, {
      ...params,
      ns: NAMESPACES,
      defaultValue: t('problems.invalid'),
    });
}
