import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, layoutStyles, Row } from '../Layout';
import { Text } from '../Text';

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  /** Shown at the right, beneath the control. */
  counter?: ReactNode;
  children: ReactNode;
}

/** A control with its label above, and its error or hint beneath. */
export function Field({ label, hint, error, counter, children }: FieldProps): ReactNode {
  const note = error ?? hint;
  return (
    <Column gap="xs">
      {label !== undefined && (
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
      )}
      {children}
      {note || counter ? (
        <Row gap="md" style={styles.notes}>
          <Text
            key={error}
            role={error ? 'alert' : undefined}
            variant="caption"
            color={error ? 'danger' : 'textMuted'}
            style={layoutStyles.flexible}
          >
            {note}
          </Text>
          {counter}
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: 2 },
  notes: { alignItems: 'flex-start' },
});
