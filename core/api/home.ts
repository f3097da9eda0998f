export const homeErrors = {} as const;

export const homeApi = {};
