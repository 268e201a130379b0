import {createEmitter} from '@helpers/createEmitter';

interface StorageOperation {
  kind: 'store' | 'file';
  /** The method of KeyValueStore or FileSystem. */
  method: string;
  /** A path, or `<storeId>/<key>`. */
  target: string;
  isWrite: boolean;
}

/** Runs before the operation. It may throw, or kill the process. */
type OperationHook = (operation: StorageOperation) => void;

export type FakeProcess = ReturnType<typeof createFakeProcess>;

/** The lifetime of one launch of the app. */
export function createFakeProcess() {
  const kills = createEmitter();
  const operations = createEmitter<StorageOperation>();
  let isAlive = true;
  let operationHook: OperationHook | null = null;

  return {
    isAlive: () => isAlive,
    onKill: kills.subscribe,
    /** Observes the operations without replacing the hook. */
    onOperation: operations.subscribe,
    kill() {
      if (isAlive) {
        isAlive = false;
        kills.emit();
      }
    },
    setOperationHook(hook: OperationHook | null) {
      operationHook = hook;
    },
    /** Returns whether the operation may take effect. */
    beginOperation(operation: StorageOperation): boolean {
      if (isAlive) {
        operations.emit(operation);
        operationHook?.(operation);
      }
      return isAlive;
    },
  };
}
