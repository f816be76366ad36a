import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createFakeDeviceServices } from '../../../dev/testing/createFakeDeviceServices';
import { ErrorBoundary } from './ErrorBoundary';

const renderError = new Error('render failed');

function renderFailingChild() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = createFakeDeviceServices();
  const child = { shouldThrow: true };
  function Child() {
    if (child.shouldThrow) {
      throw renderError;
    }
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary services={services}>
      <Child />
    </ErrorBoundary>,
  );
  return { services, child };
}

it('reports a render error', () => {
  const { services } = renderFailingChild();

  expect(services.crashReporter.captureError).toHaveBeenCalledWith(renderError);
});

it('renders its children again on Reopen', () => {
  const { child } = renderFailingChild();

  child.shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Reopen' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
