// Mocks the native gesture and animation modules, which the toasts import.
import 'expo-router/testing-library';
import { ApiError } from '@app/core/api/errors.ts';
import { signInApi } from '@app/core/api/sign-in.ts';
import { readPercent } from '@app/core/typed-input.ts';
import { createI18n } from '@app/phone/api/i18n.ts';
import {
  FormTextField,
  RupeeField,
  Select,
  SliderField,
  SubmitButton,
  Text,
  TextField,
  useLiveForm,
  useParsedValues,
  useSchemaForm,
} from '@app/phone/ui/index.ts';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { z } from 'zod';

async function renderPart(part) {
  await render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <I18nextProvider i18n={await createI18n(['en'])}>{part}</I18nextProvider>
    </SafeAreaInsetsContext>,
  );
}

describe('useSchemaForm', () => {
  function PanForm({ onSubmit }) {
    const form = useSchemaForm({
      schema: signInApi.passPanCheck.body,
      defaultValues: { pan: '' },
      onSubmit,
    });
    return (
      <>
        <FormTextField control={form.control} name="pan" label="PAN" />
        <SubmitButton form={form} label="Save" />
      </>
    );
  }

  async function submitPan(onSubmit) {
    await renderPart(<PanForm onSubmit={onSubmit} />);
    await fireEvent.changeText(screen.getByLabelText('PAN'), 'abcpe 1234 f');
    await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  }

  test('submits parsed values', async () => {
    const onSubmit = jest.fn();

    await submitPan(onSubmit);

    expect(onSubmit).toHaveBeenCalledWith({ pan: 'ABCPE1234F' });
  });

  test('attaches a field problem from the server to its field', async () => {
    await submitPan(() => Promise.reject(new ApiError('invalid-request', {}, { pan: 'too-long' })));

    expect(await screen.findByHintText(/This is too long/)).toHaveDisplayValue('abcpe 1234 f');
  });

  test('shows a general error for a field that the form lacks', async () => {
    await submitPan(() =>
      Promise.reject(new ApiError('invalid-request', {}, { deviceName: 'too-long' })),
    );

    expect(await screen.findByText(/could not be accepted/)).toBeOnTheScreen();
  });
});

describe('useLiveForm', () => {
  const isValidRate = jest.fn((text) => readPercent(text).ok);
  const schema = z.object({ rate: z.string().refine(isValidRate, 'not-a-number') });

  function RateForm() {
    const form = useLiveForm({ schema, defaultValues: { rate: '12' } });
    return (
      <>
        <FormTextField control={form.control} name="rate" label="Rate" />
        <Text>Result {useParsedValues(form)?.rate}</Text>
      </>
    );
  }

  test.each([
    ['13', 'Result 13'],
    ['x', 'Enter a number, using digits.'],
  ])('parses %j once to show %j', async (text, expectedText) => {
    await renderPart(<RateForm />);
    isValidRate.mockClear();

    await fireEvent.changeText(screen.getByLabelText('Rate'), text);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(isValidRate).toHaveBeenCalledTimes(1);
  });
});

describe('SliderField', () => {
  async function moveSlider(typedText, stepIndex, step = 0.1) {
    const onChange = jest.fn();
    await renderPart(
      <SliderField
        label="Rate"
        min={0}
        max={36}
        step={step}
        readValue={readPercent}
        value={typedText}
        onChange={onChange}
      />,
    );
    await fireEvent(screen.getByLabelText('Rate slider'), 'valueChange', stepIndex);
    return onChange;
  }

  test('writes a dragged value without floating-point error', async () => {
    expect(await moveSlider('12', 3)).toHaveBeenCalledWith('0.3');
  });

  test('moves back one step from a maximum that is not a multiple of the step', async () => {
    expect(await moveSlider('36', 7, 5)).toHaveBeenCalledWith('35');
  });

  test.each([
    ['between two steps', '10.99', 110],
    ['above the maximum', '40', 360],
  ])(
    'keeps a typed value %s when the slider reports its position',
    async (_name, text, stepIndex) => {
      expect(await moveSlider(text, stepIndex)).not.toHaveBeenCalled();
    },
  );
});

test('RupeeField echoes the parsed amount', async () => {
  await renderPart(<RupeeField label="Income" value="1.2 lakh" onChange={jest.fn()} />);

  expect(screen.getByText('That is ₹1,20,000')).toBeOnTheScreen();
});

test('Select filters a long list, ignoring case and outer spaces', async () => {
  const options = Array.from({ length: 37 }, (_, index) => ({
    value: index,
    label: `State ${index}`,
  }));
  await renderPart(
    <Select label="State" options={options} value={undefined} onChange={jest.fn()} />,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'State: Choose' }));

  await fireEvent.changeText(screen.getByLabelText('Search'), ' state 29 ');

  expect(screen.getByRole('radio')).toHaveAccessibleName('State 29');
});

test('a multiline TextField leaves scrolling to the screen', async () => {
  await renderPart(<TextField multiline label="Note" />);
  expect(screen.getByLabelText('Note')).toHaveProp('scrollEnabled', false);
});
