import {useIsFocused} from '@react-navigation/native';
import type {ValueObservable} from '@helpers/ValueObservable';
import {useObservableValue} from '@hooks/useObservableValue';

/** A change of `source$` causes a render only while the screen is visible. */
export function useFocusedValue<Value>(source$: ValueObservable<Value>): Value {
  return useObservableValue(source$, useIsFocused());
}
