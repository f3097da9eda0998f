export const disputesErrors = {} as const;

export const disputesApi = {};
