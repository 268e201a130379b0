import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '@components/Icon';
import {IconButton} from '@components/IconButton';
import {RowText} from '@components/RowText';
import {TouchableRow} from '@components/TouchableRow';
import type {Tag} from '../types/Tag';

interface TagManagerRowProps {
  tag: Tag;
  onRename: () => void;
  onDelete: () => void;
}

export function TagManagerRow({tag, onRename, onDelete}: TagManagerRowProps) {
  const {t} = useTranslation();
  const {label, builtIn} = tag;

  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <TouchableRow
          accessibilityLabel={t('tags.manager.rename', {label})}
          onPress={() => onRename()}>
          <RowText
            title={label}
            description={builtIn ? t('tags.manager.builtIn') : undefined}
          />
          <Icon name="pencil-outline" tone="secondary" />
        </TouchableRow>
      </View>
      {!builtIn && (
        <View style={styles.deleteButton}>
          <IconButton
            icon="trash-can-outline"
            tone="error"
            accessibilityLabel={t('tags.manager.delete', {label})}
            onPress={onDelete}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  fill: {flex: 1},
  // The negative margin aligns the glyph with the icons of the other rows.
  deleteButton: {marginRight: -10},
});
