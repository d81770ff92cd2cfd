import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

export interface Approach {
  name: MessageDescriptor;
  /** The checklist's heading for the signs, which does not prejudge them. */
  topic: MessageDescriptor;
  signs: MessageDescriptor[];
  nextSteps: MessageDescriptor[];
}

/** Model-written. The ways in which people use a date to obtain money or recruits. */
export const APPROACHES: Approach[] = [
  {
    name: msg`Investment or romance scam`,
    topic: msg`Money`,
    signs: [
      msg`They recommend crypto, FX or another investment`,
      msg`They ask you to send money or sign up on a site`,
      msg`They talk of a future together but avoid meeting`,
    ],
    nextSteps: [
      msg`Send no money or ID, not even a "fee" to withdraw your profits.`,
      msg`Save the messages, their profile and any payment records.`,
      msg`If you have paid, contact your bank and the police at once.`,
    ],
  },
  {
    name: msg`Multi-level marketing`,
    topic: msg`Work and dreams`,
    signs: [
      msg`They keep turning to side jobs, passive income or your dreams`,
      msg`They want you to meet a mentor or someone they admire`,
      msg`They invite you to a seminar or a party with their group`,
    ],
    nextSteps: [
      msg`Say "I'm not interested" and leave. You don't owe a reason.`,
      msg`Don't sign or borrow anything on the spot.`,
      msg`If you have signed, you may still be able to cancel. Call 188 soon.`,
    ],
  },
  {
    name: msg`Religious recruitment`,
    topic: msg`Worries and beliefs`,
    signs: [
      msg`They say that a teaching or a prayer will solve your worries`,
      msg`Someone they know joins you without warning`,
      msg`They want to take you to a gathering without saying what it is`,
    ],
    nextSteps: [
      msg`Stay where there are people, and don't get into a car.`,
      msg`Don't write down your name, address or workplace.`,
      msg`If they keep contacting you after you refuse, call #9110.`,
    ],
  },
  {
    name: msg`Overpriced bar`,
    topic: msg`The venue`,
    signs: [
      msg`They insist on one bar, or change the venue at the last minute`,
      msg`You can't find the venue's name or prices anywhere`,
      msg`They keep ordering shots or start drinking games`,
    ],
    nextSteps: [
      msg`Suggest a place that you know. If they refuse, go home.`,
      msg`If you are threatened or taken to an ATM, call 110.`,
      msg`If you have paid, keep the receipt and call your card company and 188.`,
    ],
  },
];

/** Returns the approaches with a sign in `checkedSigns`, reduced to those signs, most matches first. */
export function matchApproaches(checkedSigns: MessageDescriptor[]): Approach[] {
  return APPROACHES.map((approach) => ({
    ...approach,
    signs: approach.signs.filter((sign) => checkedSigns.includes(sign)),
  }))
    .filter((approach) => approach.signs.length > 0)
    .sort((first, second) => second.signs.length - first.signs.length);
}
