import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { Fragment, type ReactNode } from 'react';
import { useApp } from '../../../core/context';
import { SaveError } from '../../../ui/form/SaveError';
import { Column } from '../../../ui/Layout';
import { MenuRow } from '../../../ui/MenuRow';
import { Sheet } from '../../../ui/sheet/Sheet';
import { Text } from '../../../ui/Text';
import { PLACE_DATA_CREDITS } from '../places/credits';
import { LINK_FAILURE_MESSAGE } from '../sheet/map-links';

export function CreditsSheet(): ReactNode {
  const { t } = useLingui();
  const { platform } = useApp();
  const { mutate: openLink, error } = useMutation({ mutationFn: platform.openLink });
  const subjects = { stations: t`Stations`, towns: t`Towns`, readings: t`Name readings` };
  return (
    <Sheet title={t`About the map`}>
      <Text color="textMuted">
        {t`Your location only centres the map. It is never saved or shown to other members.`}
      </Text>
      <Column>
        <Text variant="label">{t`Place search uses data adapted from these sources.`}</Text>
        {PLACE_DATA_CREDITS.map(({ subject, name, url, license }) => (
          <Fragment key={name}>
            <MenuRow
              icon={ExternalLink}
              label={name}
              value={subjects[subject]}
              onPress={() => openLink(url)}
            />
            {license && (
              <MenuRow
                icon={ExternalLink}
                label={license.name}
                value={t`Licence of ${name}`}
                onPress={() => openLink(license.url)}
              />
            )}
          </Fragment>
        ))}
      </Column>
      <SaveError error={error} fallback={LINK_FAILURE_MESSAGE} />
    </Sheet>
  );
}
