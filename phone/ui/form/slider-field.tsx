import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row, Stack } from '../layout.tsx';
import { Text } from '../text.tsx';
import { FONTS } from '../theme.ts';
import { FieldMessage } from './field.tsx';
import { Input } from './input.tsx';
import type { TextFieldProps } from './text-field.tsx';
import { TextSlider, type SliderScale } from './text-slider.tsx';

const INPUT_WIDTH = 124;
const MIN_LABEL_WIDTH = 100;

/** The text is the source of truth, so a typed value outside the range stays and shows its error. */
export function SliderField({
  min,
  max,
  step,
  readValue,
  formatValue,
  value = '',
  onChange,
  ...props
}: TextFieldProps & SliderScale): ReactNode {
  const { fontScale } = useWindowDimensions();
  const labelStyle = useMemo(
    () => ({ flex: 1, minWidth: MIN_LABEL_WIDTH * fontScale }),
    [fontScale],
  );

  return (
    <Stack gap="none">
      <Stack gap="xs">
        <Row canWrap gap="sm">
          <Text style={labelStyle}>{props.label}</Text>
          <View style={{ width: INPUT_WIDTH * fontScale, maxWidth: '100%' }}>
            <Input
              inputMode="decimal"
              selectTextOnFocus
              value={value}
              onChangeText={onChange}
              style={styles.input}
              {...props}
            />
          </View>
        </Row>
        <FieldMessage hint={props.hint} error={props.error} />
      </Stack>
      <TextSlider
        min={min}
        max={max}
        step={step}
        readValue={readValue}
        formatValue={formatValue}
        label={props.label}
        prefix={props.prefix}
        suffix={props.suffix}
        value={value}
        onChange={onChange}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: { textAlign: 'right', fontFamily: FONTS.semibold },
});
