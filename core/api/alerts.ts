export const alertsErrors = {} as const;

export const alertsApi = {};
