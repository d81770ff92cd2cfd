import { useLingui } from '@lingui/react/macro';
import Settings from 'lucide-react-native/icons/settings';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useContentIds } from '../core/data/use-paged-query';
import { useRootNavigation } from '../core/navigation';
import { ModerationLink } from '../features/moderation/ModerationLink';
import { ProfileSummary } from '../features/profiles/ProfileSummary';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { PagedList } from '../ui/list/PagedList';
import { useTabListRef } from '../ui/list/use-tab-list-ref';
import { Screen } from '../ui/Screen';
import { SegmentTabs } from '../ui/SegmentTabs';
import { MY_PAGE_SECTIONS, type MyPageSection } from './my-page-sections';

export const MyPageScreen = observer(function MyPageScreen(): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  const listRef = useTabListRef();
  const [section, setSection] = useState<MyPageSection>(MY_PAGE_SECTIONS[0]);
  const query = useContentIds(section.endpoint, {});
  return (
    <Screen
      title={t`My page`}
      actions={
        <IconButton
          icon={Settings}
          label={t`Settings`}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <PagedList
        // One key for all sections, so that the tabs in the header keep their focus.
        listKey="myPage"
        listRef={listRef}
        query={query}
        header={
          <>
            <ProfileSummary />
            <ModerationLink />
            <SegmentTabs
              options={MY_PAGE_SECTIONS.map((value) => ({ value, label: t(value.label) }))}
              value={section}
              onChange={setSection}
            />
          </>
        }
        renderItem={section.renderItem}
        emptyState={
          <EmptyState
            icon={section.emptyIcon}
            message={t(section.emptyMessage)}
            action={section.emptyAction}
          />
        }
      />
    </Screen>
  );
});
