import type { ProfileInput } from '@app/core/api/profile.ts';
import type { EligibilityGap } from '@app/core/eligibility.ts';
import type { ProfileFormValues } from '@app/core/profile-form.ts';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

export interface FieldGroupProps {
  control: Control<ProfileFormValues, unknown, ProfileInput>;
  /** Renders those of `gaps` that the current answers have. */
  renderGaps: (...gaps: EligibilityGap[]) => ReactNode;
}
