export const planMigration = `
  create table plans (
    "userId" uuid primary key references users on delete cascade,
    "snapshotId" uuid not null,
    outlook text not null,
    assessment json not null,
    steps json not null,
    "nextStep" json not null
  );
`;
