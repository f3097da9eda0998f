export function wrapAssets(Asset) {
  return {
    GetCustomerAssetsResponse: { ResponseStatus: 'Success', GetCustomerAssetsSuccess: { Asset } },
  };
}

/** A `GetCustomerAssets` reply with one personal loan. */
export function buildReply({
  riskScore = '750',
  typeCode = '05',
  tradeline = {},
  trade = {},
  report = {},
} = {}) {
  const Tradeline = {
    creditorName: 'KOEL SAMPLE FINANCE',
    accountNumber: 'PL00770932',
    highBalance: '100000',
    currentBalance: '60000',
    GrantedTrade: trade,
    ...tradeline,
  };
  return wrapAssets({
    TrueLinkCreditReport: {
      Borrower: { CreditScore: { riskScore } },
      TradeLinePartition: { accountTypeSymbol: typeCode, Tradeline },
      ...report,
    },
  });
}
