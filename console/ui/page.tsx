import { Anchor, Group, Paper, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

interface SectionProps {
  title: string;
  description?: string;
  actions?: ReactNode;
  children?: ReactNode;
}

function Header({
  title,
  description,
  actions,
  order,
}: SectionProps & { order: 1 | 2 }): ReactNode {
  return (
    <Group justify="space-between" align="flex-start" wrap="nowrap" gap="xl">
      <div>
        <Title order={order}>{title}</Title>
        {description && <Text c="dimmed">{description}</Text>}
      </div>
      <Group gap="xs" flex="none">
        {actions}
      </Group>
    </Group>
  );
}

export function Page({
  parent,
  children,
  ...header
}: SectionProps & { parent?: { label: string; path: string } }): ReactNode {
  return (
    <Stack maw={1200} mx="auto">
      <title>{`${header.title} · Operations console`}</title>
      <div>
        {parent && <TextLink to={parent.path}>‹ {parent.label}</TextLink>}
        <Header {...header} order={1} />
      </div>
      {children}
    </Stack>
  );
}

export function Card({ title, children, ...header }: Partial<SectionProps>): ReactNode {
  return (
    <Paper component="section" withBorder radius="lg" p="lg">
      <Stack gap="sm">
        {title && <Header {...header} title={title} order={2} />}
        {children}
      </Stack>
    </Paper>
  );
}

export function TextLink(props: { to: string; children: ReactNode }): ReactNode {
  return <Anchor component={Link} size="sm" fw={600} {...props} />;
}
