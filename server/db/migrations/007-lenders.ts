export const lendersMigration = ``;
