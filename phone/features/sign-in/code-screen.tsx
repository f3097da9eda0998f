import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../api/use-session.ts';
import { navigateBack, Screen } from '../../ui/index.ts';
import { CodeForm } from './parts/code-form.tsx';
import { UnavailableBanner } from './parts/unavailable-banner.tsx';
import { useSignInFlow } from './queries.ts';

export function CodeScreen(): ReactNode {
  const { t } = useTranslation('signIn');
  const { account } = useSession();
  const { pending, sendCode, verifyCode } = useSignInFlow();
  if (!pending) return account === null && <Redirect href="/welcome" />;

  return (
    <Screen title={t('code.title')} hasOfflineBanner={false}>
      <UnavailableBanner />
      <CodeForm
        key={pending.sentCode.requestId}
        sentCode={pending.sentCode}
        onVerify={(answer) => verifyCode(pending.values, answer)}
        onResend={() => sendCode(pending.values)}
        onChangeRecipient={navigateBack}
      />
    </Screen>
  );
}
