import BookOpen from 'lucide-react-native/icons/book-open';
import Flag from 'lucide-react-native/icons/flag';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import SearchCheck from 'lucide-react-native/icons/search-check';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, Section } from '../../../ui/index.ts';
import { openPlannerTool } from './route-params.ts';
import type { ScenarioForm } from './scenario-fields.tsx';

/** These validate the loan against their own limits, so they open with the text as typed. */
const TOOLS = [
  { name: 'prepayment', path: '/planner/prepayment', icon: HandCoins },
  { name: 'foreclosure', path: '/planner/foreclosure', icon: Flag },
  { name: 'affordability', path: '/planner/affordability', icon: Wallet },
  { name: 'quoteCheck', path: '/planner/quote-check', icon: SearchCheck },
  { name: 'example', path: '/planner/example', icon: BookOpen },
] as const;

export function ToolLinks({ form }: { form: ScenarioForm }): ReactNode {
  const { t } = useTranslation('calculator');
  return (
    <Section title={t('toolsTitle')}>
      <ListCard>
        {TOOLS.map(({ name, path, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`${name}.title`)}
            subtitle={t(`${name}.description`)}
            onPress={() => openPlannerTool(path, form.getValues())}
          />
        ))}
      </ListCard>
    </Section>
  );
}
