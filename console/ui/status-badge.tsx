import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { formatCode, formatCount } from './format.ts';

const STATUS_COLORS: Record<string, string> = {
  active: 'green',
  answered: 'green',
  approved: 'green',
  disbursed: 'green',
  resolved: 'green',
  verified: 'green',
  paused: 'yellow',
  overdue: 'red',
  rejected: 'red',
};

export function StatusBadge({ status }: { status: string }): ReactNode {
  return <Badge color={STATUS_COLORS[status] ?? 'gray'}>{formatCode(status)}</Badge>;
}

export function DeadlineBadge({ daysLeft }: { daysLeft: number }): ReactNode {
  if (daysLeft < 0) return <Badge color="red">{formatCount(-daysLeft, 'day')} overdue</Badge>;
  if (daysLeft === 0) return <Badge color="yellow">Due today</Badge>;
  return <Badge color="gray">{formatCount(daysLeft, 'day')} left</Badge>;
}
