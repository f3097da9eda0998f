import { useState, type ComponentType, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Stack, Text, useParsedValues, type LiveForm } from '../../../ui/index.ts';

interface LiveResultProps<Input extends FieldValues, Output> {
  form: LiveForm<Input, Output>;
  /** Rendered only while `form` is valid. */
  Result: ComponentType<{ values: Output }>;
}

/** Keeps its height while the form is invalid, so that the fields below do not move mid-word. */
export function LiveResult<Input extends FieldValues, Output>({
  form,
  Result,
}: LiveResultProps<Input, Output>): ReactNode {
  const { t } = useTranslation('calculator');
  const values = useParsedValues(form);
  const [lastHeight, setLastHeight] = useState(0);
  return (
    <Card testID="live-result">
      <Stack
        gap="sm"
        justify="center"
        style={values === undefined && { minHeight: lastHeight }}
        onLayout={(event) => setLastHeight(event.nativeEvent.layout.height)}
      >
        {values === undefined ? (
          <Text color="muted" align="center">
            {t('noResult')}
          </Text>
        ) : (
          <Result values={values} />
        )}
      </Stack>
    </Card>
  );
}
