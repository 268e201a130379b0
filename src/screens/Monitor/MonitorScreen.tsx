import {useTranslation} from 'react-i18next';
import {Screen} from '@components/Screen';
import {TabHeader} from '@components/TabHeader';
import type {LocalDate} from '@helpers/localDate';
import {IdleCard} from '@modules/monitoring/components/IdleCard';
import {LevelCard} from '@modules/monitoring/components/LevelCard';
import {MonitoringButtons} from '@modules/monitoring/components/MonitoringButtons';
import {MonitoringNoticeBanner} from '@modules/monitoring/components/MonitoringNoticeBanner';
import {PauseBanner} from '@modules/monitoring/components/PauseBanner';
import {StatusChip} from '@modules/monitoring/components/StatusChip';
import {StorageNotice} from '@modules/monitoring/components/StorageNotice';
import {SuggestionSheet} from '@modules/monitoring/components/SuggestionSheet';
import {TodayCountCard} from '@modules/monitoring/components/TodayCountCard';
import {useNotificationPrompt} from '@modules/monitoring/hooks/useNotificationPrompt';
import {useStartRecorderMutation} from '@modules/monitoring/hooks/useStartRecorderMutation';
import {UnreachableThresholdNotice} from '@modules/settings/components/UnreachableThresholdNotice';
import type {TabScreenProps} from '@navigation/routes';

export function MonitorScreen({navigation}: TabScreenProps<'Monitor'>) {
  const {t} = useTranslation();
  useNotificationPrompt();
  const {mutate: startRecorder} = useStartRecorderMutation(
    (result, purpose) => {
      if (result.outcome === 'permissionMissing') {
        navigation.navigate('Permission');
      } else if (result.outcome === 'failed') {
        navigation.navigate('Permission', {
          failedStart: {failure: result.failure, purpose},
        });
      }
    },
  );

  const startSession = () => startRecorder('session');
  const startSuggestion = () => startRecorder('suggestion');
  const openTimeline = (date?: LocalDate) =>
    navigation.navigate('Timeline', {date});

  return (
    <Screen
      header={
        <TabHeader
          title={t('common.screens.monitor')}
          trailing={<StatusChip />}
        />
      }
      bottomBar={<MonitoringButtons onStart={startSession} />}>
      <PauseBanner />
      <MonitoringNoticeBanner
        onRequestAccess={() => navigation.navigate('Permission')}
      />
      <StorageNotice />
      <UnreachableThresholdNotice />
      <LevelCard onSuggest={startSuggestion} />
      <IdleCard onOpenDate={openTimeline} />
      <TodayCountCard onPress={() => openTimeline()} />
      <SuggestionSheet onRetry={startSuggestion} />
    </Screen>
  );
}
