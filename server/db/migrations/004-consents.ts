// The two logs have no foreign key to users, because they outlive the account as proof of consent.
export const consentsMigration = `
  create table consent_events (
    id bigint generated always as identity primary key,
    "userId" uuid not null,
    purpose text not null check (purpose in ('bureau', 'data-use', 'lender-sharing')),
    "applicationId" uuid check (("applicationId" is not null) = (purpose = 'lender-sharing')),
    "recipientName" text,
    "isGranted" boolean not null,
    "noticeVersion" text not null,
    "lapsesOn" date,
    "recordedAt" timestamptz not null
  );
  create index on consent_events ("userId", purpose, id);

  create table bureau_consent_deadlines (
    "userId" uuid primary key references users on delete cascade,
    "lapsesOn" date not null,
    "needsReminder" boolean not null
  );
  create index on bureau_consent_deadlines ("lapsesOn");
  create index on bureau_consent_deadlines ("lapsesOn") where "needsReminder";

  create table disclosures (
    id bigint generated always as identity primary key,
    "userId" uuid not null,
    "recipientKind" text not null check ("recipientKind" in ('bureau', 'lender', 'staff')),
    "recipientName" text not null,
    fields text[] not null,
    "idempotencyKey" text unique,
    "recordedAt" timestamptz not null
  );
  create index on disclosures ("userId", id);

  create function enforce_append_only() returns trigger language plpgsql as $$
  begin
    if tg_op = 'DELETE' and not exists (select from users where id = old."userId") then
      return old;
    end if;
    raise exception '% is append-only: % refused', tg_table_name, tg_op;
  end $$;
  create trigger append_only before update or delete on consent_events
    for each row execute function enforce_append_only();
  create trigger append_only before update or delete on disclosures
    for each row execute function enforce_append_only();
`;
