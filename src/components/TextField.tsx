import {
  type ReactElement,
  type Ref,
  type RefObject,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  StyleSheet,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
  View,
  type ViewInstance,
} from 'react-native';
import { countCharacters } from '../models/limitedText';
import { radius, space } from '../theme/metrics';
import { inputTextStyle, MAX_FONT_SCALE } from '../theme/textStyles';
import { usePalette } from '../theme/usePalette';
import { Icon } from './Icon';
import { FocusedFieldContext } from './ScrollingContent';
import { Typography } from './Typography';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'maxLength' | 'onFocus' | 'onBlur'
> {
  readonly label: string;
  readonly value: string;
  readonly isOptional?: boolean;
  /** Shown as a counter. The native `maxLength` would split an emoji. */
  readonly characterLimit?: number;
  readonly error?: string;
  readonly onBlur?: () => void;
  /** The field that the return key moves to. */
  readonly nextInput?: RefObject<TextInputInstance | null>;
  readonly ref?: Ref<TextInputInstance>;
}

export function TextField({
  label,
  value,
  isOptional = false,
  characterLimit,
  error,
  onBlur,
  nextInput,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const container = useRef<ViewInstance>(null);
  const setFocusedField = useContext(FocusedFieldContext);
  const [isFocused, setIsFocused] = useState(false);
  // iOS ignores `selectTextOnFocus` for a tap, so one render sets `selection`.
  const [isSelectingAll, setIsSelectingAll] = useState(false);
  useEffect(() => setIsSelectingAll(false), [isSelectingAll]);
  const hasError = error !== undefined;
  const activeColor = isFocused ? palette.onPrimaryContainer : palette.outline;

  return (
    <View ref={container} collapsable={false} style={styles.field}>
      <View style={styles.labelRow}>
        <Typography variant="bodyStrong">
          {label}
          {isOptional && (
            <Typography variant="detail" color="textSecondary">
              {' optional'}
            </Typography>
          )}
        </Typography>
        {characterLimit !== undefined && value !== '' && (
          <Typography
            variant="detail"
            color={hasError ? 'error' : 'textSecondary'}
            style={styles.counter}
          >
            {`${countCharacters(value.trim())}/${characterLimit}`}
          </Typography>
        )}
      </View>
      <TextInput
        {...(nextInput && {
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => nextInput.current?.focus(),
        })}
        {...inputProps}
        aria-label={label}
        accessibilityHint={error}
        value={value}
        selection={isSelectingAll ? { start: 0, end: value.length } : undefined}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={palette.textSecondary}
        cursorColor={palette.onPrimaryContainer}
        onFocus={() => {
          setIsFocused(true);
          setIsSelectingAll(inputProps.selectTextOnFocus === true);
          setFocusedField?.(container.current);
        }}
        onBlur={() => {
          setIsFocused(false);
          setFocusedField?.(null);
          onBlur?.();
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            color: palette.text,
            backgroundColor: palette.surface,
            borderColor: hasError ? palette.error : activeColor,
          },
        ]}
      />
      {hasError && (
        <View role="alert" aria-live="polite" style={styles.errorRow}>
          <Icon name="alert-circle-outline" size={16} color="error" />
          <Typography variant="detail" color="error">
            {error}
          </Typography>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  counter: { flexShrink: 0 },
  input: {
    ...inputTextStyle,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  multiline: {
    minHeight: 96,
    maxHeight: 160,
    paddingTop: space.md,
    textAlignVertical: 'top',
  },
  errorRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
