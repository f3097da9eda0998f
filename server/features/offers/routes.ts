import { offersApi } from '@app/core/api/offers.ts';
import { implementEndpoint, type Route } from '../../http/route.ts';
import { getAgreement, renderAgreementFile, renderKfsFile } from './files.ts';
import { getOffer, serializeOffersOverview } from './queries.ts';
import { searchOffers } from './search.ts';

export const offersRoutes: Route[] = [
  implementEndpoint(offersApi.getOffers, (context, { userId }) =>
    serializeOffersOverview(context, userId),
  ),
  implementEndpoint(offersApi.searchOffers, async (context, { userId, body }) => {
    await searchOffers(context, userId, body);
    return serializeOffersOverview(context, userId);
  }),
  implementEndpoint(offersApi.getOffer, (context, { userId, params }) =>
    getOffer(context, userId, params.offerId),
  ),
  implementEndpoint(offersApi.downloadKfs, (context, { userId, params, query }) =>
    renderKfsFile(context, { userId, ...params, ...query }),
  ),
  implementEndpoint(offersApi.getAgreement, (context, { userId, params, query }) =>
    getAgreement(context, { userId, ...params, ...query }),
  ),
  implementEndpoint(offersApi.downloadAgreement, (context, { userId, params, query }) =>
    renderAgreementFile(context, { userId, ...params, ...query }),
  ),
];
