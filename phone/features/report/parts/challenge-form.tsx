import { createAnswerField, type ChallengeQuestion, type reportApi } from '@app/core/api/report.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { ApiMutation } from '../../../api/use-api-mutation.ts';
import {
  Banner,
  Button,
  Card,
  FormRadioGroup,
  FormTextField,
  INPUT_PRESETS,
  Section,
  showToast,
  Text,
  useSchemaForm,
} from '../../../ui/index.ts';

const INPUT_PROPS_BY_KIND = {
  code: INPUT_PRESETS.oneTimeCode,
  mobile: INPUT_PRESETS.mobile,
  text: { autoCorrect: false },
};

/** A question's own key is the bureau's, and may hold characters that a form path cannot. */
const getFieldName = (questionIndex: number): string => `answer${questionIndex}`;

interface ChallengeFormProps {
  questions: ChallengeQuestion[];
  /** The screen owns it, because a failure can outlast this form. */
  mutation: ApiMutation<typeof reportApi.respondToChallenge>;
}

export function ChallengeForm({ questions, mutation }: ChallengeFormProps): ReactNode {
  const { t } = useTranslation('report');
  const form = useSchemaForm({
    schema: z.object(
      Object.fromEntries(
        questions.map((question, index) => [getFieldName(index), createAnswerField(question)]),
      ),
    ),
    defaultValues: {},
    onSubmit(values) {
      const answers = questions.map(({ key }, index) => ({
        questionKey: key,
        value: values[getFieldName(index)] ?? '',
      }));
      mutation.mutate({ body: { action: 'answer', answers } });
    },
  });
  const pendingAction = mutation.isPending ? mutation.variables.body.action : null;
  const wasAnswerRejected =
    mutation.data?.status === 'challenge' && mutation.data.wasAnswerRejected;

  function getButtonState(action: typeof pendingAction): { isBusy: boolean; isDisabled: boolean } {
    return {
      isBusy: pendingAction === action,
      isDisabled: mutation.isPending && pendingAction !== action,
    };
  }

  function resendCode(): void {
    mutation.mutate(
      { body: { action: 'resend' } },
      { onSuccess: () => showToast(t('challenge.resent')) },
    );
  }

  return (
    <Section title={t('challenge.title')} description={t('challenge.reason')}>
      {questions.map(({ key, kind, text, choices }, index) => (
        <Card key={key}>
          {kind === 'choice' ? (
            <FormRadioGroup
              control={form.control}
              name={getFieldName(index)}
              label={text}
              options={choices.map((choice) => ({ value: choice.id, label: choice.text }))}
            />
          ) : (
            <>
              <Text>{text}</Text>
              <FormTextField
                control={form.control}
                name={getFieldName(index)}
                label={t(`challenge.labels.${kind}`)}
                {...INPUT_PROPS_BY_KIND[kind]}
              />
            </>
          )}
        </Card>
      ))}
      {wasAnswerRejected && <Banner tone="bad" message={t('challenge.rejected')} />}
      {questions.some((question) => question.isLastChance) && (
        <Banner tone="warning" message={t('challenge.lastChance')} />
      )}
      <Button
        label={t('challenge.submit')}
        requiresNetwork
        onPress={form.submit}
        {...getButtonState('answer')}
      />
      {questions.every((question) => question.canResend) && (
        <Button
          variant="secondary"
          label={t('challenge.resend')}
          requiresNetwork
          onPress={resendCode}
          {...getButtonState('resend')}
        />
      )}
      {questions.every((question) => question.canSkip) && (
        <Button
          variant="link"
          label={t('challenge.skip')}
          requiresNetwork
          onPress={() => mutation.mutate({ body: { action: 'skip' } })}
          {...getButtonState('skip')}
        />
      )}
    </Section>
  );
}
