import type { Tip } from '@app/core/credit/monitoring/tips.ts';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Collapsible, ListCard, Section, Text } from '../../../ui/index.ts';

export function TipList({ tips: [firstTip, ...otherTips] }: { tips: Tip[] }): ReactNode {
  const { t } = useTranslation('alerts');
  return (
    <Section title={t('tipsTitle')}>
      {firstTip && (
        <Banner
          tone="action"
          icon={ShieldCheck}
          title={t(`tips.${firstTip}.title`)}
          message={t(`tips.${firstTip}.body`)}
        />
      )}
      <ListCard>
        {otherTips.map((tip) => (
          <Collapsible key={tip} title={t(`tips.${tip}.title`)}>
            <Text>{t(`tips.${tip}.body`)}</Text>
          </Collapsible>
        ))}
      </ListCard>
    </Section>
  );
}
