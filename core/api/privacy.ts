export const privacyErrors = {} as const;

export const privacyApi = {};
