import { useLingui } from '@lingui/react/macro';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Newspaper from 'lucide-react-native/icons/newspaper';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useRootNavigation } from '../../core/navigation';
import { Column } from '../../ui/Layout';
import { MenuRow } from '../../ui/MenuRow';
import { ScrollBody } from '../../ui/Screen';

/** One row for each editor, and one for the rules that moderators apply. */
export function EditorLinks(): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  return (
    <ScrollBody>
      <Column>
        <MenuRow
          icon={Newspaper}
          label={t`Edit news`}
          hasChevron
          onPress={() => navigation.navigate('NewsEditor')}
        />
        <MenuRow
          icon={MessagesSquare}
          label={t`Edit topics`}
          hasChevron
          onPress={() => navigation.navigate('GenreList')}
        />
        <MenuRow
          icon={MapPin}
          label={t`Edit spots`}
          hasChevron
          onPress={() => navigation.navigate('ManageSpots')}
        />
        <MenuRow
          icon={ScrollText}
          label={t`Community rules`}
          hasChevron
          onPress={() => navigation.navigate('Rules')}
        />
      </Column>
    </ScrollBody>
  );
}
