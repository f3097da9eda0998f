export const closedLoansMigration = ``;
