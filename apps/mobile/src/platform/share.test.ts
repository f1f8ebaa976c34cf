import Share from 'react-native-share';
import { shareText } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

it('opens the share sheet without treating dismissal as a failure', async () => {
  await shareText('Golmok Kalguksu');

  expect(Share.open).toHaveBeenCalledWith({ message: 'Golmok Kalguksu', failOnCancel: false });
});
