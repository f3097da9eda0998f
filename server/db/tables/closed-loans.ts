export interface ClosedLoansTables {}
