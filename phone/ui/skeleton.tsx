import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './card.tsx';
import { Stack } from './layout.tsx';
import { RADII, useTheme } from './theme.ts';

const LINE_SIZES = [
  { width: '35%', height: 14 },
  { width: '65%', height: 28 },
  { width: '90%', height: 14 },
] as const;

export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactNode {
  const { t } = useTranslation();
  const { tints } = useTheme();
  return (
    <Stack accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} gap="md" style={{ opacity: 1 - index / (cardCount + 1) }}>
          {LINE_SIZES.map((size) => (
            <View
              key={size.width}
              style={[size, { borderRadius: RADII.small, backgroundColor: tints.neutral }]}
            />
          ))}
        </Card>
      ))}
    </Stack>
  );
}
