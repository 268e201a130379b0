import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastAnimationConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {useReducedMotion} from '@hooks/useReducedMotion';
import {CARD_RADIUS, SCREEN_PADDING} from '@styles/metrics';
import {NoticeBanner, type NoticeSeverity} from './NoticeBanner';

const NO_ANIMATION: ToastAnimationConfig = {type: 'timing', duration: 0};

type ToastParams = ToastConfigParams<{
  severity?: NoticeSeverity;
  toastId?: number;
}>;

// The library keeps a hidden toast mounted. `aria-hidden` keeps screen readers off
// it, and `key` has a repeated message announced again.
function renderToast({isVisible, text1, props, hide}: ToastParams) {
  if (!text1 || !props?.severity) {
    return null;
  }
  return (
    <View aria-hidden={!isVisible} style={styles.container}>
      <View style={styles.shadow}>
        <NoticeBanner
          key={props.toastId}
          severity={props.severity}
          message={text1}
          onDismiss={hide}
        />
      </View>
    </View>
  );
}

const TOAST_CONFIG = {notice: renderToast};

/** Displays what `showToast` is given. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      type="notice"
      config={TOAST_CONFIG}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      topOffset={insets.top + 8}
    />
  );
}

const styles = StyleSheet.create({
  container: {alignSelf: 'stretch', paddingHorizontal: SCREEN_PADDING},
  shadow: {
    borderRadius: CARD_RADIUS,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)',
  },
});
