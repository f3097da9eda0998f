// A search stores megabytes of agreements while the borrower waits, and lz4 compresses several
// times as fast as the default. Existing rows stay as they are, and readable.
export const agreementCompressionMigration = `
  alter table offers alter column "agreementHtml" set compression lz4;
`;
