import { experienceEndpoints } from '@atobanashi/contract/features/experiences';
import { questionEndpoints } from '@atobanashi/contract/features/questions';
import type { ContentOfKind } from '../../core/data/content-types';

/** The screens and endpoints of each kind of post that its author can edit. */
export const EDITABLE_POST_KINDS = {
  experience: {
    detailScreen: 'Experience',
    editScreen: 'EditExperience',
    deleteEndpoint: experienceEndpoints.deleteExperience,
    listEndpoints: [experienceEndpoints.listExperiences, experienceEndpoints.listMyExperiences],
  },
  question: {
    detailScreen: 'Question',
    editScreen: 'EditQuestion',
    deleteEndpoint: questionEndpoints.deleteQuestion,
    listEndpoints: [questionEndpoints.listQuestions, questionEndpoints.listMyQuestions],
  },
} as const;

export type EditablePost = ContentOfKind<keyof typeof EDITABLE_POST_KINDS>;
