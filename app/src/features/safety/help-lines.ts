import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

export interface HelpLine {
  phoneNumber: string;
  name: MessageDescriptor;
  description: MessageDescriptor;
}

/** Japan's public help lines. */
export const HELP_LINES = {
  emergency: {
    phoneNumber: '110',
    name: msg`Police emergency`,
    description: msg`When you are in danger or aren't allowed to leave.`,
  },
  policeAdvice: {
    phoneNumber: '#9110',
    name: msg`Police advice line`,
    description: msg`Fraud, threats or stalking, when it isn't an emergency.`,
  },
  consumer: {
    phoneNumber: '188',
    name: msg`Consumer hotline`,
    description: msg`Contracts, unfair bills and getting money back.`,
  },
  sexualViolence: {
    phoneNumber: '#8891',
    name: msg`Sexual violence support centre`,
    description: msg`Anything sexual that you didn't agree to, however long ago.`,
  },
  partnerViolence: {
    phoneNumber: '#8008',
    name: msg`Partner violence advice line`,
    description: msg`Connects you to your nearest support centre.`,
  },
  partnerViolencePlus: {
    phoneNumber: '0120-279-889',
    name: msg`DV Soudan Plus`,
    description: msg`A toll-free line about violence or control by a partner.`,
  },
} satisfies Record<string, HelpLine>;
