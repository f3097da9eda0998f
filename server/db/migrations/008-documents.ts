export const documentsMigration = `
  create table file_contents (key text primary key, bytes bytea not null);
  -- Ciphertext does not compress, so skip the attempt.
  alter table file_contents alter column bytes set storage external;

  -- A row outlives its user until its bytes have been deleted from the file store.
  create table files (
    id uuid primary key,
    "userId" uuid references users on delete set null,
    "keyEncrypted" bytea not null,
    "contentType" text not null,
    "sizeBytes" integer not null,
    "deleteAt" timestamptz
  );
  create index on files ("userId");
  create index on files ("deleteAt") where "deleteAt" is not null;

  create table documents (
    id uuid primary key default gen_random_uuid(),
    "userId" uuid not null references users on delete cascade,
    kind text not null check (kind in ('pan', 'address', 'professional')),
    "fileId" uuid not null unique references files,
    status text not null default 'uploaded' check (status in ('uploaded', 'verified', 'rejected')),
    "rejectReason" text check (("rejectReason" is not null) = (status = 'rejected')),
    "isCurrent" boolean not null default true,
    version integer not null default 1,
    "uploadedAt" timestamptz not null,
    "lastUsedAt" timestamptz not null
  );
  create index on documents ("userId");
  create unique index on documents ("userId", kind) where "isCurrent";
  create index on documents ("lastUsedAt");
  create index on documents (id) where not "isCurrent";
  create index on documents ("uploadedAt", id) where status = 'uploaded' and "isCurrent";

  create table document_holds (
    "applicationId" uuid not null,
    "documentId" uuid not null references documents on delete cascade,
    primary key ("applicationId", "documentId")
  );
  create index on document_holds ("documentId");
`;
