import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppTheme} from '@hooks/useAppTheme';
import {useBackHandler} from '@hooks/useBackHandler';
import {useTransitionProgress} from '@hooks/useTransitionProgress';
import {CARD_GAP, SCREEN_PADDING} from '@styles/metrics';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

export interface BottomSheetContent {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

interface BottomSheetPanelProps extends BottomSheetContent {
  isVisible: boolean;
  /** Called when the sheet has slid out. */
  onHidden: () => void;
}

export function BottomSheetPanel({
  isVisible,
  onHidden,
  title,
  onDismiss,
  children,
}: BottomSheetPanelProps) {
  const {t} = useTranslation();
  const {background} = useAppTheme();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const progress = useTransitionProgress(isVisible, {
    durationMs: 240,
    animatesOnMount: true,
    onReachZero: onHidden,
  });
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [height, 0],
  });
  useBackHandler(onDismiss);

  return (
    <View
      aria-modal
      onAccessibilityEscape={onDismiss}
      style={[styles.fill, !isVisible && styles.closing]}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          {backgroundColor: background.backdrop, opacity: progress},
        ]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={() => onDismiss()}
          style={[styles.fill, {minHeight: insets.top + CARD_GAP}]}
        />
        <Animated.View
          style={[
            styles.sheet,
            {
              backgroundColor: background.card,
              paddingLeft: insets.left,
              paddingRight: insets.right,
              transform: [{translateY}],
            },
          ]}>
          <View style={styles.header}>
            <AppText role="heading" variant="modalTitle" style={styles.fill}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              tone="secondary"
              accessibilityLabel={t('common.actions.close')}
              onPress={onDismiss}
            />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              {paddingBottom: insets.bottom + SCREEN_PADDING},
            ]}>
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  closing: {pointerEvents: 'box-only'},
  sheet: {flexShrink: 1, borderTopLeftRadius: 28, borderTopRightRadius: 28},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingTop: 14,
    paddingBottom: 6,
    paddingLeft: SCREEN_PADDING,
    paddingRight: 6,
  },
  content: {gap: CARD_GAP, paddingHorizontal: SCREEN_PADDING},
});
