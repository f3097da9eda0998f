import type { Notification, NotificationSubject } from '@app/core/api/notifications.ts';
import { formatDay } from '@app/core/text/format.ts';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileText from 'lucide-react-native/icons/file-text';
import Files from 'lucide-react-native/icons/files';
import Gauge from 'lucide-react-native/icons/gauge';
import Inbox from 'lucide-react-native/icons/inbox';
import Landmark from 'lucide-react-native/icons/landmark';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../api/use-language.ts';
import {
  Badge,
  Caption,
  Card,
  IconCircle,
  Row,
  Stack,
  Text,
  type IconComponent,
} from '../../../ui/index.ts';
import { useNotificationText } from './use-notification-text.ts';

/** Partial, because a newer server can send a kind that this version lacks. */
const SUBJECT_ICONS: Partial<Record<NotificationSubject['kind'], IconComponent>> = {
  alerts: TriangleAlert,
  application: Landmark,
  'check-score': Gauge,
  'closed-loans': BadgeCheck,
  complaint: LifeBuoy,
  dispute: Scale,
  documents: Files,
  privacy: ShieldCheck,
  profile: UserRound,
  report: FileText,
};

interface NotificationCardProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationCard({ notification, onPress }: NotificationCardProps): ReactNode {
  const { t } = useTranslation('notifications');
  const { language } = useLanguage();
  const { title, body } = useNotificationText()(notification);
  const { subject, createdAt, isRead } = notification;
  return (
    <Card hasChevron={false} onPress={onPress}>
      <Row align="flex-start">
        <IconCircle
          icon={SUBJECT_ICONS[subject.kind] ?? Inbox}
          tone={isRead ? 'neutral' : 'action'}
        />
        <Stack gap="xs" flex={1}>
          <Text isBold={!isRead}>{title}</Text>
          <Caption>{body}</Caption>
          <Row gap="sm" canWrap>
            {!isRead && <Badge tone="action" label={t('unread')} />}
            <Caption>{formatDay(createdAt, language)}</Caption>
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
