import type { SampleStep } from './community';
import { experienceSteps } from './experiences';

export const sampleSteps: SampleStep[] = [...experienceSteps];
