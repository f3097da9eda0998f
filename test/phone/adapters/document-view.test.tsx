import { DocumentView } from '@app/phone/adapters/document-view.tsx';
import { render, screen } from '@testing-library/react-native';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

async function getWebViewProps() {
  await render(<DocumentView html="<h1>Terms</h1>" accessibilityLabel="Agreement" />);
  return screen.getByLabelText('Agreement').props;
}

test('scripts and storage are off', async () => {
  expect(await getWebViewProps()).toMatchObject({ javaScriptEnabled: false, incognito: true });
});

test('a policy that blocks requests precedes the document', async () => {
  const { source } = await getWebViewProps();
  expect(source).toEqual({ html: expect.stringMatching(/default-src 'none'.*<h1>Terms/s) });
});

test.each([
  ['about:blank', true],
  ['https://lender.example/', false],
  ['tel:1800000000', false],
  ['saafcredit://settings', false],
])('loading %s is allowed: %s', async (url, expected) => {
  const { onShouldStartLoadWithRequest } = await getWebViewProps();
  expect(onShouldStartLoadWithRequest({ url })).toBe(expected);
});
