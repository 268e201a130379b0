import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useMicrophoneStatus} from './useMicrophoneStatus';
import {useRequestNotificationsOnce} from './useRequestNotificationsOnce';

/**
 * Prompts a user who granted microphone access outside the Permission screen.
 * Start cannot prompt: the dialog takes the app out of the foreground, where
 * the service must start.
 */
export function useNotificationPrompt(): void {
  const isFocused = useIsFocused();
  const microphoneStatus = useMicrophoneStatus();
  const requestNotificationsOnce = useRequestNotificationsOnce();

  useEffect(() => {
    if (isFocused && microphoneStatus === 'granted') {
      requestNotificationsOnce();
    }
  }, [isFocused, microphoneStatus, requestNotificationsOnce]);
}
