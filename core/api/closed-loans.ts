export const closedLoansErrors = {} as const;

export const closedLoansApi = {};
