import { screen } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/api-error';
import { safety } from '@/locales/en/safety';
import { renderWithProviders } from '@/test/render-app';

import { MessageErrorBanner } from './message-error-banner';

test.each(['internal_error', 'unknown', 'learner_token_expired', 'transcription_unavailable'])(
  'a message that failed with %s links to the crisis help',
  async (code) => {
    await renderWithProviders(<MessageErrorBanner error={new ApiError(code)} />);

    expect(screen.getByRole('button', { name: safety.helpLink })).toBeOnTheScreen();
  },
);
