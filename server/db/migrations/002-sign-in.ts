export const signInMigration = `
  create table users (
    id uuid primary key default gen_random_uuid(),
    mobile text unique,
    email text,
    language text not null check (language in ('en', 'hi')),
    "emailCreditAlerts" boolean not null default true,
    "emailApplicationUpdates" boolean not null default true,
    "mobileVerifiedAt" timestamptz not null,
    "purgeOn" date,
    "createdAt" timestamptz not null
  );
  create index on users ("purgeOn") where "purgeOn" is not null;

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    "userId" uuid not null references users on delete cascade,
    "deviceName" text not null,
    "needsPanCheck" boolean not null,
    generation integer not null default 1,
    "isGenerationReceived" boolean not null default true,
    "createdAt" timestamptz not null,
    "refreshedAt" timestamptz not null
  );
  create index on sessions ("userId");
  create index on sessions ("refreshedAt");

  create table one_time_codes (
    id uuid primary key,
    purpose text not null,
    recipient text not null,
    "userId" uuid references users on delete cascade,
    "codeHash" text not null,
    "attemptCount" integer not null default 0,
    "expiresAt" timestamptz not null
  );
  create index on one_time_codes ("userId");
`;
