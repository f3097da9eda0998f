import { timestampSchema } from '@app/core/api/fields.ts';
import { MAX_SAVED_SCENARIOS, scenarioSchema, type Scenario } from '@app/core/loan/scenario.ts';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useStoredValue } from '../../api/use-stored-value.ts';
import { useErrorToast } from '../../ui/index.ts';

const SCENARIO_IDS = Array.from({ length: MAX_SAVED_SCENARIOS }, (_, index) => index + 1);

const storedScenarioSchema = z.object({
  /** One of SCENARIO_IDS. It numbers the default name, which a removal therefore does not change. */
  id: z.int(),
  scenario: scenarioSchema,
  lenderName: z.string().optional(),
  createdAt: timestampSchema,
});
const storedScenariosSchema = z.array(storedScenarioSchema);

export interface SavedScenario extends z.output<typeof storedScenarioSchema> {
  name: string;
}

interface SavedScenarios {
  savedScenarios: SavedScenario[];
  /** Undefined when MAX_SAVED_SCENARIOS are saved. */
  unusedId: number | undefined;
  /** Replaces the scenario with the same `id`, if any. */
  saveScenario: (id: number, scenario: Scenario, lenderName?: string) => void;
  removeScenario: (id: number) => void;
}

/** A failed write shows a toast and leaves the list unchanged. */
export function useSavedScenarios(): SavedScenarios {
  const { t } = useTranslation('calculator');
  const showError = useErrorToast();
  const [entries, saveEntries] = useStoredValue('calculatorScenarios', storedScenariosSchema, []);

  function saveScenario(id: number, scenario: Scenario, lenderName?: string): void {
    const newEntry = { id, scenario, lenderName, createdAt: new Date().toISOString() };
    const newEntries = [...entries.filter((entry) => entry.id !== id), newEntry];
    saveEntries(newEntries.sort((first, second) => first.id - second.id)).catch(showError);
  }

  function removeScenario(id: number): void {
    saveEntries(entries.filter((entry) => entry.id !== id)).catch(showError);
  }

  return {
    savedScenarios: entries.map((entry) => ({
      ...entry,
      name: entry.lenderName ?? t('scenarios.name', { number: entry.id }),
    })),
    unusedId: SCENARIO_IDS.find((id) => entries.every((entry) => entry.id !== id)),
    saveScenario,
    removeScenario,
  };
}
