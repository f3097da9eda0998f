import { mobileField } from '@app/core/api/fields.ts';
import { signInApi, signInConsentsSchema, type CodeAnswer } from '@app/core/api/sign-in.ts';
import type { z } from 'zod';
import { create } from 'zustand';
import { useApi } from '../../api/use-api.ts';
import { useLanguage } from '../../api/use-language.ts';
import { useSession } from '../../api/use-session.ts';
import { usePorts } from '../../ports.ts';
import { createSentCode, type SentCode } from './parts/sent-code.ts';

export const signInFormSchema = signInConsentsSchema.extend({ mobile: mobileField });
type SignInValues = z.infer<typeof signInFormSchema>;

interface PendingSignIn {
  values: SignInValues;
  sentCode: SentCode;
}

/** Held in memory and not in route params, where a deep link could supply the consents. */
const usePendingSignInStore = create<{ pending?: PendingSignIn }>(() => ({}));

interface SignInFlow {
  pending: PendingSignIn | undefined;
  sendCode: (values: SignInValues) => Promise<void>;
  verifyCode: (values: SignInValues, answer: CodeAnswer) => Promise<void>;
}

export function useSignInFlow(): SignInFlow {
  const api = useApi();
  const session = useSession();
  const { language } = useLanguage();
  const { deviceName } = usePorts();
  const { pending } = usePendingSignInStore();

  async function sendCode(values: SignInValues): Promise<void> {
    const { mobile } = values;
    const request = await api.call(signInApi.requestSignInCode, { body: { mobile, language } });
    usePendingSignInStore.setState({
      pending: { values, sentCode: createSentCode(mobile, request) },
    });
  }

  async function verifyCode(
    { bureauConsent, dataUseConsent }: SignInValues,
    answer: CodeAnswer,
  ): Promise<void> {
    const body = { ...answer, bureauConsent, dataUseConsent, language, deviceName };
    await session.start(await api.call(signInApi.signIn, { body }));
    usePendingSignInStore.setState({ pending: undefined });
  }

  return { pending, sendCode, verifyCode };
}
