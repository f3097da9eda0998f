import type { glossaryText } from '@app/core/text/glossary.ts';
import Info from 'lucide-react-native/icons/info';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from './icon.tsx';
import { Sheet } from './sheet.tsx';
import { Text, type TextProps } from './text.tsx';
import { MIN_TARGET_SIZE, SPACING, TYPE_SCALE } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useOpenState } from './use-open-state.ts';

export type TermName = keyof typeof glossaryText.en;

type LabelStyleProps = Pick<TextProps, 'variant' | 'color' | 'isBold'>;

interface TermProps extends LabelStyleProps {
  name: TermName;
  /** Defaults to the term's short name. */
  label?: string;
}

const LINE_HEIGHT = TYPE_SCALE.body.lineHeight;
const TARGET_PADDING = (MIN_TARGET_SIZE - LINE_HEIGHT) / 2;

/** A glossary term that opens its explanation. */
export function Term({ name, label, ...textProps }: TermProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useOpenState();
  const visibleLabel = label ?? t(`glossary.${name}.label`);
  return (
    <>
      <Touchable
        aria-label={t('explainTerm', { term: visibleLabel })}
        onPress={sheet.open}
        style={styles.term}
      >
        <Text {...textProps}>{visibleLabel}</Text>
        <Icon icon={Info} color="action" size={14} />
      </Touchable>
      <Sheet isOpen={sheet.isOpen} title={t(`glossary.${name}.title`)} onClose={sheet.close}>
        <Text>{t(`glossary.${name}.meaning`)}</Text>
      </Sheet>
    </>
  );
}

interface TermLabelProps extends LabelStyleProps {
  term: TermName | undefined;
  label: string;
}

/** A label of the same height with or without a `term`, so that neighbours align. */
export const TermLabel = memo(function TermLabel({
  term,
  label,
  ...textProps
}: TermLabelProps): ReactNode {
  if (term) return <Term name={term} label={label} {...textProps} />;
  return (
    <Text style={{ lineHeight: LINE_HEIGHT }} {...textProps}>
      {label}
    </Text>
  );
});

const styles = StyleSheet.create({
  term: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    // The margin cancels the padding, so that a full target takes one line of the layout.
    paddingVertical: TARGET_PADDING,
    marginVertical: -TARGET_PADDING,
    zIndex: 1,
  },
});
