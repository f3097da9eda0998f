// Mocks the native gesture and animation modules, which the toasts import.
import 'expo-router/testing-library';
import { createI18n } from '@app/phone/api/i18n.ts';
import { NextStepCard } from '@app/phone/features/applications/parts/next-step-card.tsx';
import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

async function renderWithUrl(url) {
  await render(
    <I18nextProvider i18n={await createI18n(['en'])}>
      <NextStepCard nextStep={{ kind: 'kyc', url }} />
    </I18nextProvider>,
  );
}

test('the button of an https link names its host', async () => {
  await renderWithUrl('https://kyc.lender.example/start');
  expect(screen.getByRole('button')).toHaveAccessibleName(/kyc\.lender\.example/);
});

test.each(['http://lender.example/start', 'upi://pay?pa=lender@example'])(
  'the link %s gets no button',
  async (url) => {
    await renderWithUrl(url);
    expect(screen.queryByRole('button')).toBeNull();
  },
);
