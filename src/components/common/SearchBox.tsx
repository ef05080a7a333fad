import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { TEXT_LIMITS } from '../../core/limits';
import { fonts, textSizes } from '../../theme/fonts';
import { radius, space, TOUCH_TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { IconButton } from './Button';
import { FieldError } from './Field';
import { Icon } from './Icon';
import { Inline } from './Layout';

interface Props {
  label: string;
  placeholder: string;
  /** Called at the first key, and again when the typing pauses. */
  onSearch(query: string): void;
}

export const SearchBox = memo(function SearchBox({ label, placeholder, onSearch }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [text, setText] = useState('');
  const [focused, setFocused] = useState(false);
  const search = useDebouncedCallback(onSearch, 60, { leading: true });

  function updateText(next: string) {
    setText(next);
    if (next.length <= TEXT_LIMITS.search) search(next);
  }

  return (
    <>
      <Inline
        style={[
          styles.box,
          { backgroundColor: palette.card, borderColor: focused ? palette.accent : palette.border },
        ]}
      >
        <Icon name="search" />
        <TextInput
          role="searchbox"
          aria-label={label}
          placeholder={placeholder}
          placeholderTextColor={palette.placeholder}
          keyboardAppearance={palette.dark ? 'dark' : 'light'}
          value={text}
          onChangeText={updateText}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={[styles.input, { color: palette.text }]}
        />
        {text !== '' && (
          <IconButton
            icon="close-circle"
            tone="neutral"
            label={t('common.clearSearch')}
            onPress={() => updateText('')}
          />
        )}
      </Inline>
      {text.length > TEXT_LIMITS.search && (
        <FieldError text={t('fields.tooLong', { max: TEXT_LIMITS.search })} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  box: { paddingLeft: space.m, borderWidth: 1, borderRadius: radius.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontFamily: fonts.regular,
    fontSize: textSizes.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
