import { joinLines, type TextLimit } from '@atobanashi/contract/core/fields';
import { countCharacters } from '@atobanashi/contract/core/text';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';
import { describeTextError } from '../error-messages';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Field } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

// Return closes the keyboard instead of inserting a line break. react-native-web ignores
// `submitBehavior`, and needs `blurOnSubmit` with a submit handler.
const WRAPPING_PROPS: Partial<TextInputProps> = {
  multiline: true,
  returnKeyType: 'done',
  submitBehavior: 'blurAndSubmit',
  ...Platform.select({ web: { blurOnSubmit: true, onSubmitEditing: () => undefined } }),
};

interface TextFieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: Path<Values>;
  /** Adds a live count, and makes the field multiline if the limit is. */
  limit?: TextLimit;
  hint?: string;
  /** Shows a long value on several lines. The value itself holds no line break. */
  isWrapping?: boolean;
  /** Makes a compact field with this button at its right and no visible label. */
  sendButton?: ReactNode;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  limit,
  hint,
  isWrapping,
  sendButton,
  style,
  onChangeText,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const { t } = useLingui();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const text: string = value ?? '';
  const characterCount = countCharacters(text);
  const isCompact = sendButton !== undefined;

  const counter = limit && (!isCompact || characterCount > 0) && (
    <Text variant="caption" color={characterCount > limit.max ? 'danger' : 'textMuted'}>
      {`${characterCount}/${limit.max}`}
    </Text>
  );
  return (
    <Field
      label={isCompact ? undefined : inputProps.label}
      hint={hint}
      error={error && t(describeTextError(error.type, text, limit))}
      counter={counter}
    >
      <Row gap="sm" style={styles.row}>
        <TextInput
          multiline={limit?.isMultiline}
          {...(isWrapping && WRAPPING_PROPS)}
          {...inputProps}
          ref={ref}
          value={text}
          isInvalid={error !== undefined}
          onBlur={onBlur}
          onChangeText={(enteredText) => {
            const changedText = isWrapping ? joinLines(enteredText) : enteredText;
            onChange(changedText);
            onChangeText?.(changedText);
          }}
          style={[styles.input, style]}
        />
        {sendButton}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: { flex: 1, minWidth: 0 },
});
