import { staffRecordsApi, type OpenedDispute } from '@app/core/api/staff-records.ts';
import { Button, Group, Modal } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries.ts';
import { FileViewer } from '../../ui/file-viewer.tsx';
import { Card } from '../../ui/page.tsx';
import { QueryContent } from '../../ui/query-content.tsx';

function Letter(params: { recordId: string }): ReactNode {
  const letterQuery = useApiQuery(staffRecordsApi.viewDisputeLetter, { params });
  return (
    <QueryContent query={letterQuery}>
      {(file) => <FileViewer file={file} title="Letter" />}
    </QueryContent>
  );
}

function Proof(params: { recordId: string; proofId: string }): ReactNode {
  const proofQuery = useApiQuery(staffRecordsApi.viewDisputeProof, { params });
  return (
    <QueryContent query={proofQuery}>
      {(file) => <FileViewer file={file} title="Proof" />}
    </QueryContent>
  );
}

/** `children` mount, and so fetch their file, only when the dialog opens. */
function FileButton({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const [isOpen, dialog] = useDisclosure();
  return (
    <>
      <Button variant="light" onClick={dialog.open}>
        {label}
      </Button>
      <Modal opened={isOpen} onClose={dialog.close} title={label} size="xl">
        {children}
      </Modal>
    </>
  );
}

export function DisputeFiles({ dispute: { id, proofs } }: { dispute: OpenedDispute }): ReactNode {
  return (
    <Card title="Files" description={proofs.length === 0 ? 'No proof is attached.' : undefined}>
      <Group gap="xs">
        <FileButton label="Letter to the bureau">
          <Letter recordId={id} />
        </FileButton>
        {proofs.map((proof, index) => (
          <FileButton key={proof.id} label={`Proof ${index + 1}`}>
            <Proof recordId={id} proofId={proof.id} />
          </FileButton>
        ))}
      </Group>
    </Card>
  );
}
