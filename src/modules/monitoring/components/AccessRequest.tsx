import {useTranslation} from 'react-i18next';
import {Button} from '@components/Button';
import {Screen} from '@components/Screen';
import {useAccessRequest} from '../hooks/useAccessRequest';
import {AccessReasons} from './AccessReasons';
import {BlockedAccess} from './BlockedAccess';
import {PermissionLayout} from './PermissionLayout';

interface AccessRequestProps {
  /** Called when access is granted, or the user postpones it. */
  onClose: () => void;
}

export function AccessRequest({onClose}: AccessRequestProps) {
  const {t} = useTranslation();
  const {phase, isPending, requestAccess} = useAccessRequest(onClose);
  if (phase === 'checking') {
    return <Screen />;
  }
  if (phase === 'blocked') {
    return <BlockedAccess onClose={onClose} />;
  }

  const isDenied = phase === 'denied';
  return (
    <PermissionLayout
      icon={isDenied ? 'microphone-off' : 'microphone-outline'}
      tone="brand"
      title={t(isDenied ? 'permission.denied.title' : 'permission.title')}
      description={isDenied ? t('permission.denied.description') : undefined}
      primaryButton={
        <Button
          label={t('permission.allow')}
          isLoading={isPending}
          onPress={requestAccess}
        />
      }
      onClose={onClose}>
      <AccessReasons />
    </PermissionLayout>
  );
}
