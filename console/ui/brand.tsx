import { commonText } from '@app/core/text/common.ts';
import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import logoUrl from './logo.svg';

export function Brand(): ReactNode {
  return (
    <Group gap="sm">
      <img src={logoUrl} alt="" width={38} height={38} />
      <div>
        <Text fw={600} size="lg" lh={1.15}>
          {commonText.en.appName}
        </Text>
        <Text size="xs" c="dimmed" lh={1.15}>
          Operations console
        </Text>
      </div>
    </Group>
  );
}
