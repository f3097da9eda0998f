export const applicationsErrors = {} as const;

export const applicationsApi = {};
