import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Files from 'lucide-react-native/icons/files';
import Landmark from 'lucide-react-native/icons/landmark';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../api/use-session.ts';
import { usePorts } from '../../ports.ts';
import { Caption, LinkRow, ListCard, Screen, Section } from '../../ui/index.ts';
import { AppLockRow } from '../device/parts/app-lock-row.tsx';
import { PhoneNotificationsRow } from '../device/parts/phone-notifications-row.tsx';
import { formatMobile } from '../sign-in/parts/format-mobile.ts';
import { SignOutButton } from '../sign-in/parts/sign-out-button.tsx';
import { EmailToggleRow } from './parts/email-toggle-row.tsx';
import { LanguageSelector } from './parts/language-controls.tsx';
import { ProfileCard } from './parts/profile-card.tsx';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { appVersion } = usePorts();
  const { account } = useSession();
  if (account === null) return null;

  return (
    <Screen kind="tab" title={t('title')}>
      <ProfileCard />
      <Section title={t('sections.records')}>
        <ListCard>
          <LinkRow href="/applications" icon={Landmark} title={t('links.applications')} />
          <LinkRow href="/documents" icon={Files} title={t('links.documents')} />
          <LinkRow href="/disputes" icon={Scale} title={t('links.disputes')} />
          <LinkRow href="/closed-loans" icon={BadgeCheck} title={t('links.closedLoans')} />
        </ListCard>
      </Section>
      <Section title={t('sections.app')}>
        <LanguageSelector />
        <ListCard>
          <AppLockRow />
          <PhoneNotificationsRow />
        </ListCard>
      </Section>
      <Section title={t('sections.contact')}>
        <ListCard>
          <LinkRow
            href="/change-mobile"
            icon={Smartphone}
            title={t('mobile.title')}
            subtitle={account.mobile === null ? t('mobile.none') : formatMobile(account.mobile)}
          />
          <LinkRow
            href="/email"
            icon={Mail}
            title={t('email.title')}
            subtitle={account.email ?? t('email.none')}
          />
          <EmailToggleRow account={account} name="emailCreditAlerts" icon={MailWarning} />
          <EmailToggleRow account={account} name="emailApplicationUpdates" icon={MailCheck} />
        </ListCard>
      </Section>
      <Section title={t('sections.support')}>
        <ListCard>
          <LinkRow
            href="/privacy"
            icon={ShieldCheck}
            title={t('links.privacy')}
            subtitle={t('links.privacyHint')}
          />
          <LinkRow href="/help" icon={LifeBuoy} title={t('links.help')} />
        </ListCard>
      </Section>
      <SignOutButton variant="secondary" />
      <Caption align="center">{t('common:notALender')}</Caption>
      <Caption align="center">{t('version', { version: appVersion })}</Caption>
    </Screen>
  );
}
