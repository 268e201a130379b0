import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';

interface SectionTitleProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionTitle({title, trailing}: SectionTitleProps) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
  title: {flexGrow: 1, flexShrink: 1},
});
