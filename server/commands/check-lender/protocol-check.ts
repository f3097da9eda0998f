import type { LenderFailure } from '../../ports/lender-gateway.ts';

export interface ProtocolCheck {
  name: string;
  /** Resolves with null when the endpoint passes. */
  findProblem: () => Promise<string | null>;
}

export function describeFailure({ failure, detail }: LenderFailure): string {
  return `${failure} (${detail})`;
}
