import {
  secretRotationSchema,
  staffLendersApi,
  type LenderCredentials,
  type StoredLender,
} from '@app/core/api/staff-lenders.ts';
import { Button, Checkbox } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { callApi } from '../../api/client.ts';
import { ConfirmButton, FormButton } from '../../ui/action-button.tsx';

const PAUSE_TEXT = {
  label: 'Pause',
  consequence: 'It makes no more offers and takes no new applications. Those under way continue.',
  successMessage: 'Lender paused.',
};

const ACTIVATE_TEXT = {
  label: 'Activate',
  consequence: 'Borrowers who match its rules get its offers from their next search.',
  successMessage: 'Lender activated.',
};

interface LenderActionsProps {
  lender: StoredLender;
  onSecretRotated: (credentials: LenderCredentials) => void;
}

export function LenderActions({ lender, onSecretRotated }: LenderActionsProps): ReactNode {
  const { id, isActive, version: expectedVersion } = lender;
  const params = { lenderId: id };
  return (
    <>
      <ConfirmButton
        {...(isActive ? PAUSE_TEXT : ACTIVATE_TEXT)}
        onConfirm={() =>
          callApi(staffLendersApi.setLenderActive, {
            params,
            body: { expectedVersion, isActive: !isActive },
          })
        }
      />
      <FormButton
        label="Rotate secret"
        consequence="You get a new secret to give to the lender. The old one works for three more days, so that they have time to switch."
        schema={secretRotationSchema}
        initialValues={{ isCompromised: false }}
        onSubmit={async (rotation) =>
          onSecretRotated(
            await callApi(staffLendersApi.rotateLenderSecret, {
              params,
              body: { ...rotation, expectedVersion },
            }),
          )
        }
      >
        {(form) => (
          <Checkbox
            label="The old secret has leaked: stop it at once"
            {...form.getInputProps('isCompromised', { type: 'checkbox' })}
          />
        )}
      </FormButton>
      <Button component={Link} to={`/lenders/${id}/edit`}>
        Edit
      </Button>
    </>
  );
}
