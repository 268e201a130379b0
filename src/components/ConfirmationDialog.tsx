import {useTranslation} from 'react-i18next';
import {
  Animated,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {Modal} from 'react-native-paper';
import {useAppTheme} from '@hooks/useAppTheme';
import {useTransitionProgress} from '@hooks/useTransitionProgress';
import {AppText} from './AppText';
import {Button} from './Button';
import {ModalPortal} from './ModalPortal';

const MAX_HEIGHT_RATIO = 0.75;

interface ConfirmationDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  /** The confirmed action is running, so the dialog cannot be cancelled. */
  isPending?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmationDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isPending = false,
  onConfirm,
  onCancel,
}: ConfirmationDialogProps) {
  const {t} = useTranslation();
  const {background} = useAppTheme();
  const {height} = useWindowDimensions();
  const opacity = useTransitionProgress(isVisible, {
    durationMs: 150,
    animatesOnMount: true,
  });
  if (!isVisible) {
    return null;
  }

  return (
    <ModalPortal>
      <Animated.View style={[StyleSheet.absoluteFill, {opacity}]}>
        {/* Paper's Dialog cannot translate the label of its backdrop. */}
        <Modal
          visible
          dismissable={!isPending}
          onDismiss={onCancel}
          overlayAccessibilityLabel={t('common.actions.close')}
          contentContainerStyle={[
            styles.dialog,
            {backgroundColor: background.card},
          ]}>
          <View style={{maxHeight: height * MAX_HEIGHT_RATIO}}>
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}>
              <AppText role="heading" variant="modalTitle">
                {title}
              </AppText>
              <AppText tone="secondary">{message}</AppText>
              <View style={styles.actions}>
                <Button
                  label={cancelLabel ?? t('common.actions.cancel')}
                  variant="tonal"
                  size="small"
                  isDisabled={isPending}
                  onPress={onCancel}
                  style={styles.action}
                />
                <Button
                  label={confirmLabel}
                  variant="destructive"
                  size="small"
                  isLoading={isPending}
                  onPress={onConfirm}
                  style={styles.action}
                />
              </View>
            </ScrollView>
          </View>
        </Modal>
      </Animated.View>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  dialog: {marginHorizontal: 24, borderRadius: 28},
  content: {gap: 12, padding: 24},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 12},
  action: {flexGrow: 1, maxWidth: '100%', minHeight: 48},
});
