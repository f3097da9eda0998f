export const infrastructureMigration = `
  -- rate-limiter-flexible dictates the names and the order of these columns.
  create table rate_limits (
    key varchar(255) primary key,
    points integer not null default 0,
    expire bigint
  );

  create table worker_heartbeats ("poolId" text primary key, "seenAt" timestamptz not null);
`;
