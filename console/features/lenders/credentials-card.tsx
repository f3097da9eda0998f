import type { LenderCredentials } from '@app/core/api/staff-lenders.ts';
import { Button, CopyButton, Group, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { Card } from '../../ui/page.tsx';

function CopyField({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Group align="flex-end" gap="xs">
      <TextInput label={label} value={value} readOnly w={560} />
      <CopyButton value={value}>
        {({ copied, copy }) => (
          <Button variant="light" onClick={copy}>
            {copied ? 'Copied' : 'Copy'}
          </Button>
        )}
      </CopyButton>
    </Group>
  );
}

export function CredentialsCard({ secret, webhookUrl }: LenderCredentials): ReactNode {
  return (
    <Card
      title="Give these to the lender"
      description="The secret is shown only now. Send it over a secure channel."
    >
      <CopyField label="Signing secret" value={secret} />
      <CopyField label="Webhook address" value={webhookUrl} />
    </Card>
  );
}
