export const reportMigration = ``;
