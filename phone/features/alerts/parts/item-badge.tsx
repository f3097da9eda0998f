import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../ui/index.ts';
import { DisputeBadge } from '../../disputes/parts/dispute-badge.tsx';
import { useItemStateQuery } from '../queries.ts';

/** Says that an account or enquiry is disputed or marked as own. Otherwise renders nothing. */
export function ItemBadge({ itemId }: { itemId: string }): ReactNode {
  const { t } = useTranslation('alerts');
  const { data: state } = useItemStateQuery(itemId);
  if (state?.openDispute) return <DisputeBadge status={state.openDispute.status} />;
  return state?.isMine && <Badge tone="good" icon={Check} label={t('item.isMine')} />;
}
