import {
  isSameScenario,
  MAX_SAVED_SCENARIOS,
  scenarioSchema,
  type Scenario,
} from '@app/core/loan/scenario.ts';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, Caption, ListCard, ListRow, Sheet, useOpenState } from '../../../ui/index.ts';
import { useScenarioParams } from './route-params.ts';
import { useSavedScenarios } from '../use-saved-scenarios.ts';
import type { ScenarioForm } from './scenario-fields.tsx';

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
  const params = useScenarioParams();
  const openedScenario = scenarioSchema.safeParse(params).data;
  const { savedScenarios, unusedId, saveScenario } = useSavedScenarios();
  const replaceSheet = useOpenState();

  /** The lender's name applies only while `scenario` still has the terms of that offer. */
  function getLenderName(scenario: Scenario): string | undefined {
    return openedScenario && isSameScenario(scenario, openedScenario)
      ? params.lenderName
      : undefined;
  }

  function isScenarioSaved(scenario: Scenario): boolean {
    return savedScenarios.some(
      (saved) =>
        isSameScenario(saved.scenario, scenario) && saved.lenderName === getLenderName(scenario),
    );
  }

  // Selecting booleans keeps a keystroke from rendering the button.
  const isValid = useStore(form.resultStore, ({ success }) => success);
  const isSaved = useStore(
    form.resultStore,
    ({ data }) => data !== undefined && isScenarioSaved(data),
  );

  function saveWithId(id: number): void {
    replaceSheet.close();
    const scenario = form.resultStore.getState().data;
    if (scenario) saveScenario(id, scenario, getLenderName(scenario));
  }

  return (
    <>
      <Button
        label={isSaved ? t('scenarios.saved') : t('scenarios.save')}
        icon={isSaved ? Check : undefined}
        isDisabled={isSaved || !isValid}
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
