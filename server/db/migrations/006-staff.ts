export const staffMigration = ``;
