import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Button} from '@components/Button';
import {Card} from '@components/Card';
import {ConcentricIcon} from '@components/ConcentricIcon';
import type {IconName} from '@components/Icon';
import {Screen} from '@components/Screen';
import {useAnnouncement} from '@hooks/useAnnouncement';

/** Below it, the illustration would push the explanation out of view. */
const MIN_WINDOW_HEIGHT_FOR_ICON = 640;
const MIN_WINDOW_HEIGHT_FOR_LARGE_TITLE = 760;

interface PermissionLayoutProps {
  icon: IconName;
  tone: 'brand' | 'error';
  title: string;
  description?: string;
  primaryButton: ReactNode;
  onClose: () => void;
  /** ExplanationRows. */
  children: ReactNode;
}

export function PermissionLayout({
  icon,
  tone,
  title,
  description,
  primaryButton,
  onClose,
  children,
}: PermissionLayoutProps) {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const hasLargeTitle =
    description === undefined && height >= MIN_WINDOW_HEIGHT_FOR_LARGE_TITLE;
  useAnnouncement(title);

  return (
    <Screen
      footer={
        <View style={styles.buttons}>
          {primaryButton}
          <Button
            variant="text"
            label={t('permission.notNow')}
            onPress={onClose}
          />
        </View>
      }>
      <View style={styles.content}>
        {height >= MIN_WINDOW_HEIGHT_FOR_ICON && (
          <ConcentricIcon name={icon} tone={tone} />
        )}
        <View style={styles.text}>
          <AppText
            role="heading"
            variant={hasLargeTitle ? 'largeTitle' : 'title'}
            isCentered>
            {title}
          </AppText>
          {description !== undefined && (
            <AppText tone="secondary" isCentered>
              {description}
            </AppText>
          )}
        </View>
        <Card style={styles.card}>{children}</Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', gap: 20, paddingTop: 12},
  text: {gap: 8, paddingHorizontal: 8},
  card: {gap: 16},
  buttons: {gap: 4},
});
