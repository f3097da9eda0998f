import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow, useErrorToast } from '../../../ui/index.ts';
import { useIsBiometricsEnrolled } from '../queries.ts';
import { useAuthenticate, useLockSetting } from '../use-app-lock.ts';

export function AppLockRow(): ReactNode {
  const { t } = useTranslation('device');
  const [isEnabled, saveIsEnabled] = useLockSetting();
  const isEnrolled = useIsBiometricsEnrolled();
  const authenticate = useAuthenticate();
  const showError = useErrorToast();

  /** A prompt before enabling proves that the borrower can get back in. */
  async function changeSetting(shouldEnable: boolean): Promise<void> {
    if (!shouldEnable || (await authenticate())) await saveIsEnabled(shouldEnable);
  }

  return (
    <SwitchRow
      icon={LockKeyhole}
      label={t('lock.setting')}
      hint={t(isEnrolled ? 'lock.settingHint' : 'lock.settingUnavailable')}
      value={isEnabled}
      isDisabled={!isEnrolled && !isEnabled}
      onChange={(shouldEnable) => void changeSetting(shouldEnable).catch(showError)}
    />
  );
}
