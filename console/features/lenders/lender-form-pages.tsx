import {
  staffLendersApi,
  type LenderCredentials,
  type NewLender,
  type StoredLender,
} from '@app/core/api/staff-lenders.ts';
import { Alert } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { useState, type ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { callApi } from '../../api/client.ts';
import { refetchLists } from '../../api/queries.ts';
import { Page, TextLink } from '../../ui/page.tsx';
import { CredentialsCard } from './credentials-card.tsx';
import { CurrentLender, LENDERS_LINK } from './current-lender.tsx';
import { LenderForm } from './lender-form.tsx';
import { BLANK_LENDER, toLenderValues } from './lender-values.ts';

export function NewLenderPage(): ReactNode {
  const [added, setAdded] = useState<{ lender: NewLender; credentials: LenderCredentials }>();

  async function addLender(lender: NewLender): Promise<void> {
    setAdded({ lender, credentials: await callApi(staffLendersApi.addLender, { body: lender }) });
  }

  if (!added) {
    return (
      <Page title="Add a lender" parent={LENDERS_LINK}>
        <LenderForm initialValues={BLANK_LENDER} onSubmit={addLender} />
      </Page>
    );
  }
  return (
    <Page title={`${added.lender.name} is added`} parent={LENDERS_LINK}>
      <CredentialsCard {...added.credentials} />
      <Alert color="yellow" title="It makes no offers yet">
        Once the lender has installed the secret,{' '}
        <TextLink to={`/lenders/${added.lender.id}`}>activate it on its page</TextLink>.
      </Alert>
    </Page>
  );
}

function LenderEditor({ initialLender }: { initialLender: StoredLender }): ReactNode {
  // A refetch must not advance the version, or saving would overwrite someone else's change.
  const [{ version, ...lender }] = useState(initialLender);
  const navigate = useNavigate();
  const lenderPath = `/lenders/${lender.id}`;

  async function saveLender({ id, isActive, ...settings }: NewLender): Promise<void> {
    await callApi(staffLendersApi.editLender, {
      params: { lenderId: id },
      body: { settings, expectedVersion: version },
    });
    notifications.show({ message: 'Lender saved.' });
    await refetchLists();
    await navigate(lenderPath);
  }

  return (
    <Page title="Edit lender" parent={{ label: lender.name, path: lenderPath }}>
      <LenderForm initialValues={toLenderValues(lender)} onSubmit={saveLender} />
    </Page>
  );
}

export function EditLenderPage(): ReactNode {
  return (
    <CurrentLender>
      {(lender) => <LenderEditor key={lender.id} initialLender={lender} />}
    </CurrentLender>
  );
}
