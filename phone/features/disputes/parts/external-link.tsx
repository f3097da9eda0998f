import { openURL } from 'expo-linking';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { ActionRow, useErrorToast } from '../../../ui/index.ts';

/** Opens a website or, for a `tel:` URL, the dialler. */
export function ExternalLink({ label, url }: { label: string; url: string }): ReactNode {
  const showError = useErrorToast();
  return (
    <ActionRow
      label={label}
      icon={url.startsWith('tel:') ? Phone : ExternalLinkIcon}
      onPress={() => void openURL(url).catch(showError)}
    />
  );
}
