import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { problemText } from '../../i18n/problems';
import { fonts, textSizes } from '../../theme/fonts';
import { radius, space, TOUCH_TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Inline, Wrap } from './Layout';

/** For addresses: a keyboard with dots, slashes and colons that corrects nothing. */
export const ADDRESS_INPUT = {
  mono: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  keyboardType: 'numbers-and-punctuation',
} as const;

export function FieldError({ text }: { text: string }) {
  useAnnouncement(text);
  return (
    <Inline gap="xs" role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" tone="danger" size={17} />
      <AppText size="small" color="danger">
        {text}
      </AppText>
    </Inline>
  );
}

interface Props<Form extends FieldValues> extends Omit<TextInputProps, 'children'> {
  control: Control<Form>;
  name: FieldPath<Form>;
  label: string;
  /** Shown as a count. Longer text is refused with a message, never cut. */
  limit?: number;
  mono?: boolean;
  /** Under the field while it has no error. */
  hint?: ReactNode;
  /** Holds back the error, as while the user is still typing. */
  quiet?: boolean;
  /** For a field too narrow for its message: it turns red, and its parent shows the text. */
  errorElsewhere?: boolean;
}

export function Field<Form extends FieldValues>({
  control,
  name,
  label,
  limit,
  mono,
  hint,
  quiet,
  errorElsewhere,
  onChangeText,
  ...input
}: Props<Form>) {
  const { t } = useTranslation();
  const palette = usePalette();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [focused, setFocused] = useState(false);
  const error = !quiet && fieldState.error?.message;
  const borderColor = error ? palette.tones.danger.ink : focused ? palette.accent : palette.border;

  return (
    <View style={styles.field}>
      <Wrap spread>
        <AppText size="small" strong color="secondary">
          {label}
        </AppText>
        {limit !== undefined && (
          <AppText size="tiny" color="secondary">
            {t('fields.count', { length: String(value).length, limit })}
          </AppText>
        )}
      </Wrap>
      <TextInput
        ref={ref}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value}
        onChangeText={(text) => {
          onChangeText?.(text);
          onChange(text);
        }}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur();
        }}
        autoComplete="off"
        placeholderTextColor={palette.placeholder}
        keyboardAppearance={palette.dark ? 'dark' : 'light'}
        {...input}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          {
            color: palette.text,
            backgroundColor: palette.card,
            borderColor,
            fontFamily: mono ? fonts.mono : fonts.regular,
          },
          focused && { boxShadow: `inset 0 0 0 1px ${borderColor}` },
        ]}
      />
      {error && !errorElsewhere ? <FieldError text={problemText(t, error)} /> : hint}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.m,
    paddingVertical: space.m,
    borderWidth: 1,
    borderRadius: radius.control,
    fontSize: textSizes.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, maxHeight: 240, textAlignVertical: 'top' },
  error: { alignItems: 'flex-start' },
});
