import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../icon.tsx';
import { Sheet } from '../sheet.tsx';
import { Text } from '../text.tsx';
import { Touchable } from '../touchable.tsx';
import { useOpenState } from '../use-open-state.ts';
import { Field, useControlStyle } from './field.tsx';
import { Input } from './input.tsx';
import { RadioList, type ChoiceProps, type OptionValue } from './radio-group.tsx';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

/** One choice from a long list, made in a sheet. */
export function Select<Value extends OptionValue>({
  label,
  hint,
  error,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const { t } = useTranslation();
  const sheet = useOpenState();
  const [searchText, setSearchText] = useState('');
  const controlStyle = useControlStyle({ hasError: error !== undefined, isFocused: sheet.isOpen });
  const selectedOption = options.find((option) => option.value === value);
  const valueLabel = selectedOption?.label ?? t('choose');
  const matchingOptions = options.filter((option) =>
    option.label.toLowerCase().includes(searchText.trim().toLowerCase()),
  );

  function closeSheet(): void {
    sheet.close();
    setSearchText('');
  }

  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    closeSheet();
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${valueLabel}`}
        aria-expanded={sheet.isOpen}
        onPress={sheet.open}
        style={controlStyle}
      >
        <Text color={selectedOption ? 'text' : 'muted'} style={{ flex: 1 }}>
          {valueLabel}
        </Text>
        <Icon icon={ChevronDown} color="muted" size={20} />
      </Touchable>
      <Sheet isOpen={sheet.isOpen} title={label} onClose={closeSheet}>
        {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
          <Input
            label={t('search')}
            placeholder={t('search')}
            autoCorrect={false}
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
        {matchingOptions.length === 0 && <Text color="muted">{t('noMatches')}</Text>}
        <RadioList label={label} options={matchingOptions} value={value} onChange={selectValue} />
      </Sheet>
    </Field>
  );
}
