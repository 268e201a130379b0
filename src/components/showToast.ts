import Toast from 'react-native-toast-message';
import type {NoticeSeverity} from './NoticeBanner';

const VISIBILITY_MS = 4000;
const ERROR_VISIBILITY_MS = 7000;

let lastToastId = 0;

export function showToast(severity: NoticeSeverity, message: string): void {
  lastToastId += 1;
  Toast.show({
    text1: message,
    props: {severity, toastId: lastToastId},
    visibilityTime: severity === 'error' ? ERROR_VISIBILITY_MS : VISIBILITY_MS,
  });
}
