import type {ValueObservable} from '@helpers/ValueObservable';

export interface NetworkStatus {
  readonly isOnline$: ValueObservable<boolean>;
}
