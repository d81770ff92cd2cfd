import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';

/** A row of `ActionButton`s that share its width, and wrap when the text is large. */
export function ActionButtons({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row isWrapping gap="sm">
      {children}
    </Row>
  );
}

export function ActionButton(props: ComponentProps<typeof Button>): ReactNode {
  return (
    <View style={styles.cell}>
      <Button variant="secondary" isCompact {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1 } });
