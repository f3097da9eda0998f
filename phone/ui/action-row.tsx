import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import type { ButtonProps } from './button.tsx';
import { Icon } from './icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { SPACING } from './theme.ts';
import { Touchable } from './touchable.tsx';

type ActionRowProps = Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'icon' | 'onPress'>;

/** A full-width link in the action colour, usually the last line of a card. */
export function ActionRow({
  label,
  accessibilityLabel,
  icon = ChevronRight,
  onPress,
}: ActionRowProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={{ justifyContent: 'center', paddingVertical: SPACING.sm }}
    >
      <Row justify="space-between">
        <Text isBold color="action">
          {label}
        </Text>
        <Icon icon={icon} color="action" size={20} />
      </Row>
    </Touchable>
  );
}
