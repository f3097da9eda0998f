import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useErrorText } from '../api/use-error-text.ts';
import { Icon, type IconComponent } from './icon.tsx';
import { Row, Stack } from './layout.tsx';
import { Caption, Text } from './text.tsx';
import { getToneColor, RADII, SPACING, useTheme, type Tone } from './theme.ts';
import { useAnnouncement } from './use-announcement.ts';

interface BannerProps {
  tone?: Tone;
  title?: string;
  message?: string;
  icon?: IconComponent;
  /** Further lines or a link button, under the message. */
  children?: ReactNode;
}

const TONE_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  action: Info,
  good: CircleCheck,
  warning: TriangleAlert,
  bad: CircleAlert,
};

export function Banner({
  tone = 'neutral',
  title,
  message,
  icon,
  children,
}: BannerProps): ReactNode {
  const { tints } = useTheme();
  return (
    <Row
      role={tone === 'bad' ? 'alert' : undefined}
      align="flex-start"
      style={{ padding: SPACING.md, borderRadius: RADII.control, backgroundColor: tints[tone] }}
    >
      <Icon icon={icon ?? TONE_ICONS[tone]} color={getToneColor(tone)} size={20} />
      <Stack gap="none" flex={1} align="flex-start">
        {title !== undefined && <Text isBold>{title}</Text>}
        {message !== undefined && <Caption color="text">{message}</Caption>}
        {children}
      </Stack>
    </Row>
  );
}

/** Explains a failed request. Renders nothing while `error` is null or undefined. */
export function ErrorBanner({ error, message }: { error: unknown; message?: string }): ReactNode {
  const getErrorText = useErrorText();
  const errorText = error ? (message ?? getErrorText(error)) : undefined;
  useAnnouncement(errorText);
  return errorText !== undefined && <Banner tone="bad" message={errorText} />;
}
