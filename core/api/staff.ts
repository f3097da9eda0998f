export const staffErrors = {} as const;

export const staffApi = {};
