import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {
  Easing,
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppTheme} from '@hooks/useAppTheme';
import {useBackHandler} from '@hooks/useBackHandler';
import {CARD_GAP, SCREEN_PADDING} from '@styles/metrics';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

// Reanimated skips these animations when the system reduces motion.
const BACKDROP_ENTERING = FadeIn.duration(200);
const BACKDROP_EXITING = FadeOut.duration(180);
const SHEET_ENTERING = SlideInDown.duration(260).easing(
  Easing.bezier(0.2, 0, 0, 1),
);
const SHEET_EXITING = SlideOutDown.duration(180);

export interface BottomSheetPanelProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

export function BottomSheetPanel({
  title,
  onDismiss,
  children,
}: BottomSheetPanelProps) {
  const {t} = useTranslation();
  const {background} = useAppTheme();
  const insets = useSafeAreaInsets();
  useBackHandler(onDismiss);

  return (
    <View aria-modal onAccessibilityEscape={onDismiss} style={styles.fill}>
      <Animated.View
        entering={BACKDROP_ENTERING}
        exiting={BACKDROP_EXITING}
        style={[
          StyleSheet.absoluteFill,
          {backgroundColor: background.backdrop},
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
          entering={SHEET_ENTERING}
          exiting={SHEET_EXITING}
          style={[
            styles.sheet,
            {
              backgroundColor: background.card,
              paddingLeft: insets.left,
              paddingRight: insets.right,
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
