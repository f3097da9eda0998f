// Device state that the user can change in the system settings. It is read again on each return.
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePorts, type NotificationPermission } from '../../ports.ts';

const PERMISSION_QUERY_KEY = ['device', 'notificationPermission'];

export function useIsBiometricsEnrolled(): boolean {
  const { biometrics } = usePorts();
  const { data: isEnrolled = true } = useQuery({
    queryKey: ['device', 'isBiometricsEnrolled'],
    queryFn: biometrics.isEnrolled,
    networkMode: 'always',
  });
  return isEnrolled;
}

export function useNotificationPermission(): {
  permission: NotificationPermission;
  requestPermission: () => void;
} {
  const { notifications } = usePorts();
  const { t } = useTranslation('device');
  const queryClient = useQueryClient();
  const { data: permission = 'undetermined' } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: notifications.getPermission,
    networkMode: 'always',
  });
  const request = useMutation({
    mutationFn: () => notifications.requestPermission(t('phoneNotifications.channel')),
    onSuccess: (answer) => queryClient.setQueryData(PERMISSION_QUERY_KEY, answer),
  });
  return { permission, requestPermission: request.mutate };
}
