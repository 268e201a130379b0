import {createMMKV} from 'react-native-mmkv';
import {createKeyValueStores} from '@nativeModules/adapters/createKeyValueStores';

// Under Jest, createMMKV returns the library's own in-memory instance.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

beforeEach(() => createMMKV.mockClear());

test('opens no instance before its first use', () => {
  createKeyValueStores();

  expect(createMMKV).not.toHaveBeenCalled();
});

test.each(Object.keys(createKeyValueStores()))(
  'opens %s once, under its own id and with error recovery',
  id => {
    const store = createKeyValueStores()[id];

    store.set('key', 'value');
    store.getString('key');

    expect(createMMKV.mock.calls).toEqual([
      [{id, recoveryStrategy: 'recover-on-error'}],
    ]);
  },
);

test('returns a stored string', () => {
  const {general} = createKeyValueStores();

  general.set('note', '쿵쿵');

  expect(general.getString('note')).toBe('쿵쿵');
});

test('does not list a removed key', () => {
  const {general} = createKeyValueStores();
  general.set('first', '1');
  general.set('second', '2');

  general.remove('first');

  expect(general.getAllKeys()).toEqual(['second']);
});

test('counts keys', () => {
  const {general} = createKeyValueStores();

  general.set('first', 'a long value');
  general.set('second', 'another long value');

  expect(general.getKeyCount()).toBe(2);
});
