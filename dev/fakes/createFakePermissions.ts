import type {DeviceInfo} from '@nativeModules/DeviceInfo';
import type {Permissions, PermissionStatus} from '@nativeModules/Permissions';

/** The system's record, which outlives a process. */
export interface PermissionState {
  microphoneStatus: PermissionStatus;
}

export interface FakePermissions extends Permissions {
  /** Every request and openSettings call, in order. */
  readonly requests: ('microphone' | 'notifications' | 'settings')[];
  getMicrophoneStatus(): PermissionStatus;
  setMicrophoneStatus(status: PermissionStatus): void;
  /** The user's answer to the next prompt. Otherwise it is 'granted'. */
  setNextAnswer(answer: PermissionStatus): void;
}

export function createFakePermissions(
  state: PermissionState,
  platform: DeviceInfo['platform'],
): FakePermissions {
  const requests: FakePermissions['requests'] = [];
  let nextAnswer: PermissionStatus = 'granted';

  return {
    requests,
    async checkMicrophone() {
      return platform === 'android' && state.microphoneStatus === 'blocked'
        ? 'denied'
        : state.microphoneStatus;
    },
    async requestMicrophone() {
      requests.push('microphone');
      if (state.microphoneStatus === 'denied') {
        // iOS prompts only once.
        const isFinalRefusal = platform === 'ios' && nextAnswer === 'denied';
        state.microphoneStatus = isFinalRefusal ? 'blocked' : nextAnswer;
        nextAnswer = 'granted';
      }
      return state.microphoneStatus;
    },
    async requestNotifications() {
      if (platform === 'android') {
        requests.push('notifications');
      }
    },
    async openSettings() {
      requests.push('settings');
    },
    getMicrophoneStatus: () => state.microphoneStatus,
    setMicrophoneStatus(status) {
      state.microphoneStatus = status;
    },
    setNextAnswer(answer) {
      nextAnswer = answer;
    },
  };
}
