import {endOfDay} from 'date-fns/endOfDay';
import {useMemo, useState} from 'react';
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
  isVisible: boolean;
  title: string;
  initialDate: LocalDate;
  maximumDate: LocalDate;
  onConfirm: (date: LocalDate) => void;
  onDismiss: () => void;
}

/** The system's date picker: a dialog on Android, and in a sheet on iOS. */
export function DatePrompt({
  isVisible,
  title,
  initialDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DatePromptProps) {
  const {t, i18n} = useTranslation();
  const {foreground} = useAppTheme();
  const {presentation, Component: Picker} = useNativeServices().datePicker;
  const [draft, setDraft] = useState<Date | null>(null);
  const value = useMemo(
    () => draft ?? getStartOfLocalDate(initialDate),
    [draft, initialDate],
  );

  function confirmDate(date: Date) {
    setDraft(null);
    onConfirm(toLocalDate(date));
  }

  function dismissPicker() {
    setDraft(null);
    onDismiss();
  }

  const pickerProps = {
    value,
    maximumDate: endOfDay(getStartOfLocalDate(maximumDate)),
    languageTag: i18n.language,
    accentColor: foreground.brand,
    onDismiss: dismissPicker,
  };

  if (presentation === 'dialog') {
    return isVisible && <Picker {...pickerProps} onSelect={confirmDate} />;
  }
  // The inline picker also selects from its month wheel, so a button confirms.
  return (
    <BottomSheet isVisible={isVisible} title={title} onDismiss={dismissPicker}>
      <Picker {...pickerProps} onSelect={setDraft} />
      <Button
        label={t('export.range.confirmDate')}
        onPress={() => confirmDate(value)}
      />
    </BottomSheet>
  );
}
