import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { BannerLayout } from './BannerLayout';

const WINDOW_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

function TopInset() {
  return <Text>{`top inset ${useSafeAreaInsets().top}`}</Text>;
}

describe('BannerLayout', () => {
  it.each([
    [0, 47],
    [75, 0],
  ])('turns a banner height of %d into a top inset of %d', (height, expected) => {
    render(
      <SafeAreaInsetsContext value={WINDOW_INSETS}>
        <BannerLayout banner={<Text>Banner</Text>}>
          <TopInset />
        </BannerLayout>
      </SafeAreaInsetsContext>,
    );

    fireEvent(screen.getByText('Banner'), 'layout', { nativeEvent: { layout: { height } } });

    expect(screen.getByText(`top inset ${expected}`)).toBeOnTheScreen();
  });
});
