import type { Reading } from '@app/core/typed-input.ts';
import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Row, Stack } from '../layout.tsx';
import { Text } from '../text.tsx';
import { FONTS, MIN_TARGET_SIZE, useTheme } from '../theme.ts';
import { FieldMessage } from './field.tsx';
import { Input } from './input.tsx';
import type { TextFieldProps } from './text-field.tsx';

export interface SliderFieldProps extends TextFieldProps {
  min: number;
  max: number;
  step: number;
  /** Parses the text to position the thumb, such as `readRupees`. */
  readValue: (text: string) => Reading<number>;
  /** Formats a dragged value as text, such as `groupDigits`. */
  formatValue?: (value: number) => string;
}

const INPUT_WIDTH = 124;
const MIN_LABEL_WIDTH = 100;

/** The text is the source of truth, so a typed value outside the range stays and shows its error. */
export function SliderField({
  min,
  max,
  step,
  readValue,
  formatValue = String,
  value = '',
  onChange,
  ...props
}: SliderFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const reading = readValue(value);
  const clampedValue = reading.ok ? Math.min(Math.max(reading.value, min), max) : min;
  const stepCount = Math.ceil((max - min) / step);
  const stepIndex = Math.round((clampedValue - min) / step);

  function selectStep(index: number): void {
    // The slider also reports a position that it was given, which must not overwrite the text.
    if (index === stepIndex) return;
    onChange(formatValue(Math.min(Number((min + index * step).toFixed(2)), max)));
  }

  return (
    <Stack gap="none">
      <Stack gap="xs">
        <Row canWrap gap="sm">
          <Text style={{ flex: 1, minWidth: MIN_LABEL_WIDTH * fontScale }}>{props.label}</Text>
          <View style={{ width: INPUT_WIDTH * fontScale, maxWidth: '100%' }}>
            <Input
              inputMode="decimal"
              selectTextOnFocus
              value={value}
              onChangeText={onChange}
              style={{ textAlign: 'right', fontFamily: FONTS.semibold }}
              {...props}
            />
          </View>
        </Row>
        <FieldMessage hint={props.hint} error={props.error} />
      </Stack>
      <Slider
        aria-label={t('slider', { label: props.label })}
        aria-valuemin={0}
        aria-valuemax={stepCount}
        aria-valuenow={stepIndex}
        aria-valuetext={[props.prefix, value, props.suffix].join('')}
        maximumValue={stepCount}
        step={1}
        value={stepIndex}
        onValueChange={selectStep}
        tapToSeek
        minimumTrackTintColor={colors.action}
        maximumTrackTintColor={colors.line}
        thumbTintColor={colors.action}
        style={{ height: MIN_TARGET_SIZE }}
      />
    </Stack>
  );
}
