export const complaintsErrors = {} as const;

export const complaintsApi = {};
