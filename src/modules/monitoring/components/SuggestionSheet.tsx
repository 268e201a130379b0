import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '@components/BottomSheet';
import {useFocusedValue} from '../hooks/useFocusedValue';
import {useMonitoringController} from '../hooks/useMonitoringController';
import {SuggestionCountdown} from './SuggestionCountdown';
import {SuggestionFailure} from './SuggestionFailure';
import {SuggestionOffer} from './SuggestionOffer';

interface SuggestionSheetProps {
  onRetry: () => void;
}

export function SuggestionSheet({onRetry}: SuggestionSheetProps) {
  const {t} = useTranslation();
  const {suggestion$, dismissSuggestion} = useMonitoringController();
  const suggestion = useFocusedValue(suggestion$);
  const isFocused = useIsFocused();

  return (
    <BottomSheet
      // A sheet is drawn above every screen, also above Permission.
      isVisible={isFocused && suggestion.phase !== 'idle'}
      title={t('monitor.suggestion.title')}
      onDismiss={dismissSuggestion}>
      {suggestion.phase === 'measuring' && (
        <SuggestionCountdown
          remainingSeconds={suggestion.remainingSeconds}
          onCancel={dismissSuggestion}
        />
      )}
      {suggestion.phase === 'offered' && (
        <SuggestionOffer
          medianDb={suggestion.medianDb}
          thresholdDb={suggestion.thresholdDb}
          onClose={dismissSuggestion}
        />
      )}
      {suggestion.phase === 'failed' && <SuggestionFailure onRetry={onRetry} />}
    </BottomSheet>
  );
}
