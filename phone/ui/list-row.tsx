import { router, type Href } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon, type IconComponent } from './icon.tsx';
import { Row, Stack } from './layout.tsx';
import { Caption, Text } from './text.tsx';
import { MIN_TARGET_SIZE, SPACING } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** A value or badge. It may be a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, icon, trailing, onPress }: ListRowProps): ReactNode {
  const content = (
    <Row style={{ minHeight: MIN_TARGET_SIZE, paddingVertical: SPACING.md }}>
      {icon && <Icon icon={icon} color="action" />}
      <Stack gap="none" flex={1} style={{ minWidth: '35%' }}>
        <Text isBold>{title}</Text>
        {subtitle !== undefined && <Caption>{subtitle}</Caption>}
      </Stack>
      {Boolean(trailing) && <Row style={{ flexShrink: 1 }}>{trailing}</Row>}
      {onPress && <Icon icon={ChevronRight} color="muted" size={20} />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

/** A row that opens another screen. */
export function LinkRow({
  href,
  ...props
}: Omit<ListRowProps, 'onPress'> & { href: Href }): ReactNode {
  return <ListRow {...props} onPress={() => router.navigate(href)} />;
}
