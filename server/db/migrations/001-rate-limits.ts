// rate-limiter-flexible dictates the names and the order of these columns.
export const rateLimitsMigration = `
  create table rate_limits (
    key varchar(255) primary key,
    points integer not null default 0,
    expire bigint
  );
`;
