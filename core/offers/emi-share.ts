const WARNING_PCT = 50;

export interface Budget {
  monthlyIncome: number;
  existingEmis: number;
}

export interface EmiShare {
  totalEmis: number;
  /** Rounded up, so that a share just above half never reads as 50%. */
  sharePct: number;
  isAboveHalf: boolean;
}

export function computeEmiSharePct(emis: number, monthlyIncome: number): number {
  return (emis * 100) / monthlyIncome;
}

/** What all EMIs would take of the income once `newEmi` is added. */
export function assessEmiShare({ monthlyIncome, existingEmis }: Budget, newEmi: number): EmiShare {
  const totalEmis = existingEmis + newEmi;
  const sharePct = Math.ceil(computeEmiSharePct(totalEmis, monthlyIncome));
  return { totalEmis, sharePct, isAboveHalf: sharePct > WARNING_PCT };
}
