import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Heading, IconButton, Sheet, Stack, Text, useOpenState } from '../../../ui/index.ts';

const NOTICE_SECTIONS = ['data', 'purpose', 'limits', 'withdrawal'] as const;

/** Opens the notice that goes with a request for consent. */
export function ConsentNoticeButton({ purpose }: { purpose: 'bureau' | 'data-use' }): ReactNode {
  const { t } = useTranslation('consents');
  const sheet = useOpenState();
  const title = t(`${purpose}.title`);
  return (
    <>
      <IconButton
        icon={Info}
        color="action"
        label={t('readNotice', { title })}
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} title={title} onClose={sheet.close}>
        {NOTICE_SECTIONS.map((section) => (
          <Stack key={section} gap="none">
            <Heading level={3} variant="body">
              {t(`noticeHeadings.${section}`)}
            </Heading>
            <Text color="muted">{t(`${purpose}.${section}`)}</Text>
          </Stack>
        ))}
      </Sheet>
    </>
  );
}
