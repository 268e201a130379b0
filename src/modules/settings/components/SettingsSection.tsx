import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '@components/Card';
import {SectionTitle} from '@components/SectionTitle';
import {CARD_GAP} from '@styles/metrics';

interface SettingsSectionProps {
  title: string;
  /** Rows, which have vertical padding of their own. */
  children: ReactNode;
}

export function SettingsSection({title, children}: SettingsSectionProps) {
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      <Card padding="rows" style={styles.card}>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: CARD_GAP, paddingBottom: 4},
  card: {paddingVertical: 2},
});
