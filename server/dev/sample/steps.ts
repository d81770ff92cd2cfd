import type { SampleStep } from './community';
import { experienceSteps } from './experiences';
import { questionSteps } from './questions';

export const sampleSteps: SampleStep[] = [...experienceSteps, ...questionSteps];
