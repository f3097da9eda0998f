export const documentsErrors = {} as const;

export const documentsApi = {};
