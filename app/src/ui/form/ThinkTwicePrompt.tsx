import type { TextConcern } from '@atobanashi/contract/features/think-twice';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import type { UnconfirmedTextError } from '../../core/forms/use-think-twice';
import { Button } from '../Button';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { createThemedStyles } from '../theme';
import { RADIUS, SPACE } from '../tokens';

const CONCERN_MESSAGES: Record<TextConcern, MessageDescriptor> = {
  abuse: msg`These words may hurt someone.`,
  solicitation: msg`This may read as soliciting or recruiting.`,
  sexual: msg`This may read as sexually explicit.`,
  identifying: msg`A name or a workplace could identify someone.`,
};

/** Inline instead of a sheet, because the form itself may be in one. */
export function ThinkTwicePrompt({ error }: { error: UnconfirmedTextError }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const title = t`Read it once more?`;
  const isReviewed = error.concerns.some((concern) => concern !== 'identifying');

  useEffect(() => {
    // The keyboard and the prompt together would cover the text on a small phone.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Column style={styles.prompt}>
      <Column role="alert" gap="xs" style={styles.message}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textMuted">
          {[
            ...error.concerns.map((concern) => t(CONCERN_MESSAGES[concern])),
            ...(isReviewed ? [t`If you send it as it is, a moderator will check it.`] : []),
          ].join('\n')}
        </Text>
      </Column>
      <Row isWrapping style={styles.buttons}>
        <Button variant="plain" label={t`Send anyway`} onPress={error.sendAnyway} />
        <Button variant="plain" label={t`Rewrite`} onPress={error.editText} />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  prompt: { borderRadius: RADIUS.control, backgroundColor: colors.surfaceMuted },
  message: { paddingHorizontal: SPACE.md, paddingTop: SPACE.md },
  buttons: { justifyContent: 'space-between' },
}));
