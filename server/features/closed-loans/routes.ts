import { closedLoansApi } from '@app/core/api/closed-loans.ts';
import { runInTransaction } from '../../context.ts';
import { implementEndpoint, type Route } from '../../http/route.ts';
import { deleteClosureAlert, raiseClosureAlert } from '../alerts/service.ts';
import { rebuildPlan } from '../plan/service.ts';
import { lockBorrower } from '../profile/service.ts';
import { findLatestSnapshot } from '../report/service.ts';
import { addClaim, listClaims, removeClaim } from './service.ts';

export const closedLoansRoutes: Route[] = [
  implementEndpoint(closedLoansApi.listClaims, (context, { userId }) =>
    listClaims(context, userId),
  ),
  implementEndpoint(closedLoansApi.addClaim, (context, { userId, body }) =>
    runInTransaction(context, async (context) => {
      await lockBorrower(context, userId);
      const snapshot = await findLatestSnapshot(context, userId);
      const claim = await addClaim(context, userId, body, snapshot);
      if (snapshot) await raiseClosureAlert(context, userId, claim, snapshot.report);
      await rebuildPlan(context, userId);
      return claim;
    }),
  ),
  implementEndpoint(closedLoansApi.removeClaim, (context, { userId, params }) =>
    runInTransaction(context, async (context) => {
      await lockBorrower(context, userId);
      const { accountId } = await removeClaim(context, userId, params.claimId);
      if (accountId !== null) await deleteClosureAlert(context, userId, accountId);
      await rebuildPlan(context, userId);
      return {};
    }),
  ),
];
