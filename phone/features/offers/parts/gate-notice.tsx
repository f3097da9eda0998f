import type { OfferGate } from '@app/core/api/offers.ts';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Gauge from 'lucide-react-native/icons/gauge';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ListCard, ListRow } from '../../../ui/index.ts';
import { EligibilityGapList } from '../../profile/parts/eligibility-gaps.tsx';

const NOTICES = {
  profile: { icon: UserRound, path: '/profile' },
  consent: { icon: ShieldCheck, path: '/privacy' },
  eligibility: { icon: UserRound, path: '/profile' },
  documents: { icon: FileUp, path: '/documents' },
  'bureau-result': { icon: Gauge, path: '/check-score' },
  outdated: { icon: Gauge, path: '/' },
} as const;

export function GateNotice({ gate }: { gate: OfferGate }): ReactNode {
  const { t } = useTranslation('offers');
  const noticeName = gate.kind === 'bureau-result' && gate.isOutdated ? 'outdated' : gate.kind;
  const { icon, path } = NOTICES[noticeName];
  return (
    <EmptyState
      icon={icon}
      title={t(`gates.${noticeName}.title`)}
      message={t(`gates.${noticeName}.body`)}
    >
      {gate.kind === 'eligibility' && <EligibilityGapList gaps={gate.gaps} />}
      {gate.kind === 'documents' && (
        <ListCard>
          {gate.missingKinds.map((kind) => (
            <ListRow key={kind} icon={FileUp} title={t(`gates.missing.${kind}`)} />
          ))}
        </ListCard>
      )}
      <Button label={t(`gates.${noticeName}.action`)} onPress={() => router.navigate(path)} />
    </EmptyState>
  );
}
