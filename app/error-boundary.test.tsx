import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderWithProviders } from '@/test/render-app';

import { ErrorBoundary } from './error-boundary';

test('Start again mounts a crashed screen again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const Content = jest.fn((): React.ReactElement => {
    throw new Error('The render failed.');
  });
  await renderWithProviders(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  Content.mockImplementation(() => <Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Start again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
