export const closedLoansMigration = `
  create table closed_loan_claims (
    id uuid primary key default gen_random_uuid(),
    "userId" uuid not null references users on delete cascade,
    "accountId" uuid,
    lender text not null,
    last4 text,
    "typeCode" text,
    "closedOn" date not null,
    verdict text not null check (verdict in ('pending', 'ok', 'mismatch')),
    "pendingReason" text check (("pendingReason" is not null) = (verdict = 'pending')),
    "reportedStatus" text,
    "createdAt" timestamptz not null,
    unique ("userId", "accountId")
  );
  create unique index on closed_loan_claims ("userId", lower(lender), last4)
    where "accountId" is null;
`;
