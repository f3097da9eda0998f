import { signInApi, type Device } from '@app/core/api/sign-in.ts';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/use-api-mutation.ts';
import { useApiQuery } from '../../api/use-api-query.ts';
import {
  Badge,
  Button,
  Caption,
  Card,
  Heading,
  IconCircle,
  QueryScreen,
  Row,
  showToast,
  Stack,
  Text,
  useErrorToast,
} from '../../ui/index.ts';
import { SignOutButton } from '../sign-in/parts/sign-out-button.tsx';

function RemoteSignOutButton({ device: { id, name } }: { device: Device }): ReactNode {
  const { t } = useTranslation('privacy', { keyPrefix: 'devices' });
  const signOut = useApiMutation(signInApi.signOutDevice, {
    invalidates: [signInApi.listDevices],
    onSuccess: () => showToast(t('signedOut', { name })),
    onError: useErrorToast(),
  });
  return (
    <Button
      variant="secondary"
      label={t('signOut')}
      accessibilityLabel={t('signOutLabel', { name })}
      requiresNetwork
      isBusy={signOut.isPending}
      onPress={() => signOut.mutate({ params: { deviceId: id } })}
    />
  );
}

function DeviceCard({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation('privacy', { keyPrefix: 'devices' });
  const { name, signedInAt, lastActiveAt, isCurrent } = device;
  return (
    <Card gap="md">
      <Row gap="md" align="flex-start">
        <IconCircle icon={Smartphone} />
        <Stack flex={1} gap="none">
          <Row justify="space-between" canWrap>
            <Heading>{name}</Heading>
            {isCurrent && <Badge tone="good" label={t('current')} />}
          </Row>
          <Caption>{t('signedInOn', { signedInAt })}</Caption>
          <Caption>{t('lastActiveOn', { lastActiveAt })}</Caption>
        </Stack>
      </Row>
      {isCurrent ? <SignOutButton variant="secondary" /> : <RemoteSignOutButton device={device} />}
    </Card>
  );
}

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation('privacy', { keyPrefix: 'devices' });
  const query = useApiQuery(signInApi.listDevices);
  return (
    <QueryScreen title={t('title')} query={query}>
      {({ devices }) => (
        <>
          <Text color="muted">{t('introduction')}</Text>
          {devices
            .toSorted((first, second) => Number(second.isCurrent) - Number(first.isCurrent))
            .map((device) => (
              <DeviceCard key={device.id} device={device} />
            ))}
        </>
      )}
    </QueryScreen>
  );
}
