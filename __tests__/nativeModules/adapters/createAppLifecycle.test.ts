import {AppState} from 'react-native';
import {createAppLifecycle} from '@nativeModules/adapters/createAppLifecycle';

test.each([
  ['active', true],
  ['background', false],
])('starts in the state %s with isForeground %p', (state, expected) => {
  AppState.currentState = state;

  expect(createAppLifecycle().isForeground$.getValue()).toBe(expected);
});

test('emits once for each move into or out of the foreground', () => {
  AppState.currentState = 'active';
  const values: boolean[] = [];
  createAppLifecycle().isForeground$.subscribe(value => values.push(value));
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach(state => emitState(state));

  expect(values).toEqual([true, false, true]);
});
