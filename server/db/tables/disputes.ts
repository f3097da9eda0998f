export interface DisputesTables {}
