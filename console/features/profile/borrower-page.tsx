import { staffBorrowersApi } from '@app/core/api/staff-borrowers.ts';
import { Alert, Button } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useParams } from 'react-router';
import { callApi } from '../../api/client.ts';
import { useApiQuery, useIsAdmin } from '../../api/queries.ts';
import { ConfirmButton } from '../../ui/action-button.tsx';
import { FactList } from '../../ui/fact-list.tsx';
import { formatDate } from '../../ui/format.ts';
import { LANGUAGE_NAMES } from '../../ui/labels.ts';
import { Card, Page, TextLink } from '../../ui/page.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { BorrowerRecords } from './borrower-records.tsx';

function MaskedDetails({
  borrowerId,
  onOpen,
}: {
  borrowerId: string;
  onOpen: () => void;
}): ReactNode {
  const borrowerQuery = useApiQuery(staffBorrowersApi.getMaskedBorrower, {
    params: { borrowerId },
  });
  return (
    <QueryContent query={borrowerQuery}>
      {({ maskedName, maskedMobile }) => (
        <Card
          title="Details and applications are hidden"
          description="Opening them is logged, and the borrower sees that staff looked."
          actions={<Button onClick={onOpen}>Open details</Button>}
        >
          <FactList facts={{ Name: maskedName, Mobile: maskedMobile }} />
        </Card>
      )}
    </QueryContent>
  );
}

function OpenedDetails(params: { borrowerId: string }): ReactNode {
  const borrowerQuery = useApiQuery(staffBorrowersApi.openBorrower, { params });
  const profile = borrowerQuery.data?.profile;
  const unlockButton = profile?.isIdentityVerified && (
    <ConfirmButton
      label="Unlock identity"
      consequence="The borrower can then correct their name, date of birth or PAN, and must pass the bureau's identity check again. They are notified."
      successMessage="Identity unlocked."
      onConfirm={async () => {
        await callApi(staffBorrowersApi.unlockIdentity, {
          params,
          body: { expectedVersion: profile.version },
        });
        await borrowerQuery.refetch();
      }}
    />
  );
  return (
    <QueryContent query={borrowerQuery}>
      {(borrower) => (
        <>
          {borrower.purgeOn && (
            <Alert color="yellow">
              This account will be deleted on {formatDate(borrower.purgeOn)}, as the borrower asked.
            </Alert>
          )}
          <Card title={profile?.fullName ?? 'No profile yet'} actions={unlockButton}>
            <FactList
              facts={{
                Mobile: borrower.mobile ?? 'The number has passed to a new owner',
                'E-mail': borrower.email,
                'Date of birth': profile && formatDate(profile.birthDate),
                PAN: profile?.maskedPan,
                Identity: profile?.isIdentityVerified
                  ? 'Verified by the bureau, and locked'
                  : 'Not verified',
                Language: LANGUAGE_NAMES[borrower.language],
              }}
            />
          </Card>
          <BorrowerRecords borrower={borrower} />
        </>
      )}
    </QueryContent>
  );
}

export function BorrowerPage(): ReactNode {
  const { borrowerId = '' } = useParams();
  const [openedBorrowerId, setOpenedBorrowerId] = useState<string>();
  const isAdmin = useIsAdmin();
  return (
    <Page
      title="Borrower"
      actions={
        isAdmin && <TextLink to={`/audit-log?borrowerId=${borrowerId}`}>Who has looked</TextLink>
      }
    >
      {openedBorrowerId === borrowerId ? (
        <OpenedDetails borrowerId={borrowerId} />
      ) : (
        <MaskedDetails borrowerId={borrowerId} onOpen={() => setOpenedBorrowerId(borrowerId)} />
      )}
    </Page>
  );
}
