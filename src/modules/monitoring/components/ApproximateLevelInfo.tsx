import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {BottomSheet} from '@components/BottomSheet';
import {ExplanationRow} from '@components/ExplanationRow';
import {Icon} from '@components/Icon';
import {Touchable} from '@components/Touchable';

const TOPICS = [
  {name: 'microphone', icon: 'cellphone'},
  {name: 'evidence', icon: 'clock-check-outline'},
  {name: 'leq', icon: 'waveform'},
  {name: 'calibration', icon: 'tune-variant'},
] as const;

/** The caption of the current level, and the sheet that it opens. */
export function ApproximateLevelInfo() {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Touchable
        accessibilityLabel={t('monitor.approximate.label')}
        accessibilityHint={t('monitor.approximate.title')}
        onPress={() => setIsSheetVisible(true)}
        style={styles.caption}>
        <AppText variant="caption" tone="secondary">
          {t('monitor.approximate.label')}
        </AppText>
        <Icon name="information-outline" size={15} tone="secondary" />
      </Touchable>
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('monitor.approximate.title')}
        onDismiss={() => setIsSheetVisible(false)}>
        <View style={styles.topics}>
          {TOPICS.map(({name, icon}) => (
            <ExplanationRow
              key={name}
              marker={icon}
              title={t(`monitor.approximate.${name}.title`)}
              description={t(`monitor.approximate.${name}.description`)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target extends upward, over the space below the digits.
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 4,
    marginTop: -28,
    paddingTop: 24,
  },
  topics: {gap: 20, paddingVertical: 8},
});
