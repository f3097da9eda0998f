export const applicationsMigration = `
  create table applications (
    id uuid primary key,
    reference text not null unique,
    "userId" uuid not null references users on delete cascade,
    "lenderId" text not null references lenders,
    "offerId" uuid not null unique references offers deferrable initially deferred,
    amount integer not null,
    "tenureMonths" integer not null,
    status text not null check (status in
      ('submitted', 'under-review', 'approved', 'rejected', 'disbursed', 'withdrawn', 'expired')),
    "applicantEncrypted" bytea,
    "nextStep" json,
    "nextStepSequence" integer,
    "rejectionReason" text,
    "counterOfferId" uuid references offers on delete set null,
    "disbursedAmount" integer check (("disbursedAmount" is not null) = (status = 'disbursed')),
    "disbursedOn" date check (("disbursedOn" is not null) = (status = 'disbursed')),
    "firstDueOn" date check (("firstDueOn" is not null) = (status = 'disbursed')),
    "submittedAt" timestamptz not null,
    "deliveredAt" timestamptz,
    "updatedAt" timestamptz not null
  );
  create unique index on applications ("userId", "lenderId")
    where status in ('submitted', 'under-review', 'approved');
  create index on applications ("updatedAt")
    where status in ('submitted', 'under-review', 'approved');
  create index on applications ("userId", "submittedAt");
  create index on applications ("lenderId");
  create index on applications ("counterOfferId") where "counterOfferId" is not null;

  create table application_history (
    id bigint generated always as identity primary key,
    "applicationId" uuid not null references applications on delete cascade,
    status text not null,
    "recordedAt" timestamptz not null,
    unique ("applicationId", status)
  );

  create table application_messages (
    id bigint generated always as identity primary key,
    "applicationId" uuid not null references applications on delete cascade,
    sender text not null check (sender in ('borrower', 'lender')),
    "requestId" uuid check (("requestId" is not null) = (sender = 'borrower')),
    body text not null,
    "isRead" boolean not null,
    "sentAt" timestamptz not null,
    unique ("applicationId", "requestId")
  );

  create table lender_deliveries (
    id uuid primary key default gen_random_uuid(),
    sequence bigint generated always as identity,
    "applicationId" uuid not null references applications on delete cascade,
    kind text not null check (kind in ('application', 'withdrawal', 'expiry', 'message')),
    "messageId" bigint unique references application_messages on delete cascade
      check (("messageId" is not null) = (kind = 'message')),
    status text not null default 'pending'
      check (status in ('pending', 'delivered', 'failed', 'cancelled')),
    "wasAttempted" boolean not null default false,
    "failureCount" integer not null default 0,
    "lastFailure" text,
    version integer not null default 1,
    "createdAt" timestamptz not null
  );
  create index on lender_deliveries ("applicationId", sequence);
  create unique index on lender_deliveries ("applicationId", kind) where kind <> 'message';
  create index on lender_deliveries (sequence) where status in ('pending', 'failed');

  create table lender_events (
    id uuid primary key default gen_random_uuid(),
    "applicationId" uuid not null references applications on delete cascade,
    "webhookId" text not null,
    problem text,
    payload json check ((payload is not null) = (problem is not null)),
    "closedAt" timestamptz,
    version integer not null default 1,
    "receivedAt" timestamptz not null,
    unique ("applicationId", "webhookId")
  );
  create index on lender_events ("receivedAt", id) where problem is not null and "closedAt" is null;
`;
