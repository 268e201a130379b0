import {useState} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {useAnnouncement} from '@hooks/useAnnouncement';
import {useAppTheme} from '@hooks/useAppTheme';
import {CONTROL_RADIUS} from '@styles/metrics';
import {TEXT_VARIANTS} from '@styles/typography';
import {AppText} from './AppText';

interface FormTextInputProps<Values extends FieldValues, Output> extends Omit<
  TextInputProps,
  'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Shown under the input while the field has no error. */
  hint?: string;
}

/** Displays the field's error message as it is, so the message must be translated. */
export function FormTextInput<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: FormTextInputProps<Values, Output>) {
  const {foreground, border} = useAppTheme();
  const {field, fieldState} = useController({control, name});
  const [isFocused, setIsFocused] = useState(false);
  const errorMessage = fieldState.error?.message;
  const supportingText = errorMessage ?? hint;
  const validBorderColor = isFocused ? foreground.brand : border.control;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="labelSmall" tone="secondary">
        {label}
      </AppText>
      <TextInput
        accessibilityLabel={label}
        placeholderTextColor={foreground.secondary}
        cursorColor={foreground.brand}
        {...inputProps}
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          field.onBlur();
        }}
        style={[
          styles.input,
          {
            color: foreground.primary,
            borderColor: errorMessage ? foreground.error : validBorderColor,
          },
        ]}
      />
      {supportingText !== undefined && (
        <AppText
          variant="bodySmall"
          tone={errorMessage ? 'error' : 'secondary'}>
          {supportingText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  // A line height would push the text of a single-line iOS input off centre.
  input: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1.5,
    borderRadius: CONTROL_RADIUS,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
});
