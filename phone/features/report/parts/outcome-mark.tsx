import type { PaymentOutcome } from '@app/core/credit/payment-grid.ts';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconCircle, type IconComponent, type Tone } from '../../../ui/index.ts';

const OUTCOME_STYLES: Record<PaymentOutcome, { icon: IconComponent; tone: Tone }> = {
  'on-time': { icon: Check, tone: 'good' },
  late: { icon: Clock, tone: 'warning' },
  'very-late': { icon: X, tone: 'bad' },
  unreported: { icon: Minus, tone: 'neutral' },
  unknown: { icon: Info, tone: 'neutral' },
};

export function OutcomeMark({
  outcome,
  size,
}: {
  outcome: PaymentOutcome;
  size: number;
}): ReactNode {
  return <IconCircle {...OUTCOME_STYLES[outcome]} size={size} />;
}
