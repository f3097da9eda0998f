// Published by the Reserve Bank of India as its Key Facts Statement illustration, in Annexes II
// and III of the Microfinance Master Direction (October 2024).
export const RBI_LOAN = { amount: 20_000, ratePa: 15, tenureMonths: 24, upfrontCharges: 400 };

export const RBI_QUOTE = {
  emi: 970,
  totalInterest: 3_274,
  totalRepayment: 23_274,
  netDisbursed: 19_600,
  apr: 17.07,
};

export const RBI_SCHEDULE = [
  { opening: 20000, principal: 720, interest: 250, instalment: 970 },
  { opening: 19280, principal: 729, interest: 241, instalment: 970 },
  { opening: 18552, principal: 738, interest: 232, instalment: 970 },
  { opening: 17814, principal: 747, interest: 223, instalment: 970 },
  { opening: 17067, principal: 756, interest: 213, instalment: 970 },
  { opening: 16310, principal: 766, interest: 204, instalment: 970 },
  { opening: 15544, principal: 775, interest: 194, instalment: 970 },
  { opening: 14769, principal: 785, interest: 185, instalment: 970 },
  { opening: 13984, principal: 795, interest: 175, instalment: 970 },
  { opening: 13189, principal: 805, interest: 165, instalment: 970 },
  { opening: 12384, principal: 815, interest: 155, instalment: 970 },
  { opening: 11569, principal: 825, interest: 145, instalment: 970 },
  { opening: 10744, principal: 835, interest: 134, instalment: 970 },
  { opening: 9909, principal: 846, interest: 124, instalment: 970 },
  { opening: 9063, principal: 856, interest: 113, instalment: 970 },
  { opening: 8206, principal: 867, interest: 103, instalment: 970 },
  { opening: 7339, principal: 878, interest: 92, instalment: 970 },
  { opening: 6461, principal: 889, interest: 81, instalment: 970 },
  { opening: 5572, principal: 900, interest: 70, instalment: 970 },
  { opening: 4672, principal: 911, interest: 58, instalment: 970 },
  { opening: 3761, principal: 923, interest: 47, instalment: 970 },
  { opening: 2838, principal: 934, interest: 35, instalment: 970 },
  { opening: 1904, principal: 946, interest: 24, instalment: 970 },
  { opening: 958, principal: 958, interest: 12, instalment: 970 },
];
