import { needsAnswer, type Alert } from '@app/core/api/alerts.ts';
import type { ReactNode } from 'react';
import { EarlierAlertCard } from './earlier-alert-card.tsx';
import { OpenAlertCard } from './open-alert-card.tsx';

export function AlertCard({ alert }: { alert: Alert }): ReactNode {
  return needsAnswer(alert) ? <OpenAlertCard alert={alert} /> : <EarlierAlertCard alert={alert} />;
}
