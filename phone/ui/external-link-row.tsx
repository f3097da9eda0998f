import { openURL } from 'expo-linking';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from './action-row.tsx';
import { Banner } from './banner.tsx';

interface ExternalLinkRowProps extends Omit<ComponentProps<typeof ActionRow>, 'onPress'> {
  url: string;
}

/** Opens the dialler, the mail app or the browser. */
export function ExternalLinkRow({ url, ...rowProps }: ExternalLinkRowProps): ReactNode {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <>
      <ActionRow {...rowProps} onPress={() => void openURL(url).catch(() => setHasFailed(true))} />
      {hasFailed && <Banner tone="bad" message={t('openFailed')} />}
    </>
  );
}
