import {
  newStaffMemberSchema,
  staffApi,
  staffRoleSchema,
  type StaffMember,
  type StaffMemberEdit,
  type StaffRole,
} from '@app/core/api/staff.ts';
import { Group, Radio, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { callApi } from '../../api/client.ts';
import { useApiQuery } from '../../api/queries.ts';
import { ConfirmButton, FormButton } from '../../ui/action-button.tsx';
import { DataTable } from '../../ui/data-table.tsx';
import { formatCode } from '../../ui/format.ts';
import { Card, Page } from '../../ui/page.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';

const ROLE_PERMISSIONS: Record<StaffRole, string> = {
  reviewer: 'work the queues and find borrowers',
  admin: 'work the queues, manage lenders and staff, and read the audit log',
};

function AddMemberButton(): ReactNode {
  return (
    <FormButton
      label="Add staff member"
      variant="filled"
      consequence="They can sign in at once with the work account that has this address."
      successMessage="Staff member added."
      schema={newStaffMemberSchema}
      initialValues={{ email: '', role: 'reviewer' }}
      onSubmit={(body) => callApi(staffApi.addMember, { body })}
    >
      {(form) => (
        <>
          <TextInput
            label="Work e-mail"
            type="email"
            data-autofocus
            {...form.getInputProps('email')}
          />
          <Radio.Group label="Role" {...form.getInputProps('role')}>
            {staffRoleSchema.options.map((role) => (
              <Radio
                key={role}
                mt="xs"
                value={role}
                label={formatCode(role)}
                description={`Can ${ROLE_PERMISSIONS[role]}.`}
              />
            ))}
          </Radio.Group>
        </>
      )}
    </FormButton>
  );
}

function MemberActions({ id, email, role, isActive, version }: StaffMember): ReactNode {
  const otherRole = role === 'admin' ? 'reviewer' : 'admin';
  const editMember = (changes: Partial<StaffMemberEdit>): Promise<StaffMember> =>
    callApi(staffApi.editMember, {
      params: { memberId: id },
      body: { role, isActive, expectedVersion: version, ...changes },
    });
  if (!isActive) {
    return (
      <ConfirmButton
        label="Enable"
        size="xs"
        consequence={`${email} can sign in again.`}
        onConfirm={() => editMember({ isActive: true })}
      />
    );
  }
  return (
    <Group gap="xs">
      <ConfirmButton
        label="Disable"
        size="xs"
        color="red"
        consequence={`${email} is signed out at once and cannot sign in.`}
        onConfirm={() => editMember({ isActive: false })}
      />
      <ConfirmButton
        label={`Make ${otherRole}`}
        size="xs"
        consequence={`From now on, ${email} can ${ROLE_PERMISSIONS[otherRole]}.`}
        onConfirm={() => editMember({ role: otherRole })}
      />
    </Group>
  );
}

export function MembersPage(): ReactNode {
  const membersQuery = useApiQuery(staffApi.listMembers);
  return (
    <Page
      title="Staff"
      description="A change takes effect on that person's next click."
      actions={<AddMemberButton />}
    >
      <Card>
        <QueryContent query={membersQuery}>
          {({ members }) => (
            <DataTable
              rows={members}
              columns={{
                'E-mail': ({ email }) => email,
                Role: ({ role }) => formatCode(role),
                Access: ({ isActive }) => <StatusBadge status={isActive ? 'active' : 'disabled'} />,
                Action: (member) => <MemberActions {...member} />,
              }}
            />
          )}
        </QueryContent>
      </Card>
    </Page>
  );
}
