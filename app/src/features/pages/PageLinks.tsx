import { getPagePath, type PageName } from '@atobanashi/contract/features/pages';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useApp } from '../../core/context';
import { Row } from '../../ui/Layout';
import { MenuRow } from '../../ui/MenuRow';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { SPACE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const PAGES = {
  terms: { icon: FileText, label: msg`Terms of use` },
  privacy: { icon: Shield, label: msg`Privacy policy` },
  contact: { icon: Mail, label: msg`Contact us` },
  'delete-account': { icon: Info, label: msg`What is erased and what stays` },
};

/** Returns a function that opens a public page in the system browser, in the app's language. */
function useOpenPage(): (name: PageName) => void {
  const { t } = useLingui();
  const { config, language, platform } = useApp();
  const showToast = useToast();
  return (name) => {
    platform
      .openLink(config.serverUrl + getPagePath(name, language.locale))
      .catch(() => showToast(t`Couldn't open the browser.`));
  };
}

export function PageRow({ name }: { name: PageName }): ReactNode {
  const { t } = useLingui();
  const openPage = useOpenPage();
  const { icon, label } = PAGES[name];
  return <MenuRow icon={icon} label={t(label)} hasChevron onPress={() => openPage(name)} />;
}

export function PageLinks({ names }: { names: PageName[] }): ReactNode {
  const { t } = useLingui();
  const openPage = useOpenPage();
  return (
    <Row isWrapping style={styles.links}>
      {names.map((name) => (
        <Touchable key={name} role="link" onPress={() => openPage(name)}>
          <Text variant="caption" color="textMuted" style={styles.label}>
            {t(PAGES[name].label)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', columnGap: SPACE.page },
  label: { textDecorationLine: 'underline' },
});
