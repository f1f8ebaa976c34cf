import { fireEvent, render, screen } from '@testing-library/react-native';

import '../locales/i18n';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

function Content({ shouldThrow }: { shouldThrow: boolean }) {
  if (shouldThrow) {
    throw new Error('render failed');
  }
  return <Text>Content</Text>;
}

describe('ErrorBoundary', () => {
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation();
  });

  afterEach(() => jest.restoreAllMocks());

  it('shows the recovery screen after a rendering error', () => {
    render(<Content shouldThrow />, { wrapper: ErrorBoundary });

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('renders its children again on restart', () => {
    render(<Content shouldThrow />, { wrapper: ErrorBoundary });
    screen.rerender(<Content shouldThrow={false} />);

    fireEvent.press(screen.getByRole('button', { name: 'Start again' }));

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});
