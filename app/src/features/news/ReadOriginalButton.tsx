import { parseHttpUrl } from '@atobanashi/contract/core/http-url';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactNode } from 'react';
import { useApp } from '../../core/context';
import { Button } from '../../ui/Button';
import { SaveError } from '../../ui/form/SaveError';

interface ReadOriginalButtonProps {
  url: string;
  variant?: 'primary' | 'secondary';
}

/** Opens `url` in the system browser. Disabled unless `url` is an http or https URL. */
export function ReadOriginalButton({ url, variant }: ReadOriginalButtonProps): ReactNode {
  const { t } = useLingui();
  const { platform } = useApp();
  const [error, setError] = useState<unknown>();
  const httpUrl = parseHttpUrl(url);

  function openOriginal(): void {
    setError(undefined);
    if (httpUrl) platform.openLink(httpUrl).catch(setError);
  }

  return (
    <>
      <SaveError error={error} fallback={msg`Couldn't open the browser.`} />
      <Button
        variant={variant}
        icon={ExternalLink}
        label={t`Read original`}
        isDisabled={!httpUrl}
        onPress={openOriginal}
      />
    </>
  );
}
