import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { Platform, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { space } from '../../theme';
import { FAB_CLEARANCE } from '../controls/Fab';
import { ScreenHeader } from './ScreenHeader';

function ScrollingBody({ bottom, onRefresh, scrollRef, children }) {
  const { color } = useTheme();
  const [isRefreshing, setRefreshing] = useState(false);
  const showRefreshing = () => {
    setRefreshing(true);
    onRefresh().finally(() => setRefreshing(false));
  };
  return (
    <ScrollView
      ref={scrollRef}
      // A browser's keyboard can scroll only what it can focus.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={showRefreshing} tintColor={color.inkSoft} />
      }
      contentContainerStyle={{
        flexGrow: 1,
        gap: space.large,
        padding: space.large,
        paddingTop: space.small,
        paddingBottom: bottom,
      }}
    >
      {children}
    </ScrollView>
  );
}

/**
 * The page under every screen. With a `title` it has a header (`subtitle`, `leading`, `actions`, and a back button when
 * there is a way back); `footer` stays under the body, and `fab` floats over it.
 *
 * The body scrolls, padded and spaced, clear of the tab bar. With `scroll={false}` it is a bare view for a list or a map,
 * which pads its own end with `useBottomClearance()`; if it has no title either, it also runs under the status bar.
 */
export function Screen({ scroll = true, onRefresh, scrollRef, footer, fab, children, ...header }) {
  const { color } = useTheme();
  const insets = useSafeAreaInsets();
  const clearance = useBottomClearance();
  const hasHeader = header.title !== undefined;
  const bottom = footer ? space.large : clearance + (fab ? FAB_CLEARANCE : 0);

  return (
    <LinearGradient
      colors={[color.page, color.pageWash, color.page]}
      style={{ flex: 1, paddingTop: hasHeader || scroll ? insets.top : 0 }}
    >
      {hasHeader && <ScreenHeader {...header} />}
      {scroll ? (
        <ScrollingBody bottom={bottom} onRefresh={onRefresh} scrollRef={scrollRef}>
          {children}
        </ScrollingBody>
      ) : (
        <View style={{ flex: 1 }}>{children}</View>
      )}
      {footer && (
        <View
          style={{
            gap: space.small,
            paddingTop: space.small,
            paddingHorizontal: space.large,
            paddingBottom: clearance,
          }}
        >
          {footer}
        </View>
      )}
      {fab}
    </LinearGradient>
  );
}
