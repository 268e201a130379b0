import type {Observable} from 'rxjs';

/** The read-only side of a BehaviorSubject. */
export type ValueObservable<Value> = Observable<Value> & {getValue(): Value};
