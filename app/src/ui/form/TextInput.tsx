import { useState, type ReactNode, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  Platform,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { createThemedStyles, TYPOGRAPHY, useColors } from '../theme';
import { RADIUS, SPACE } from '../tokens';

// `maxLength` would cut an input method's text before its conversion.
export interface TextInputProps extends Omit<NativeTextInputProps, 'maxLength'> {
  ref?: Ref<NativeTextInput>;
  label: string;
  isInvalid?: boolean;
}

export function TextInput({
  label,
  isInvalid,
  style,
  onFocus,
  onBlur,
  ...props
}: TextInputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <NativeTextInput
      {...props}
      aria-label={label}
      aria-invalid={isInvalid}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: {
    paddingTop: 10,
    paddingBottom: 10,
    // With a line height, iOS misaligns the text and the caret of an input.
    lineHeight: Platform.OS === 'ios' ? undefined : 26,
    textAlignVertical: 'top',
    // A phone's multiline input grows with its text by itself.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  focused: {
    borderColor: colors.text,
    outlineColor: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
