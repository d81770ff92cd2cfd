import { MATCHING_APP_NAMES, normalizeAppName } from '@atobanashi/contract/features/matching-apps';
import { useLingui } from '@lingui/react/macro';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useRootNavigation } from '../../core/navigation';
import { FeatureLink } from '../../ui/FeatureLink';
import { formatAppName } from '../experiences/labels';

/** Links to the feed of each app that `terms` name. Few posts repeat their app's name in the text. */
export function AppFeedLinks({ terms }: { terms: string[] }): ReactNode {
  const { t, i18n } = useLingui();
  const navigation = useRootNavigation();
  const normalizedTerms = terms.map(normalizeAppName);
  return MATCHING_APP_NAMES.filter((appName) => normalizedTerms.includes(appName)).map(
    (appName) => {
      const appLabel = formatAppName(i18n, appName);
      return (
        <FeatureLink
          key={appName}
          isListHeader
          icon={NotebookPen}
          title={t`All ${appLabel} experiences`}
          description={t`Also those whose text doesn't name the app`}
          onPress={() => navigation.navigate('FilteredFeed', { appName })}
        />
      );
    },
  );
}
