export const notificationsMigration = `
  create table notifications (
    id bigint generated always as identity primary key,
    "userId" uuid not null references users on delete cascade,
    template text not null,
    params jsonb not null,
    subject jsonb not null,
    "isRead" boolean not null default false,
    "isMailed" boolean not null default false,
    "createdAt" timestamptz not null
  );
  create index on notifications ("userId", id);
`;
