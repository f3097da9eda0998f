export const disputesMigration = ``;
