import {endOfDay} from 'date-fns/endOfDay';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '@components/BottomSheet';
import {Button} from '@components/Button';
import {
  getStartOfLocalDate,
  toLocalDate,
  type LocalDate,
} from '@helpers/localDate';
import {useAppTheme} from '@hooks/useAppTheme';
import {useNativeServices} from '@hooks/useNativeServices';

interface DatePromptProps {
  title: string;
  initialDate: LocalDate;
  maximumDate: LocalDate;
  onConfirm: (date: LocalDate) => void;
  onDismiss: () => void;
}

/** Shows the system's date picker for as long as it is mounted. */
export function DatePrompt({
  title,
  initialDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DatePromptProps) {
  const {t, i18n} = useTranslation();
  const {foreground} = useAppTheme();
  const {presentation, Component: Picker} = useNativeServices().datePicker;
  const [draft, setDraft] = useState(() => getStartOfLocalDate(initialDate));
  const pickerProps = {
    value: draft,
    maximumDate: endOfDay(getStartOfLocalDate(maximumDate)),
    languageTag: i18n.language,
    accentColor: foreground.brand,
    onDismiss,
  };

  if (presentation === 'dialog') {
    return (
      <Picker
        {...pickerProps}
        onSelect={date => onConfirm(toLocalDate(date))}
      />
    );
  }
  // The inline picker also selects from its month wheel, so a button confirms.
  return (
    <BottomSheet isVisible title={title} onDismiss={onDismiss}>
      <Picker {...pickerProps} onSelect={setDraft} />
      <Button
        label={t('export.range.confirmDate')}
        onPress={() => onConfirm(toLocalDate(draft))}
      />
    </BottomSheet>
  );
}
