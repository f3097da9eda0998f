import type { Reading } from '@app/core/typed-input.ts';
import Slider from '@react-native-community/slider';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_TARGET_SIZE, useTheme } from '../theme.ts';

export interface SliderScale {
  min: number;
  max: number;
  step: number;
  /** Parses the text to position the thumb, such as `readRupees`. */
  readValue: (text: string) => Reading<number>;
  /** Formats a dragged value as text, such as `groupDigits`. */
  formatValue?: (value: number) => string;
}

interface TextSliderProps extends SliderScale {
  label: string;
  prefix?: string;
  suffix?: string;
  value: string;
  onChange: (text: string) => void;
}

const StepSlider = memo(function StepSlider({
  min,
  max,
  step,
  readValue,
  formatValue = String,
  label,
  prefix,
  suffix,
  value,
  onChange,
}: TextSliderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const reading = readValue(value);
  const clampedValue = reading.ok ? Math.min(Math.max(reading.value, min), max) : min;
  const stepCount = Math.ceil((max - min) / step);
  // The last step is shorter when `step` does not divide the range, so rounding could miss it.
  const stepIndex = clampedValue === max ? stepCount : Math.round((clampedValue - min) / step);

  function selectStep(index: number): void {
    // The slider also reports a position that it was given, which must not overwrite the text.
    if (index === stepIndex) return;
    onChange(formatValue(Math.min(Number((min + index * step).toFixed(2)), max)));
  }

  return (
    <Slider
      aria-label={t('slider', { label })}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={stepIndex}
      aria-valuetext={[prefix, value, suffix].join('')}
      maximumValue={stepCount}
      step={1}
      value={stepIndex}
      onValueChange={selectStep}
      // `value` can lag a drag, so a quick return to its position may have been ignored.
      onSlidingComplete={selectStep}
      tapToSeek
      minimumTrackTintColor={colors.action}
      maximumTrackTintColor={colors.line}
      thumbTintColor={colors.action}
      style={{ height: MIN_TARGET_SIZE }}
    />
  );
});

/** A slider whose value is text. `label`, `prefix` and `suffix` reach screen readers only. */
export function TextSlider({ value, ...props }: TextSliderProps): ReactNode {
  // The thumb follows a keystroke after the typed text and its result are on screen.
  return <StepSlider value={useDeferredValue(value)} {...props} />;
}
