export const alertsMigration = `
  create table alerts (
    id uuid primary key,
    "userId" uuid not null references users on delete cascade,
    cause text not null,
    "itemId" text not null,
    occurrence text not null,
    "itemEncrypted" bytea not null,
    "occurredOn" date,
    "applicationId" uuid,
    status text not null check (status in ('open', 'confirmed', 'disputed', 'dismissed')),
    "disputeId" uuid references disputes on delete cascade
      check (("disputeId" is not null) = (status = 'disputed')),
    "isCleared" boolean not null default false,
    "createdAt" timestamptz not null,
    "findingIndex" integer not null,
    unique ("userId", "itemId", cause, occurrence)
  );
  create index on alerts ("disputeId") where "disputeId" is not null;
  create index on alerts ("applicationId") where "applicationId" is not null;

  create table known_report_items (
    "userId" uuid primary key references users on delete cascade,
    "itemsEncrypted" bytea not null
  );

  create table own_report_items (
    "userId" uuid not null references users on delete cascade,
    "itemId" text not null,
    primary key ("userId", "itemId")
  );
`;
