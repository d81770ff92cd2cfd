import type { Config } from '../../core/config';
import type { Block, Definition, LocalizedText, Section } from './page';

export function createMailButton({ contactEmail }: Config): Block {
  const recipient = encodeURIComponent(contactEmail).replace('%40', '@');
  return { button: { ja: contactEmail, en: contactEmail }, url: `mailto:${recipient}` };
}

function defineIfSet(term: LocalizedText, value: string | undefined): Definition[] {
  return value ? [{ term, description: { ja: value, en: value } }] : [];
}

/** Lists only the details that the operator has set. */
export function createOperatorSection(config: Config): Section {
  return {
    heading: { ja: '運営者', en: 'The operator' },
    blocks: [
      {
        definitions: [
          ...defineIfSet({ ja: '名称', en: 'Name' }, config.operatorName),
          ...defineIfSet({ ja: '所在地', en: 'Address' }, config.operatorAddress),
          ...defineIfSet({ ja: '連絡先', en: 'Contact' }, config.contactEmail),
        ],
      },
    ],
  };
}
