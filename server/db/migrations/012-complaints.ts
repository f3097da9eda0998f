export const complaintsMigration = ``;
