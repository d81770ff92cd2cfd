import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { useRootNavigation } from '../core/navigation';
import { LikedExperienceList, MyExperienceList } from '../features/experiences/MyExperienceLists';
import { ModerationLink } from '../features/moderation/ModerationLink';
import { ProfileSummary } from '../features/profiles/ProfileSummary';
import { MyQuestionList } from '../features/questions/MyQuestionList';
import { MyReplyList } from '../features/replies/MyReplyList';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { SegmentTabs } from '../ui/SegmentTabs';

const SECTIONS = [
  { label: msg`My experiences`, List: MyExperienceList },
  { label: msg`My questions`, List: MyQuestionList },
  { label: msg`Liked`, List: LikedExperienceList },
  { label: msg`My replies`, List: MyReplyList },
] as const;

export function MyPageScreen(): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>(SECTIONS[0]);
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
      <ProfileSummary />
      <ModerationLink />
      <SegmentTabs
        options={SECTIONS.map((value) => ({ value, label: t(value.label) }))}
        value={section}
        onChange={setSection}
      />
      <section.List />
    </Screen>
  );
}
