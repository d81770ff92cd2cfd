import { useLingui } from '@lingui/react/macro';
import Languages from 'lucide-react-native/icons/languages';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useApp } from '../core/context';
import type { LanguageSetting } from '../core/language';
import type { ChipOption } from '../ui/Chip';
import { MenuRow } from '../ui/MenuRow';
import { ChoiceSheet } from '../ui/sheet/ChoiceSheet';
import { useSheet } from '../ui/sheet/SheetProvider';

export const LanguageRow = observer(function LanguageRow(): ReactNode {
  const { t } = useLingui();
  const { language } = useApp();
  const { openSheet } = useSheet();
  // Each language is named in itself, so that it can be found from the other.
  const options: ChipOption<LanguageSetting>[] = [
    { value: 'system', label: t`Same as device` },
    { value: 'ja', label: '日本語' },
    { value: 'en', label: 'English' },
  ];
  return (
    <MenuRow
      icon={Languages}
      label={t`Language`}
      value={options.find((option) => option.value === language.setting)?.label}
      hasChevron
      onPress={() =>
        openSheet(
          <ChoiceSheet
            label={t`Language`}
            options={options}
            value={language.setting}
            onChange={(setting) => language.changeSetting(setting)}
          />,
        )
      }
    />
  );
});
