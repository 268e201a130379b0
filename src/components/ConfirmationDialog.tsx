import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Dialog} from 'react-native-paper';
import Animated, {FadeIn} from 'react-native-reanimated';
import {AppText} from './AppText';
import {Button} from './Button';
import {ModalPortal} from './ModalPortal';

const ENTERING = FadeIn.duration(150);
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
  const {height} = useWindowDimensions();
  if (!isVisible) {
    return null;
  }

  return (
    <ModalPortal>
      <Animated.View entering={ENTERING} style={StyleSheet.absoluteFill}>
        <Dialog visible dismissable={!isPending} onDismiss={onCancel}>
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
        </Dialog>
      </Animated.View>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  content: {gap: 12, paddingHorizontal: 24, paddingBottom: 24},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 12},
  action: {flexGrow: 1, maxWidth: '100%', minHeight: 48},
});
