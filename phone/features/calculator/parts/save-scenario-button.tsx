import {
  isSameScenario,
  MAX_SAVED_SCENARIOS,
  scenarioSchema,
  type Scenario,
} from '@app/core/loan/scenario.ts';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Caption,
  ListCard,
  ListRow,
  Sheet,
  useOpenState,
  useParsedValues,
} from '../../../ui/index.ts';
import { useScenarioParams } from './route-params.ts';
import { useSavedScenarios } from '../use-saved-scenarios.ts';
import type { ScenarioForm } from './scenario-fields.tsx';

/** Returns the route's lender name only while `scenario` still has the terms of that offer. */
function useOfferLenderName(scenario: Scenario | undefined): string | undefined {
  const params = useScenarioParams();
  const offer = scenarioSchema.safeParse(params).data;
  return scenario && offer && isSameScenario(scenario, offer) ? params.lenderName : undefined;
}

function ReplacementList({ onSelect }: { onSelect: (id: number) => void }): ReactNode {
  const { t } = useTranslation('calculator');
  const { savedScenarios } = useSavedScenarios();
  return (
    <>
      <Caption>{t('scenarios.hint', { maxCount: MAX_SAVED_SCENARIOS })}</Caption>
      <ListCard>
        {savedScenarios.map((saved) => (
          <ListRow
            key={saved.id}
            title={saved.name}
            subtitle={t('terms', saved.scenario)}
            onPress={() => onSelect(saved.id)}
          />
        ))}
      </ListCard>
    </>
  );
}

export function SaveScenarioButton({ form }: { form: ScenarioForm }): ReactNode {
  const { t } = useTranslation('calculator');
  const scenario = useParsedValues(form);
  const lenderName = useOfferLenderName(scenario);
  const { savedScenarios, unusedId, saveScenario } = useSavedScenarios();
  const replaceSheet = useOpenState();
  const isSaved =
    scenario !== undefined &&
    savedScenarios.some(
      (saved) => saved.lenderName === lenderName && isSameScenario(saved.scenario, scenario),
    );

  function saveWithId(id: number): void {
    replaceSheet.close();
    if (scenario) saveScenario(id, scenario, lenderName);
  }

  return (
    <>
      <Button
        label={isSaved ? t('scenarios.saved') : t('scenarios.save')}
        icon={isSaved ? Check : undefined}
        isDisabled={isSaved || scenario === undefined}
        onPress={() => (unusedId === undefined ? replaceSheet.open() : saveWithId(unusedId))}
      />
      <Sheet
        isOpen={replaceSheet.isOpen}
        title={t('scenarios.replaceTitle')}
        onClose={replaceSheet.close}
      >
        <ReplacementList onSelect={saveWithId} />
      </Sheet>
    </>
  );
}
