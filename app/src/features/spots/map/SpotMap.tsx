import { getThemedStyleUrl } from '@atobanashi/contract/core/map-style';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { useApp } from '../../../core/context';
import type { MapViewProps } from '../../../platform/map';
import { createThemedStyles } from '../../../ui/theme';
import { ANIMATION_MS } from '../../../ui/tokens';
import { useReducedMotion } from '../../../ui/use-reduced-motion';

type SpotMapProps = Pick<MapViewProps, 'camera' | 'markers' | 'onCameraChange' | 'onFailure'>;

/** The platform's map with the configured style. */
export function SpotMap(props: SpotMapProps): ReactNode {
  const { t } = useLingui();
  const { config, platform } = useApp();
  const theme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <View style={useStyles().container}>
      <platform.MapView
        {...props}
        label={t`Map`}
        styleUrl={getThemedStyleUrl(config.mapStyleUrl, theme)}
        animationMs={useReducedMotion() ? 0 : ANIMATION_MS}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
}));
