import { bureauDetailsSchema, type BureauDetails, type ScoreCheck } from '@app/core/api/report.ts';
import { STATE_CODES } from '@app/core/credit/codes.ts';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSession } from '../../../api/use-session.ts';
import {
  DiscardGuard,
  FormCheckbox,
  FormChoiceChips,
  FormSelect,
  FormTextField,
  INPUT_PRESETS,
  Note,
  Row,
  Section,
  Stack,
  SubmitButton,
  useSchemaForm,
} from '../../../ui/index.ts';
import { ConsentNoticeButton } from '../../sign-in/parts/consent-notice-button.tsx';
import { FailureActions } from './failure-actions.tsx';
import { IdentityCard } from './identity-card.tsx';

const formSchema = z.object({
  details: bureauDetailsSchema,
  hasConsent: z.boolean().refine((isGiven) => isGiven, 'consent-required'),
});

interface DetailsFormProps {
  check: Extract<ScoreCheck, { status: 'not-started' }>;
  onSubmit: (details: BureauDetails) => Promise<unknown>;
}

export function DetailsForm({ check, onSubmit }: DetailsFormProps): ReactNode {
  const { t } = useTranslation(['report', 'consents']);
  const { account } = useSession();
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: {
      details: check.details ?? { street: '', city: '', email: account?.email ?? '' },
      hasConsent: check.hasConsent,
    },
    onSubmit: ({ details }) => onSubmit(details),
  });
  const { control } = form;
  const genderOptions = bureauDetailsSchema.shape.gender.options.map((value) => ({
    value,
    label: t(`check.genders.${value}`),
  }));
  const stateOptions = STATE_CODES.map((value) => ({ value, label: t(`states.${value}`) })).sort(
    (first, second) => first.label.localeCompare(second.label),
  );

  return (
    <>
      <IdentityCard />
      <Section title={t('check.detailsTitle')} description={t('check.detailsReason')}>
        <FormChoiceChips
          control={control}
          name="details.gender"
          label={t('check.gender')}
          options={genderOptions}
        />
        <FormTextField
          control={control}
          name="details.street"
          label={t('check.street')}
          hint={t('check.streetHint')}
          autoComplete="street-address"
        />
        <FormTextField
          control={control}
          name="details.city"
          label={t('check.city')}
          autoCapitalize="words"
        />
        <FormSelect
          control={control}
          name="details.stateCode"
          label={t('check.state')}
          options={stateOptions}
        />
        <FormTextField
          control={control}
          name="details.email"
          label={t('check.email')}
          {...INPUT_PRESETS.email}
        />
      </Section>
      {check.hasConsent ? (
        <Note icon={ShieldCheck} message={t('check.harmless')} />
      ) : (
        <Row gap="none" align="flex-start">
          <Stack flex={1}>
            <FormCheckbox
              control={control}
              name="hasConsent"
              label={t('consents:bureau.agreement')}
              hint={t('consents:bureau.summary')}
            />
          </Stack>
          <ConsentNoticeButton purpose="bureau" />
        </Row>
      )}
      <SubmitButton form={form} label={t('check.submit')} />
      <FailureActions error={form.submitError} />
      <DiscardGuard hasUnsavedInput={form.hasUnsavedInput} />
    </>
  );
}
