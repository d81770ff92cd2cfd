import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, layoutStyles } from '../Layout';
import { Text } from '../Text';
import { SPACE } from '../tokens';
import { useAnnouncement } from '../use-announcement';
import { useErrorViewRef } from './FormBody';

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
  const notesRef = useErrorViewRef(error !== undefined);
  useAnnouncement(error && label ? `${label}: ${error}` : error);
  return (
    <Column gap="xs">
      {label !== undefined && (
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
      )}
      {children}
      {note || counter ? (
        <View ref={notesRef} collapsable={false} style={styles.notes}>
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
        </View>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: 2 },
  notes: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
});
