export const offersErrors = {} as const;

export const offersApi = {};
