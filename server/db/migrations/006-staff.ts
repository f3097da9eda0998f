export const staffMigration = `
  create table staff_members (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    role text not null check (role in ('admin', 'reviewer')),
    "isActive" boolean not null default true,
    version integer not null default 1
  );

  create table staff_sessions (
    "tokenHash" text primary key,
    "staffId" uuid not null references staff_members,
    "expiresAt" timestamptz not null
  );
  create index on staff_sessions ("staffId");
  create index on staff_sessions ("expiresAt");

  create table audit_log (
    id bigint generated always as identity primary key,
    "staffId" uuid not null references staff_members,
    action text not null,
    "recordId" text,
    "userId" uuid references users on delete set null,
    "recordedAt" timestamptz not null
  );
  create index on audit_log ("staffId", id);
  create index on audit_log ("userId", id);

  -- The one permitted change is the foreign key's, which unlinks a purged borrower.
  create function protect_audit_log() returns trigger language plpgsql as $$
  begin
    if tg_op = 'UPDATE' and new."userId" is null
      and to_jsonb(new) - 'userId' = to_jsonb(old) - 'userId'
      and not exists (select from users where id = old."userId") then
      return new;
    end if;
    raise exception 'audit_log is append-only: % refused', tg_op;
  end $$;
  create trigger append_only before update or delete on audit_log
    for each row execute function protect_audit_log();
`;
