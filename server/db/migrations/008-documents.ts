export const documentsMigration = `
  create table file_contents (key text primary key, bytes bytea not null);
  -- Ciphertext does not compress, so skip the attempt.
  alter table file_contents alter column bytes set storage external;
`;
