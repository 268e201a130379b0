import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@components/AppText';
import {Divider} from '@components/Divider';
import {Icon} from '@components/Icon';
import {TouchableRow} from '@components/TouchableRow';
import {LoadErrorRow} from '@modules/settings/components/LoadErrorRow';
import {SettingsSection} from '@modules/settings/components/SettingsSection';
import {useGetTagsQuery} from '../hooks/useGetTagsQuery';
import type {Tag} from '../types/Tag';
import {DeleteTagDialog} from './DeleteTagDialog';
import {TagFormSheet} from './TagFormSheet';
import {TagManagerRow} from './TagManagerRow';

type TagAction = {type: 'add'} | {type: 'rename' | 'delete'; tag: Tag};

export function TagsSection() {
  const {t} = useTranslation();
  const {data: tags = [], isError, refetch} = useGetTagsQuery();
  const [action, setAction] = useState<TagAction | null>(null);
  const clearAction = () => setAction(null);

  return (
    <SettingsSection title={t('tags.manager.title')}>
      {isError && (
        <LoadErrorRow
          message={t('tags.manager.loadFailed')}
          onRetry={refetch}
        />
      )}
      {tags.map(tag => (
        <Fragment key={tag.id}>
          <TagManagerRow
            tag={tag}
            onRename={() => setAction({type: 'rename', tag})}
            onDelete={() => setAction({type: 'delete', tag})}
          />
          <Divider />
        </Fragment>
      ))}
      <TouchableRow
        accessibilityLabel={t('tags.form.addTitle')}
        onPress={() => setAction({type: 'add'})}>
        <Icon name="plus" tone="brand" />
        <AppText variant="label" tone="brand">
          {t('tags.form.addTitle')}
        </AppText>
      </TouchableRow>
      <TagFormSheet
        isVisible={action?.type === 'add' || action?.type === 'rename'}
        tag={action?.type === 'rename' ? action.tag : undefined}
        onDismiss={clearAction}
      />
      {action?.type === 'delete' && (
        <DeleteTagDialog tag={action.tag} onClose={clearAction} />
      )}
    </SettingsSection>
  );
}
