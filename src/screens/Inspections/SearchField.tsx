import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { MIN_TOUCH_SIZE, radius, space } from '../../theme/metrics';
import { inputTextStyle, MAX_FONT_SCALE } from '../../theme/textStyles';
import { usePalette } from '../../theme/usePalette';

interface SearchFieldProps {
  readonly query: string;
  readonly onChange: (query: string) => void;
}

export function SearchField({
  query,
  onChange,
}: SearchFieldProps): ReactElement {
  const palette = usePalette();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.field, { backgroundColor: palette.surfaceMuted }]}>
      <Icon name="search-outline" size={18} color="textSecondary" />
      <TextInput
        aria-label="Search inspections"
        placeholder={isTextLarge ? 'Search' : 'Search title, location or note'}
        placeholderTextColor={palette.textSecondary}
        cursorColor={palette.onPrimaryContainer}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={onChange}
        style={[styles.input, { color: palette.text }]}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={20}
          color="textSecondary"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    marginVertical: space.xs,
    paddingLeft: space.md,
    borderRadius: radius.button,
  },
  input: {
    ...inputTextStyle,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
  },
});
