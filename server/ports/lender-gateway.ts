export type LenderGateway = object;
