export const lendersMigration = `
  create table lenders (
    id text primary key,
    name text not null,
    type text not null check (type in ('bank', 'nbfc')),
    "registrationNumber" text not null,
    "websiteHost" text not null,
    "bureauNames" text[] not null,
    "grievanceOfficer" json not null,
    "coolingOffDays" integer not null check ("coolingOffDays" >= 1),
    "payoutHours" integer not null,
    rules json not null,
    tiers json not null,
    endpoint text not null,
    "secretEncrypted" bytea not null,
    "previousSecretEncrypted" bytea,
    "previousSecretExpiresAt" timestamptz,
    "isActive" boolean not null,
    version integer not null default 1
  );

  create table lender_quote_stats (
    "lenderId" text not null references lenders,
    day date not null,
    "requestCount" integer not null,
    "failureCount" integer not null,
    "discardCount" integer not null,
    "totalDurationMs" bigint not null,
    "maxDurationMs" integer not null,
    "lastProblem" text,
    primary key ("lenderId", day)
  );
  create index on lender_quote_stats (day);
`;
