export const planMigration = ``;
