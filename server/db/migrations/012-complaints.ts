export const complaintsMigration = `
  create table complaints (
    id uuid primary key default gen_random_uuid(),
    "referenceNumber" integer generated always as identity (start with 100001) unique,
    "userId" uuid not null references users on delete cascade,
    "lenderId" text references lenders,
    description text not null,
    "filedOn" date not null,
    reply text,
    "repliedOn" date check (("repliedOn" is null) = (reply is null)),
    "isOverdueNotified" boolean not null default false,
    version integer not null default 1
  );
  create index on complaints ("userId", "referenceNumber");
  create index on complaints ("lenderId");
  create index on complaints ("filedOn") where reply is null;
`;
