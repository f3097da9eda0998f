import { borrowerSearchSchema, staffBorrowersApi } from '@app/core/api/staff-borrowers.ts';
import { Button, Group, Text, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useSearchParams } from 'react-router';
import { callApi } from '../../api/client.ts';
import { ErrorAlert } from '../../ui/query-content.tsx';
import { useSchemaForm } from '../../ui/use-schema-form.ts';

export function BorrowerSearch({ onFound }: { onFound: (borrowerId: string) => void }): ReactNode {
  const { form, submission, handleSubmit } = useSchemaForm({
    schema: borrowerSearchSchema,
    initialValues: { searchTerm: '' },
    async onSubmit(body): Promise<void> {
      const { borrowerId } = await callApi(staffBorrowersApi.findBorrower, { body });
      if (borrowerId) onFound(borrowerId);
      else
        form.setFieldError('searchTerm', 'Nothing matches. Enter the whole number or reference.');
    },
  });
  return (
    <>
      <form role="search" onSubmit={handleSubmit}>
        <Group align="flex-start" gap="xs">
          <TextInput
            w={340}
            aria-label="Mobile number or reference"
            placeholder="Mobile number or reference"
            autoComplete="off"
            {...form.getInputProps('searchTerm')}
          />
          <Button type="submit" variant="light" loading={submission.isPending}>
            Search
          </Button>
        </Group>
      </form>
      <ErrorAlert error={submission.error} />
    </>
  );
}

export function useFilteredBorrowerId(): string | undefined {
  const [searchParams] = useSearchParams();
  return searchParams.get('borrowerId') ?? undefined;
}

/** Narrows a list to one borrower. The address holds their id, and never the search term. */
export function BorrowerFilter(): ReactNode {
  const [searchParams, setSearchParams] = useSearchParams();
  if (!searchParams.has('borrowerId'))
    return <BorrowerSearch onFound={(borrowerId) => setSearchParams({ borrowerId })} />;
  return (
    <Group>
      <Text>Showing one borrower.</Text>
      <Button variant="light" onClick={() => setSearchParams({})}>
        Show everyone
      </Button>
    </Group>
  );
}
