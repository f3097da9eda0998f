export const planErrors = {} as const;

export const planApi = {};
