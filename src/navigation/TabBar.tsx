import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {Route} from '@react-navigation/native';
import {Platform, StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Icon, type IconName} from '@components/Icon';
import {Touchable} from '@components/Touchable';
import {useAppTheme} from '@hooks/useAppTheme';
import type {TabParamList} from './routes';

const TAB_ICONS: Record<string, IconName> = {
  Monitor: 'waveform',
  Timeline: 'timeline-clock-outline',
  Settings: 'cog-outline',
} satisfies Record<keyof TabParamList, IconName>;
const MAX_LABEL_FONT_SCALE = 1.5;
// iOS has no accessibility trait for a single tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const {background, border} = useAppTheme();

  function selectTab(route: Route<string>, isSelected: boolean) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: background.card,
          borderTopColor: border.divider,
          paddingBottom: Math.max(insets.bottom, 8),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {state.routes.map((route, index) => {
        const title = descriptors[route.key]?.options.title ?? route.name;
        const icon = TAB_ICONS[route.name];
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={isSelected}
            accessibilityLabel={title}
            onPress={() => selectTab(route, isSelected)}
            style={styles.tab}>
            <View
              collapsable={false}
              style={[
                styles.indicator,
                isSelected && {backgroundColor: background.tonal},
              ]}>
              {icon && (
                <Icon name={icon} tone={isSelected ? 'onTonal' : 'secondary'} />
              )}
            </View>
            <AppText
              variant="captionMedium"
              tone={isSelected ? 'primary' : 'secondary'}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth},
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingTop: 8},
  indicator: {
    width: 64,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    overflow: 'hidden',
  },
});
