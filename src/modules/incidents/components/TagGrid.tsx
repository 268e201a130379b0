import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '@components/Icon';
import {SectionTitle} from '@components/SectionTitle';
import {useGetTagsQuery} from '../hooks/useGetTagsQuery';
import {useToggleTagMutation} from '../hooks/useToggleTagMutation';
import type {Incident} from '../types/Incident';
import {TagFormSheet} from './TagFormSheet';
import {TagTile} from './TagTile';

const ICONS_BY_TAG_ID: Partial<Record<string, IconName>> = {
  footsteps: 'shoe-print',
  furnitureDragging: 'sofa-outline',
  childrenRunning: 'run',
};

export function TagGrid({incident}: {incident: Incident}) {
  const {t} = useTranslation();
  const {data: tags = []} = useGetTagsQuery();
  const {mutate: toggleTag} = useToggleTagMutation(incident.id);
  const [isFormVisible, setIsFormVisible] = useState(false);

  return (
    <>
      <SectionTitle title={t('incident.tags.title')} />
      <View style={styles.grid}>
        {tags.map(({id, label}) => (
          <TagTile
            key={id}
            label={label}
            icon={ICONS_BY_TAG_ID[id] ?? 'tag-outline'}
            isChecked={incident.tagIds.includes(id)}
            onPress={() => toggleTag(id)}
          />
        ))}
        <TagTile
          label={t('incident.tags.new')}
          icon="plus"
          onPress={() => setIsFormVisible(true)}
        />
      </View>
      <TagFormSheet
        isVisible={isFormVisible}
        onSaved={tag => toggleTag(tag.id)}
        onDismiss={() => setIsFormVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
});
