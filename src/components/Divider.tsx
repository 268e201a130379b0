import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '@hooks/useAppTheme';

export function Divider() {
  const {border} = useAppTheme();
  return <View style={[styles.divider, {backgroundColor: border.divider}]} />;
}

const styles = StyleSheet.create({
  divider: {height: 1},
});
