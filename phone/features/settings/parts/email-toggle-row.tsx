import { signInApi, type Account } from '@app/core/api/sign-in.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/use-api-mutation.ts';
import { useIsOnline } from '../../../api/use-is-online.ts';
import { useSession } from '../../../api/use-session.ts';
import { SwitchRow, useErrorToast, type IconComponent } from '../../../ui/index.ts';

interface EmailToggleRowProps {
  account: Account;
  name: 'emailCreditAlerts' | 'emailApplicationUpdates';
  icon: IconComponent;
}

export function EmailToggleRow({ account, name, icon }: EmailToggleRowProps): ReactNode {
  const { t } = useTranslation('settings');
  const isOnline = useIsOnline();
  const update = useApiMutation(signInApi.updatePreferences, {
    onSuccess: useSession().updateAccount,
    onError: useErrorToast(),
    scope: { id: 'preferences' },
  });
  return (
    <SwitchRow
      icon={icon}
      label={t(`emailToggles.${name}`)}
      hint={account.email === null ? t('emailToggles.needsEmail') : undefined}
      value={update.isPending ? update.variables.body[name] : account[name]}
      isDisabled={!isOnline}
      onChange={(isEnabled) => update.mutate({ body: { [name]: isEnabled } })}
    />
  );
}
