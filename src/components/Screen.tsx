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
import {FontScaleLimit} from './FontScaleLimit';

/** Window height divided by font scale. Below it, a fixed footer would hide the content. */
const MIN_HEIGHT_FOR_FIXED_FOOTER = 500;

interface ScreenProps {
  header?: ReactNode;
  /** Actions at the bottom edge, which follow the content when the text is large. */
  footer?: ReactNode;
  /** One action or message that stays at the bottom edge, at every font scale. */
  bottomBar?: ReactNode;
  /** Pass false when the child is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  bottomBar,
  isScrollable = true,
  scrollViewRef,
  children,
}: ScreenProps) {
  const {background} = useAppTheme();
  const insets = useSafeAreaInsets();
  const {height, fontScale} = useWindowDimensions();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  const paddingBottom = Math.max(hasTabBar ? 0 : insets.bottom, CARD_GAP);
  const isFooterInline = height / fontScale < MIN_HEIGHT_FOR_FIXED_FOOTER;
  const inlineFooter = isFooterInline && footer;
  const fixedFooter = !isFooterInline && footer;
  const hasFixedContent = Boolean(bottomBar || fixedFooter);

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
      <FontScaleLimit>{header}</FontScaleLimit>
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          automaticallyAdjustKeyboardInsets
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            !hasFixedContent && {paddingBottom},
          ]}>
          {children}
          {Boolean(inlineFooter) && (
            <View style={styles.inlineFooter}>{inlineFooter}</View>
          )}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {hasFixedContent && (
        <View style={[styles.fixedFooter, {paddingBottom}]}>
          <FontScaleLimit>{bottomBar}</FontScaleLimit>
          {fixedFooter}
        </View>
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
