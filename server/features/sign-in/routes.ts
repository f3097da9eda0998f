import { signInApi } from '@app/core/api/sign-in.ts';
import { implementEndpoint, type Route } from '../../http/route.ts';
import { getAccount, updateAccount } from './accounts.ts';
import { changeMobile, verifyPan } from './mobile-ownership.ts';
import { sendOneTimeCode, verifyOneTimeCode } from './one-time-codes.ts';
import { passPanCheck, signIn, startFreshAccount } from './service.ts';
import { deleteSession, listDevices, rotateTokens } from './sessions.ts';

export const signInRoutes: Route[] = [
  implementEndpoint(signInApi.requestSignInCode, (context, { body, http }) =>
    sendOneTimeCode(context, {
      purpose: 'sign-in',
      userId: null,
      recipient: body.mobile,
      language: body.language,
      clientAddress: http.get('clientAddress'),
    }),
  ),
  implementEndpoint(signInApi.signIn, async (context, { body }) => {
    const mobile = await verifyOneTimeCode(context, { purpose: 'sign-in', userId: null }, body);
    return signIn(context, { mobile, language: body.language, deviceName: body.deviceName });
  }),
  implementEndpoint(signInApi.refreshTokens, (context, { body }) =>
    rotateTokens(context, body.refreshToken),
  ),
  implementEndpoint(signInApi.passPanCheck, async (context, request) => {
    await passPanCheck(context, request, request.body.pan);
    return getAccount(context, request);
  }),
  implementEndpoint(signInApi.startFreshAccount, (context, request) =>
    startFreshAccount(context, request, request.body.language),
  ),
  implementEndpoint(signInApi.signOut, async (context, request) => {
    await deleteSession(context, request);
    return {};
  }),

  implementEndpoint(signInApi.getAccount, getAccount),
  implementEndpoint(signInApi.updatePreferences, async (context, request) => {
    await updateAccount(context, request.userId, request.body);
    return getAccount(context, request);
  }),

  implementEndpoint(
    signInApi.requestEmailCode,
    async (context, { userId, sessionId, body, http }) => {
      const { language } = await getAccount(context, { sessionId });
      return sendOneTimeCode(context, {
        purpose: 'verify-email',
        userId,
        recipient: body.email,
        language,
        clientAddress: http.get('clientAddress'),
      });
    },
  ),
  implementEndpoint(signInApi.verifyEmail, async (context, { userId, sessionId, body }) => {
    const email = await verifyOneTimeCode(context, { purpose: 'verify-email', userId }, body);
    await updateAccount(context, userId, { email });
    return getAccount(context, { sessionId });
  }),
  implementEndpoint(signInApi.removeEmail, async (context, request) => {
    await updateAccount(context, request.userId, { email: null });
    return getAccount(context, request);
  }),

  implementEndpoint(
    signInApi.requestMobileChangeCode,
    async (context, { userId, sessionId, body, http }) => {
      await verifyPan(context, userId, body.pan);
      const { language } = await getAccount(context, { sessionId });
      return sendOneTimeCode(context, {
        purpose: 'change-mobile',
        userId,
        recipient: body.mobile,
        language,
        clientAddress: http.get('clientAddress'),
      });
    },
  ),
  implementEndpoint(signInApi.changeMobile, async (context, { userId, sessionId, body }) => {
    const mobile = await verifyOneTimeCode(context, { purpose: 'change-mobile', userId }, body);
    await changeMobile(context, userId, mobile);
    return getAccount(context, { sessionId });
  }),

  implementEndpoint(signInApi.listDevices, async (context, request) => ({
    devices: await listDevices(context, request),
  })),
  implementEndpoint(signInApi.signOutDevice, async (context, { userId, params }) => {
    await deleteSession(context, { userId, sessionId: params.deviceId });
    return {};
  }),
];
