import {createServiceContext} from './createServiceContext';

export interface ModalRegistry {
  /** Counts a modal as open until the returned function is called. */
  registerModal(): () => void;
}

export const [ModalRegistryProvider, useModalRegistry] =
  createServiceContext<ModalRegistry>('ModalRegistry');
