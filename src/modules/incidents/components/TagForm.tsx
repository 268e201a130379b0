import {useEffect} from 'react';
import {useForm, useWatch, type ResolverResult} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/Button';
import {FormTextInput} from '@components/FormTextInput';
import {useSaveTagMutation} from '../hooks/useSaveTagMutation';
import {useTagRepository} from '../hooks/useTagRepository';
import {MAX_TAG_LABEL_LENGTH, type Tag} from '../types/Tag';

interface TagFormValues {
  label: string;
}

interface TagFormProps {
  /** The tag to rename. Without it, the form adds a tag. */
  tag?: Tag;
  defaultLabel: string;
  onLabelChange: (label: string) => void;
  onSaved: (tag: Tag) => void;
}

export function TagForm({
  tag,
  defaultLabel,
  onLabelChange,
  onSaved,
}: TagFormProps) {
  const {t} = useTranslation();
  const tagRepository = useTagRepository();
  const saveTag = useSaveTagMutation(tag?.id);
  const {control, handleSubmit, setError} = useForm<TagFormValues>({
    defaultValues: {label: defaultLabel},
    resolver(values): ResolverResult<TagFormValues> {
      const type = tagRepository.validateLabel(values.label, tag?.id);
      if (type === null) {
        return {values, errors: {}};
      }
      const message = t(`tags.form.errors.${type}`, {
        maxLength: MAX_TAG_LABEL_LENGTH,
      });
      return {values: {}, errors: {label: {type, message}}};
    },
  });

  const draftLabel = useWatch({control, name: 'label'});
  useEffect(() => onLabelChange(draftLabel), [draftLabel, onLabelChange]);

  const submitForm = handleSubmit(({label}) =>
    saveTag.mutate(label, {
      onSuccess: savedTag => onSaved(savedTag),
      onError: () =>
        setError('label', {message: t('tags.form.errors.saveFailed')}),
    }),
  );

  return (
    <>
      <FormTextInput
        control={control}
        name="label"
        label={t('tags.form.label')}
        hint={t('tags.form.hint', {maxLength: MAX_TAG_LABEL_LENGTH})}
        placeholder={t('tags.form.placeholder')}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={t(tag ? 'tags.form.save' : 'tags.form.add')}
        isLoading={saveTag.isPending}
        onPress={submitForm}
      />
    </>
  );
}
