import { inspect } from 'node:util';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CrashBoundary } from '../CrashBoundary';

let readTitle;
let reportCrash;

function Title() {
  return <Text>{readTitle()}</Text>;
}

function renderBoundary() {
  render(
    <CrashBoundary reportCrash={reportCrash}>
      <Title />
    </CrashBoundary>,
  );
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  reportCrash = jest.fn();
  readTitle = () => {
    throw new SyntaxError('Unexpected token in "No sugar"');
  };
});

it('reports a rendering error without its user text', () => {
  renderBoundary();
  expect(reportCrash).toHaveBeenCalledWith(expect.objectContaining({ name: 'SyntaxError' }));
  expect(inspect(reportCrash.mock.calls)).not.toContain('sugar');
});

it('shows the recovery screen when there is no reporter', () => {
  reportCrash = undefined;
  renderBoundary();
  expect(screen.getByText('Something went wrong')).toBeVisible();
});

it('renders the app again on Try again', () => {
  renderBoundary();
  readTitle = () => 'Recovered';
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Recovered')).toBeVisible();
});

it('treats a fatal error outside rendering as a crash', () => {
  ErrorUtils.setGlobalHandler(jest.fn());
  readTitle = () => 'Running';
  renderBoundary();
  act(() => ErrorUtils.getGlobalHandler()(new Error('Failed on "No sugar"'), true));
  expect(screen.getByText('Something went wrong')).toBeVisible();
  expect(reportCrash).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'Message redacted' }),
  );
});
