import { EXAMPLE_SCENARIO } from '@app/core/loan/scenario.ts';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { FIXTURE, renderApp } from './render-app.tsx';

async function pressTwice(name) {
  const button = await screen.findByRole('button', { name });
  await userEvent.press(button);
  await userEvent.press(button);
}

test.each([
  ['/settings', /Documents/, 'Address proof'],
  ['/calculator', /Repayment schedule/, 'First EMI date'],
  [`/applications/${FIXTURE.applicationId}`, /Messages/, 'No messages yet'],
  ['/planner/affordability', /in the calculator/, 'Save to compare'],
])('a double tap on link %# opens one screen', async (path, linkName, expectedText) => {
  await renderApp({ path });

  await pressTwice(linkName);

  expect(await screen.findAllByText(expectedText, { includeHiddenElements: true })).toHaveLength(1);
});

describe('a saved scenario', () => {
  async function renderSavedScenario(path) {
    const entry = { id: 1, scenario: EXAMPLE_SCENARIO, createdAt: '2027-01-01T00:00:00Z' };
    await renderApp({ path, storedValues: { calculatorScenarios: [entry] } });
  }

  function listCalculatorAmounts() {
    const inputs = screen.getAllByLabelText('Loan amount', { includeHiddenElements: true });
    return inputs.map(({ props }) => props.value);
  }

  test.each(['/calculator', '/emi-calculator'])(
    'opens once on a double tap at %s',
    async (path) => {
      await renderSavedScenario(path);
      await fireEvent.changeText(await screen.findByLabelText('Loan amount'), '70000');

      await pressTwice('Open Option 1');

      expect(listCalculatorAmounts()).toEqual(['70000', '1,00,000']);
    },
  );

  test('opens again from the calculator in which it was edited', async () => {
    await renderSavedScenario('/calculator');
    await userEvent.press(await screen.findByRole('button', { name: 'Open Option 1' }));
    await fireEvent.changeText(screen.getByLabelText('Loan amount'), '70000');

    await userEvent.press(screen.getByRole('button', { name: 'Open Option 1' }));

    expect(listCalculatorAmounts()).toEqual(['1,00,000', '70000', '1,00,000']);
  });
});

test.each([
  ['pickFile', '/documents', 'Upload Salary slip'],
  ['shareFile', '/planner/schedule', /CSV/],
])('a double tap calls %s once', async (portName, path, buttonName) => {
  const systemSheet = Promise.withResolvers();
  const port = jest.fn(() => systemSheet.promise);
  await renderApp({ path, ports: { [portName]: port } });

  await pressTwice(buttonName);
  await act(async () => systemSheet.resolve(null));

  expect(port).toHaveBeenCalledTimes(1);
});
