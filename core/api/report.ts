export const reportErrors = {} as const;

export const reportApi = {};
