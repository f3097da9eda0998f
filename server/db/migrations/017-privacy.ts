export const privacyMigration = ``;
