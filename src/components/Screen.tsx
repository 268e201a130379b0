import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactNode, type Ref} from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppTheme} from '@hooks/useAppTheme';
import {CARD_GAP, SCREEN_PADDING} from '@styles/metrics';

/** Window height divided by font scale. Below it, a fixed footer would hide the content. */
const MIN_HEIGHT_FOR_FIXED_FOOTER = 500;

interface ScreenProps {
  header?: ReactNode;
  /** The main actions, at the bottom edge. */
  footer?: ReactNode;
  /** Pass false when the child is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  scrollViewRef,
  children,
}: ScreenProps) {
  const {background} = useAppTheme();
  const insets = useSafeAreaInsets();
  const {height, fontScale} = useWindowDimensions();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  const paddingBottom = Math.max(hasTabBar ? 0 : insets.bottom, CARD_GAP);
  const isFooterFixed =
    Boolean(footer) &&
    (!isScrollable || height / fontScale >= MIN_HEIGHT_FOR_FIXED_FOOTER);

  return (
    // An edge-to-edge Android window does not resize for the keyboard. On iOS
    // the ScrollView adjusts its own insets and reveals the focused input.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={[
        styles.fill,
        {
          backgroundColor: background.screen,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {header}
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          automaticallyAdjustKeyboardInsets
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            !isFooterFixed && {paddingBottom},
          ]}>
          {children}
          {Boolean(footer) && !isFooterFixed && (
            <View style={styles.inlineFooter}>{footer}</View>
          )}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {isFooterFixed && (
        <View style={[styles.fixedFooter, {paddingBottom}]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {flexGrow: 1, gap: CARD_GAP, paddingHorizontal: SCREEN_PADDING},
  inlineFooter: {gap: CARD_GAP, marginTop: 'auto'},
  fixedFooter: {
    gap: CARD_GAP,
    paddingTop: CARD_GAP,
    paddingHorizontal: SCREEN_PADDING,
  },
});
