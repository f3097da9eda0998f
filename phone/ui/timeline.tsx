import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconComponent } from './icon.tsx';
import { Row, Stack } from './layout.tsx';
import { Caption, Text } from './text.tsx';
import { SPACING, useTheme, type ColorName } from './theme.ts';

export interface TimelineStep {
  title: string;
  detail?: string;
  state: 'done' | 'current' | 'upcoming' | 'stopped';
}

const MARKERS: Record<TimelineStep['state'], { icon: IconComponent; color: ColorName }> = {
  done: { icon: CircleCheck, color: 'action' },
  current: { icon: CircleDot, color: 'action' },
  upcoming: { icon: Circle, color: 'outline' },
  stopped: { icon: CircleX, color: 'bad' },
};

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="list">
      {steps.map(({ title, detail, state }, index) => {
        const isLast = index === steps.length - 1;
        const connectorColor = state === 'done' ? colors.action : colors.line;
        return (
          <Row key={index} role="listitem" accessible align="stretch">
            <Stack role="img" aria-label={t(`stepStates.${state}`)} gap="none" align="center">
              <Icon {...MARKERS[state]} size={24} />
              {!isLast && <View style={{ flex: 1, width: 2, backgroundColor: connectorColor }} />}
            </Stack>
            <Stack gap="none" flex={1} style={!isLast && { paddingBottom: SPACING.lg }}>
              <Text isBold={state !== 'upcoming'} color={state === 'upcoming' ? 'muted' : 'text'}>
                {title}
              </Text>
              {detail !== undefined && <Caption>{detail}</Caption>}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}
