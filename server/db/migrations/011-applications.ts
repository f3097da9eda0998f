export const applicationsMigration = ``;
