import type { Profile } from '@app/core/api/profile.ts';
import type { EligibilityGap } from '@app/core/eligibility.ts';
import { groupDigits } from '@app/core/money.ts';
import {
  createProfileFormSchema,
  findFormEligibilityGaps,
  type ProfileFormValues,
} from '@app/core/profile-form.ts';
import { formatDateInput } from '@app/core/typed-input.ts';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard, Section, SubmitButton, useSchemaForm } from '../../../ui/index.ts';
import { useSaveProfileMutation, type ProfileResponse } from '../queries.ts';
import { EligibilityGapList } from './eligibility-gaps.tsx';
import { IdentityFields } from './identity-fields.tsx';
import { ResidenceFields } from './residence-fields.tsx';
import { VerifiedIdentityCard } from './verified-identity-card.tsx';
import { WorkFields } from './work-fields.tsx';

interface ProfileFormProps extends ProfileResponse {
  submitLabel: string;
  onSaved: () => Promise<void> | void;
}

function getDefaultValues(profile: Profile | null): Partial<ProfileFormValues> {
  if (profile === null) {
    return {
      fullName: '',
      birthDate: '',
      pan: '',
      employerName: '',
      monthlyIncome: '',
      pincode: '',
    };
  }
  return {
    ...profile,
    birthDate: formatDateInput(profile.birthDate),
    pan: '',
    monthlyIncome: groupDigits(profile.monthlyIncome),
  };
}

export function ProfileForm({ profile, today, submitLabel, onSaved }: ProfileFormProps): ReactNode {
  const { t } = useTranslation('profile');
  const saveProfile = useSaveProfileMutation();
  const form = useSchemaForm({
    schema: createProfileFormSchema(today, profile !== null),
    defaultValues: getDefaultValues(profile),
    async onSubmit(body) {
      await saveProfile.mutateAsync({ body });
      await onSaved();
    },
  });
  const { control, reset } = form;
  // The first render may come from the device's cache, which another device can have outdated.
  // A reset during a save would clear the submit state and activate the discard guard.
  useEffect(() => {
    if (saveProfile.isIdle) reset(getDefaultValues(profile), { keepDirtyValues: true });
  }, [profile, reset, saveProfile.isIdle]);
  const currentGaps = findFormEligibilityGaps(useWatch({ control }), today);

  function renderGaps(...gaps: EligibilityGap[]): ReactNode {
    return <EligibilityGapList gaps={gaps.filter((gap) => currentGaps.includes(gap))} />;
  }

  return (
    <>
      <Section title={t('sections.identity')}>
        {profile?.isIdentityVerified ? (
          <VerifiedIdentityCard profile={profile} />
        ) : (
          <IdentityFields
            control={control}
            renderGaps={renderGaps}
            maskedPan={profile?.maskedPan}
          />
        )}
      </Section>
      <Section title={t('sections.work')}>
        <WorkFields control={control} renderGaps={renderGaps} />
      </Section>
      <Section title={t('sections.residence')}>
        <ResidenceFields control={control} renderGaps={renderGaps} />
      </Section>
      <SubmitButton form={form} label={submitLabel} />
      {profile !== null && <DiscardGuard hasUnsavedInput={form.hasUnsavedInput} />}
    </>
  );
}
