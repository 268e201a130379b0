import type {ValueObservable} from '@helpers/ValueObservable';

export interface AppLifecycle {
  /** True while AppState is 'active'. */
  readonly isForeground$: ValueObservable<boolean>;
}
