import {useTranslation} from 'react-i18next';
import {ExplanationRow} from '@components/ExplanationRow';
import {useNativeServices} from '@hooks/useNativeServices';

const REASON_ICONS = {
  microphone: 'microphone-outline',
  notifications: 'bell-outline',
  lockScreen: 'weather-night',
  privacy: 'lock-outline',
} as const;
const REASONS_BY_PLATFORM = {
  android: ['microphone', 'notifications', 'privacy'],
  ios: ['microphone', 'lockScreen', 'privacy'],
} as const;

export function AccessReasons() {
  const {t} = useTranslation();
  const {platform} = useNativeServices().deviceInfo;
  return REASONS_BY_PLATFORM[platform].map(reason => (
    <ExplanationRow
      key={reason}
      marker={REASON_ICONS[reason]}
      title={t(`permission.reasons.${reason}.title`)}
      description={t(`permission.reasons.${reason}.description`)}
    />
  ));
}
