export const reportMigration = `
  create table bureau_customers (
    "userId" uuid primary key references users on delete cascade,
    "detailsEncrypted" bytea not null,
    "refreshDueOn" date
  );
  create index on bureau_customers ("refreshDueOn") where "refreshDueOn" is not null;

  create table bureau_orders (
    id uuid primary key default gen_random_uuid(),
    "userId" uuid not null references users on delete cascade,
    month text not null,
    "identityVersion" integer not null,
    "attemptCount" integer not null check ("attemptCount" between 1 and 3),
    status text not null
      check (status in ('open', 'challenge', 'challenge-failed', 'no-record', 'completed')),
    "challengeEncrypted" bytea check ("challengeEncrypted" is null or status = 'challenge'),
    "leaseExpiresAt" timestamptz,
    unique ("userId", month)
  );

  create table snapshots (
    id uuid primary key,
    "userId" uuid not null references users on delete cascade,
    month text not null,
    "pulledOn" date not null,
    "panHash" text not null,
    "identityVersion" integer not null,
    "hasBureauRecord" boolean not null,
    "isBaseline" boolean not null,
    score smallint check (score between 300 and 900),
    "noScoreReason" text check ("noScoreReason" in ('no-history', 'short-history')),
    "scoreChange" smallint,
    report json not null,
    "absentItems" json not null,
    "identityEncrypted" bytea not null,
    "comparisonEncrypted" bytea,
    unique ("userId", month)
  );
`;
