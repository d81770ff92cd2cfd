import { useLingui } from '@lingui/react/macro';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../core/navigation';
import { FeatureLink } from '../../ui/FeatureLink';
import { SPACE } from '../../ui/tokens';

export function CompareAppsLink(): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  return (
    <View style={styles.margins}>
      <FeatureLink
        icon={ChartColumn}
        title={t`Compare apps`}
        description={t`Members' experiences in figures`}
        onPress={() => navigation.navigate('CompareApps')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: SPACE.page, paddingTop: SPACE.md },
});
