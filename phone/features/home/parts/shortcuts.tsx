import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Caption, Icon, RADII, Row, SPACING, Touchable, useTheme } from '../../../ui/index.ts';

const SHORTCUTS = [
  { name: 'report', icon: FileText },
  { name: 'plan', icon: TrendingUp },
  { name: 'offers', icon: Landmark },
  { name: 'calculator', icon: Calculator },
] as const;

/** At normal text size, a narrower window gets two rows. */
const MIN_SINGLE_ROW_WIDTH = 340;

export function Shortcuts({ isEligible }: { isEligible: boolean }): ReactNode {
  const { t } = useTranslation('home');
  const { colors, tints } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < MIN_SINGLE_ROW_WIDTH ? '40%' : '20%';

  return (
    <Row gap="sm" align="stretch" canWrap>
      {SHORTCUTS.map(({ name, icon }) => {
        const isDisabled = name === 'offers' && !isEligible;
        const backgroundColor = isDisabled ? tints.neutral : colors.card;
        return (
          <Touchable
            key={name}
            disabled={isDisabled}
            onPress={() => router.navigate(`/${name}`)}
            style={[styles.shortcut, { flexBasis, backgroundColor, borderColor: colors.line }]}
          >
            {isDisabled ? <Icon icon={Lock} color="muted" /> : <Icon icon={icon} color="action" />}
            <Caption color={isDisabled ? 'muted' : 'text'}>{t(`shortcuts.${name}`)}</Caption>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
});
