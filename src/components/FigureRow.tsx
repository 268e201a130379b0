import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

const MIN_COLUMN_WIDTH = 80;

/** Three equal columns, which wrap into fewer as the font scale grows. */
export function FigureRow({children}: PropsWithChildren) {
  const {fontScale} = useWindowDimensions();
  const minWidth = MIN_COLUMN_WIDTH * fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, child =>
        child === null ? null : (
          <View style={[styles.column, {minWidth}]}>{child}</View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 12},
  column: {flexBasis: '30%', flexGrow: 1},
});
