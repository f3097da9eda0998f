export const lendersErrors = {} as const;

export const lendersApi = {};
