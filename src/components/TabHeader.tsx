import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {HEADER_HEIGHT, SCREEN_PADDING} from '@styles/metrics';
import {AppText} from './AppText';

interface TabHeaderProps {
  title: string;
  /** Wraps below the title when the two do not fit on one line. */
  trailing?: ReactNode;
}

export function TabHeader({title, trailing}: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="largeTitle">
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 6,
  },
});
