import {useMemo, useState, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {
  ModalRegistryProvider,
  type ModalRegistry,
} from '@hooks/useModalRegistry';

/**
 * Renders sheets and dialogs above `children`, and hides `children` from screen
 * readers while one is open, because Android ignores `aria-modal`.
 */
export function ModalHost({children}: PropsWithChildren) {
  const [modalCount, setModalCount] = useState(0);
  const registry = useMemo<ModalRegistry>(
    () => ({
      registerModal() {
        setModalCount(count => count + 1);
        return () => setModalCount(count => count - 1);
      },
    }),
    [],
  );

  return (
    <ModalRegistryProvider value={registry}>
      <Portal.Host>
        <View
          aria-hidden={modalCount > 0}
          collapsable={false}
          style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </ModalRegistryProvider>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
