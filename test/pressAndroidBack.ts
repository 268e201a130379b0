import {act} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

export function pressAndroidBack(): void {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
