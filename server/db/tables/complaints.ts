export interface ComplaintsTables {}
