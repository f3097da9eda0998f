import { openSettings } from 'expo-linking';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../ui/index.ts';
import { useNotificationPermission } from '../queries.ts';

/** Mirrors the system's permission, which only the system settings change once it is decided. */
export function PhoneNotificationsRow(): ReactNode {
  const { t } = useTranslation('device');
  const { permission, requestPermission } = useNotificationPermission();
  return (
    <SwitchRow
      icon={BellRing}
      label={t('phoneNotifications.setting')}
      hint={t(`phoneNotifications.${permission}`)}
      value={permission === 'granted'}
      onChange={() => (permission === 'undetermined' ? requestPermission() : void openSettings())}
    />
  );
}
