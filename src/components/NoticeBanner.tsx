import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '@hooks/useAnnouncement';
import {useAppTheme} from '@hooks/useAppTheme';
import type {TonePair} from '@styles/colors';
import {CARD_PADDING, CARD_RADIUS} from '@styles/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {Touchable} from './Touchable';

export type NoticeSeverity = 'info' | 'success' | 'warning' | 'error';

const APPEARANCES: Record<NoticeSeverity, TonePair & {icon: IconName}> = {
  info: {
    backgroundTone: 'tonal',
    foregroundTone: 'onTonal',
    icon: 'information-outline',
  },
  success: {
    backgroundTone: 'success',
    foregroundTone: 'success',
    icon: 'check-circle-outline',
  },
  warning: {
    backgroundTone: 'warning',
    foregroundTone: 'warning',
    icon: 'alert-outline',
  },
  error: {
    backgroundTone: 'error',
    foregroundTone: 'error',
    icon: 'alert-circle-outline',
  },
};

interface NoticeBannerProps {
  severity: NoticeSeverity;
  title?: string;
  message: string;
  /** Replaces the icon of the severity. */
  icon?: IconName;
  action?: {label: string; onPress: () => void};
  onDismiss?: () => void;
}

export function NoticeBanner({
  severity,
  title,
  message,
  icon,
  action,
  onDismiss,
}: NoticeBannerProps) {
  const {t} = useTranslation();
  const {background} = useAppTheme();
  const {
    backgroundTone,
    foregroundTone,
    icon: defaultIcon,
  } = APPEARANCES[severity];
  useAnnouncement(title ?? message);

  return (
    <View
      style={[styles.banner, {backgroundColor: background[backgroundTone]}]}>
      <Icon name={icon ?? defaultIcon} size={20} tone={foregroundTone} />
      <View style={styles.body}>
        <View accessible role="alert" style={styles.text}>
          {title !== undefined && (
            <AppText variant="labelSmall" tone={foregroundTone}>
              {title}
            </AppText>
          )}
          <AppText variant="bodySmall">{message}</AppText>
        </View>
        {action && (
          <Touchable
            accessibilityLabel={action.label}
            onPress={() => action.onPress()}
            style={styles.action}>
            <AppText variant="labelSmall" tone={foregroundTone}>
              {action.label}
            </AppText>
            <Icon name="chevron-right" size={18} tone={foregroundTone} />
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            icon="close"
            tone={foregroundTone}
            accessibilityLabel={t('common.actions.dismiss')}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 14,
    borderRadius: CARD_RADIUS,
  },
  body: {flex: 1},
  text: {gap: 2},
  // The negative margins let the touch targets extend into the banner's padding.
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    marginBottom: -12,
  },
  dismiss: {margin: -12},
});
