import { createLineField } from '@app/core/api/fields.ts';
import { EXAMPLE_SCENARIO, type ScenarioInput } from '@app/core/loan/scenario.ts';
import { groupDigits } from '@app/core/money.ts';
import { readLumpSum } from '@app/core/typed-input.ts';
import { router, useLocalSearchParams } from 'expo-router';
import { useId } from 'react';
import { z } from 'zod';

type PlannerPath =
  | '/planner/schedule'
  | '/planner/prepayment'
  | '/planner/foreclosure'
  | '/planner/affordability'
  | '/planner/quote-check'
  | '/planner/example';

const MAX_LENDER_NAME_LENGTH = 100;

function groupRupeeText(text: string): string {
  const reading = readLumpSum(text);
  return reading.ok ? groupDigits(reading.value) : text;
}

/** Values stay text, so that an invalid one reaches its field and shows its problem there. */
const scenarioParamsSchema = z.object({
  amount: z.string().catch(String(EXAMPLE_SCENARIO.amount)).transform(groupRupeeText),
  tenureMonths: z.string().catch(String(EXAMPLE_SCENARIO.tenureMonths)),
  ratePa: z.string().catch(String(EXAMPLE_SCENARIO.ratePa)),
  feePct: z.string().catch(String(EXAMPLE_SCENARIO.feePct)),
  hasGst: z.stringbool().catch(EXAMPLE_SCENARIO.hasGst),
  otherCharges: z.string().catch(String(EXAMPLE_SCENARIO.otherCharges)).transform(groupRupeeText),
  lenderName: createLineField(MAX_LENDER_NAME_LENGTH).optional().catch(undefined),
});

/** A missing parameter takes its value from the worked example. */
export function useScenarioParams(): z.output<typeof scenarioParamsSchema> {
  return scenarioParamsSchema.parse(useLocalSearchParams());
}

function toRouteParams(scenario: ScenarioInput): Record<string, string | number> {
  return { ...scenario, hasGst: String(scenario.hasGst) };
}

export function openPlannerTool(pathname: PlannerPath, scenario: ScenarioInput): void {
  router.navigate({ pathname, params: toRouteParams(scenario) });
}

/** Returns a function that opens a new calculator, so that an open one keeps its own input. */
export function useCalculatorOpener(): (scenario: ScenarioInput, lenderName?: string) => void {
  const openerId = useId();
  return (scenario, lenderName) =>
    router.navigate(
      { pathname: '/emi-calculator', params: { ...toRouteParams(scenario), lenderName, openerId } },
      // A second tap repeats these params. `openerId` tells them from an earlier calculator's.
      { dangerouslySingular: (_name, params) => JSON.stringify(params) },
    );
}
