import {useTranslation} from 'react-i18next';
import {showToast} from '@components/showToast';
import {AccessRequest} from '@modules/monitoring/components/AccessRequest';
import {StartFailureHelp} from '@modules/monitoring/components/StartFailureHelp';
import {useCompleteOnboarding} from '@modules/monitoring/hooks/useCompleteOnboarding';
import {useStartRecorderMutation} from '@modules/monitoring/hooks/useStartRecorderMutation';
import type {RootStackScreenProps} from '@navigation/routes';

export function PermissionScreen({
  navigation,
  route,
}: RootStackScreenProps<'Permission'>) {
  const {t} = useTranslation();
  const completeOnboarding = useCompleteOnboarding();
  const failedStart = route.params?.failedStart;

  function openMonitor() {
    completeOnboarding();
    // On first launch Tabs is not in the stack, and popTo replaces this screen.
    navigation.popTo('Tabs', {screen: 'Monitor'});
  }

  const retry = useStartRecorderMutation((result, purpose) => {
    if (result.outcome === 'failed') {
      navigation.setParams({failedStart: {failure: result.failure, purpose}});
      showToast('error', t('permission.failure.repeated'));
    } else if (result.outcome === 'permissionMissing') {
      navigation.setParams({failedStart: undefined});
    } else {
      openMonitor();
    }
  });

  if (!failedStart) {
    return <AccessRequest onClose={openMonitor} />;
  }
  return (
    <StartFailureHelp
      failure={failedStart.failure}
      isRetrying={retry.isPending}
      onRetry={() => retry.mutate(failedStart.purpose)}
      onClose={openMonitor}
    />
  );
}
