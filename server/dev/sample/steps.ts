import type { SampleStep } from './community';
import { experienceSteps } from './experiences';
import { questionSteps } from './questions';
import { newsSteps } from './news';

export const sampleSteps: SampleStep[] = [...experienceSteps, ...newsSteps, ...questionSteps];
