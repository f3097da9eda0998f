export interface LendersTables {}
