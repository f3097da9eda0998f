export const disputesMigration = `
  create table disputes (
    id uuid primary key,
    "userId" uuid not null references users on delete cascade,
    "itemId" text not null,
    reason text not null,
    "detailsEncrypted" bytea not null,
    status text not null default 'raised'
      check (status in ('raised', 'with-bureau', 'resolved', 'rejected')),
    "raisedAt" timestamptz not null,
    "receivedOn" date check (status <> 'with-bureau' or "receivedOn" is not null),
    "filedBy" text check (("filedBy" is null) = ("receivedOn" is null)),
    "bureauReference" text,
    "closedOn" date check (("closedOn" is null) = (status in ('raised', 'with-bureau'))),
    "closedBy" text check (("closedBy" is null) = ("closedOn" is null)),
    "rejectReason" text check (("rejectReason" is not null) = (status = 'rejected')),
    correction text check (correction in ('corrected', 'not-corrected', 'unclear')),
    "correctionCheckedOn" date check (("correctionCheckedOn" is null) = (correction is null)),
    "isOverdueNotified" boolean not null default false,
    "isReportDeleted" boolean not null default false,
    version integer not null default 1
  );
  create index on disputes ("userId", "raisedAt");
  create unique index on disputes ("userId", "itemId") where "closedOn" is null;
  create index on disputes (status, "raisedAt", id) where "closedOn" is null;
  create index on disputes ("receivedOn") where "closedOn" is null and not "isOverdueNotified";
  create index on disputes ("closedOn") where "isReportDeleted";

  create table dispute_proofs (
    "fileId" uuid primary key references files,
    "disputeId" uuid not null references disputes on delete cascade,
    "uploadedAt" timestamptz not null
  );
  create index on dispute_proofs ("disputeId");
`;
