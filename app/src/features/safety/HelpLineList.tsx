import { useLingui } from '@lingui/react/macro';
import Copy from 'lucide-react-native/icons/copy';
import Info from 'lucide-react-native/icons/info';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useApp } from '../../core/context';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import type { HelpLine } from './help-lines';

export function HelpLineList({ helpLines }: { helpLines: HelpLine[] }): ReactNode {
  const { t } = useLingui();
  return (
    <>
      {helpLines.map((helpLine) => (
        <HelpLineEntry key={helpLine.phoneNumber} helpLine={helpLine} />
      ))}
      <Notice
        icon={Info}
        message={t`An iPhone may not call a number with # from here. Copy it and paste it into the phone app.`}
      />
    </>
  );
}

function HelpLineEntry({ helpLine }: { helpLine: HelpLine }): ReactNode {
  const { t } = useLingui();
  const { platform } = useApp();
  const showToast = useToast();
  const { phoneNumber, name, description } = helpLine;

  function callNumber(): void {
    // An unescaped `#` would start the URL's fragment.
    platform
      .openLink(`tel:${encodeURIComponent(phoneNumber)}`)
      .catch(() => showToast(t`Couldn't start the call. Dial ${phoneNumber} in your phone app.`));
  }

  function copyNumber(): void {
    platform.copyText(phoneNumber).then(
      () => showToast(t`Copied ${phoneNumber}`),
      () => showToast(t`Couldn't copy. Dial ${phoneNumber} in your phone app.`),
    );
  }

  return (
    <Column role="article" gap="sm">
      <Column>
        <Text variant="label">{t(name)}</Text>
        <Text variant="title" selectable>
          {phoneNumber}
        </Text>
        <Text variant="caption" color="textMuted">
          {t(description)}
        </Text>
      </Column>
      <Row gap="sm" isWrapping>
        <Button variant="secondary" icon={Phone} label={t`Call`} onPress={callNumber} />
        <Button variant="secondary" icon={Copy} label={t`Copy`} onPress={copyNumber} />
      </Row>
    </Column>
  );
}
