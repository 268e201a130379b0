import {useLayoutEffect, type PropsWithChildren} from 'react';
import {Keyboard} from 'react-native';
import {Portal} from 'react-native-paper';
import {useModalRegistry} from '@hooks/useModalRegistry';

/** `children` see the contexts above ModalHost, which exclude navigation. */
export function ModalPortal({children}: PropsWithChildren) {
  const registry = useModalRegistry();

  useLayoutEffect(() => {
    // A keyboard that belongs to the screen underneath would cover the modal.
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
    return registry.registerModal();
  }, [registry]);

  return <Portal>{children}</Portal>;
}
