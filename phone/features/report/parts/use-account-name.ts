import { getTypeNameKey, isReviewEnquiry } from '@app/core/credit/codes.ts';
import type { ReportAccount, ReportEnquiry } from '@app/core/credit/report.ts';
import { useTranslation } from 'react-i18next';

/** Returns a function that gives "Credit card" for "10". An unknown code is shown as it is. */
function useAccountTypeName(): (typeCode: string | null) => string {
  const { t } = useTranslation('report');
  return (typeCode) => {
    if (typeCode === null) return t('unspecifiedType');
    const defaultValue = t('unknownType', { code: typeCode });
    return t(`accountTypes.${getTypeNameKey(typeCode)}`, { defaultValue });
  };
}

/** Returns a function that gives "Credit card ending 4417". */
export function useAccountName(): (account: Pick<ReportAccount, 'typeCode' | 'last4'>) => string {
  const { t } = useTranslation('report');
  const getTypeName = useAccountTypeName();
  return ({ typeCode, last4 }) => {
    const type = getTypeName(typeCode);
    return last4 === null ? type : t('accountName', { type, last4 });
  };
}

/** Returns a function that gives what an enquiry was for, such as "Personal loan". */
export function useEnquiryPurpose(): (enquiry: Pick<ReportEnquiry, 'purposeCode'>) => string {
  const { t } = useTranslation('report');
  const getTypeName = useAccountTypeName();
  return (enquiry) =>
    isReviewEnquiry(enquiry) ? t('reviewPurpose') : getTypeName(enquiry.purposeCode);
}
