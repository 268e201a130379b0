import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {HEADER_HEIGHT} from '@styles/metrics';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

const MIN_WINDOW_WIDTH_FOR_LARGE_TITLE = 375;

interface StackHeaderProps {
  title: string;
  actions?: ReactNode;
}

export function StackHeader({title, actions}: StackHeaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {width} = useWindowDimensions();
  const compactVariant = actions ? 'label' : 'heading';
  const titleVariant =
    width < MIN_WINDOW_WIDTH_FOR_LARGE_TITLE ? compactVariant : 'title';
  return (
    <View style={styles.header}>
      <IconButton
        icon="arrow-left"
        accessibilityLabel={t('common.actions.back')}
        onPress={() => navigation.goBack()}
      />
      <AppText role="heading" variant={titleVariant} style={styles.title}>
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: 6,
    paddingVertical: 4,
  },
  title: {flex: 1, marginLeft: 4},
});
