import type { ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Screen,
  Text,
  useParsedValues,
  type FrameProps,
  type LiveForm,
} from '../../../ui/index.ts';
import { useIsKeyboardVisible } from '../use-is-keyboard-visible.ts';

interface SummaryProps<Input extends FieldValues, Output> {
  form: LiveForm<Input, Output>;
  /** Returns the result as one line. */
  getSummary: (values: Output) => string;
}

function Summary<Input extends FieldValues, Output>({
  form,
  getSummary,
}: SummaryProps<Input, Output>): ReactNode {
  const { t } = useTranslation('calculator');
  const values = useParsedValues(form);
  return (
    <Text isBold align="center">
      {values === undefined ? t('noResult') : getSummary(values)}
    </Text>
  );
}

/** The keyboard pushes the result card out of view, so a summary is pinned above it while it is open. */
export function ToolLayout<Input extends FieldValues, Output>({
  form,
  getSummary,
  ...screenProps
}: SummaryProps<Input, Output> & Pick<FrameProps, 'title' | 'kind' | 'children'>): ReactNode {
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <FormProvider {...form}>
      <Screen
        hasOfflineBanner={false}
        footer={isKeyboardVisible && <Summary form={form} getSummary={getSummary} />}
        {...screenProps}
      />
    </FormProvider>
  );
}
