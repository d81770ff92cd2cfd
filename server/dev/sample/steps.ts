import type { SampleStep } from './community';
import { experienceSteps } from './experiences';
import { moderationSteps } from './moderation';
import { questionSteps } from './questions';
import { newsSteps } from './news';
import { spotSteps } from './spots';

export const sampleSteps: SampleStep[] = [
  ...experienceSteps,
  ...spotSteps,
  ...newsSteps,
  ...questionSteps,
  ...moderationSteps,
];
