import { experienceEndpoints } from '@atobanashi/contract/features/experiences';
import { questionEndpoints } from '@atobanashi/contract/features/questions';
import { replyEndpoints } from '@atobanashi/contract/features/replies';
import { msg } from '@lingui/core/macro';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { OpenHomeButton } from '../features/content/OpenHomeButton';
import { NewPostButton } from '../features/content/NewPostButton';
import { ExperienceCard } from '../features/experiences/ExperienceCard';
import { QuestionCard } from '../features/questions/QuestionCard';
import { ReplyCard } from '../features/replies/ReplyCard';

export const MY_PAGE_SECTIONS = [
  {
    label: msg`My experiences`,
    endpoint: experienceEndpoints.listMyExperiences,
    renderItem: (id: string): ReactElement => <ExperienceCard id={id} />,
    emptyIcon: NotebookPen,
    emptyMessage: msg`Your experiences will be collected here.`,
    emptyAction: <NewPostButton kind="experience" />,
  },
  {
    label: msg`My questions`,
    endpoint: questionEndpoints.listMyQuestions,
    renderItem: (id: string): ReactElement => <QuestionCard id={id} />,
    emptyIcon: MessageCircleQuestionMark,
    emptyMessage: msg`Your questions will be collected here.`,
    emptyAction: <NewPostButton kind="question" />,
  },
  {
    label: msg`Liked`,
    endpoint: experienceEndpoints.listLikedExperiences,
    renderItem: (id: string): ReactElement => <ExperienceCard id={id} />,
    emptyIcon: Heart,
    emptyMessage: msg`Experiences that you like will be collected here.`,
    emptyAction: <OpenHomeButton />,
  },
  {
    label: msg`My replies`,
    endpoint: replyEndpoints.listMyReplies,
    renderItem: (id: string): ReactElement => <ReplyCard id={id} showsParent />,
    emptyIcon: MessageCircle,
    emptyMessage: msg`Your replies will be collected here.`,
    emptyAction: <OpenHomeButton />,
  },
] as const;

export type MyPageSection = (typeof MY_PAGE_SECTIONS)[number];
