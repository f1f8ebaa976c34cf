import {
  createContext,
  useContext,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

const BannerHeightContext = createContext(0);

/** Lays out banner above children, whose top inset shrinks by the part of the safe area that banner covers. */
export function BannerLayout({
  banner,
  children,
}: PropsWithChildren<{ banner: ReactNode }>): ReactElement {
  const windowInsets = useSafeAreaInsets();
  const [bannerHeight, setBannerHeight] = useState(0);
  const contentInsets = useMemo(
    () => ({ ...windowInsets, top: Math.max(0, windowInsets.top - bannerHeight) }),
    [windowInsets, bannerHeight],
  );

  return (
    <View style={styles.container}>
      <View onLayout={(event) => setBannerHeight(event.nativeEvent.layout.height)}>{banner}</View>
      <BannerHeightContext value={bannerHeight}>
        <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      </BannerHeightContext>
    </View>
  );
}

/** Distance from the top of the window to the top of the screens. */
export function useBannerHeight(): number {
  return useContext(BannerHeightContext);
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
