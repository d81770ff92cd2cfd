import { getDistanceMeters, type Coordinates } from '@atobanashi/contract/features/geography';
import {
  DUPLICATE_RADIUS_METERS,
  OPTIONAL_SPOT_COMMENT_LIMIT,
  spotEndpoints,
  spotInputSchema,
  type Spot,
} from '@atobanashi/contract/features/spots';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../../core/context';
import { invalidateEndpoints } from '../../../core/data/query-client';
import { useDraftForm } from '../../../core/forms/use-draft-form';
import { useRootNavigation, type ScreenProps } from '../../../core/navigation';
import { PostFormScreen } from '../../../ui/form/PostFormScreen';
import { TextField } from '../../../ui/form/TextField';
import { useToast } from '../../../ui/Toast';
import { MapStore } from '../map/map-store';
import { getSpotCamera } from '../map/place-camera';
import type { Place } from '../places/place';
import { PinPicker } from './PinPicker';
import { SpotFields, useSpotFieldLabels } from './SpotFields';

// The pin stays out of the stored draft, because it may be the member's own position.
const draftSchema = spotInputSchema.omit(['lat', 'lng']);

/** Returns the name of `place` if it is a venue and `pin` is still on it. */
function suggestName(pin: Coordinates, place: Place | undefined): string {
  if (place?.kind !== 'landmark' && place?.kind !== 'spot') return '';
  const distance = getDistanceMeters(pin, { lat: place.lat, lng: place.lon });
  return distance <= DUPLICATE_RADIUS_METERS ? place.name : '';
}

export function NewSpotScreen({ navigation }: ScreenProps<'NewSpot'>): ReactNode {
  const mapStore = useAccount().getStore(MapStore);
  const [selection, setSelection] = useState<{ pin: Coordinates; suggestedName: string }>();
  const [isMovingPin, setIsMovingPin] = useState(false);

  if (selection && !isMovingPin)
    return <NewSpotForm {...selection} onMovePin={() => setIsMovingPin(true)} />;
  return (
    <PinPicker
      initialCamera={selection ? getSpotCamera(selection.pin) : mapStore.camera}
      onBack={selection ? () => setIsMovingPin(false) : navigation.goBack}
      onConfirm={(pin, place) => {
        setSelection({ pin, suggestedName: suggestName(pin, place) });
        setIsMovingPin(false);
      }}
    />
  );
}

interface NewSpotFormProps {
  pin: Coordinates;
  suggestedName: string;
  onMovePin(): void;
}

function NewSpotForm({ pin, suggestedName, onMovePin }: NewSpotFormProps): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const navigation = useRootNavigation();
  const showToast = useToast();
  const labels = { ...useSpotFieldLabels(), comment: t`Comment (optional)` };

  function showOnMap(spot: Spot): void {
    const mapStore = account.getStore(MapStore);
    mapStore.setCategory(undefined);
    mapStore.setCamera(getSpotCamera(spot));
    navigation.popTo('Tabs', { screen: 'Map' });
    showToast(t`Spot added`);
  }

  const draftForm = useDraftForm({
    draftKey: 'spot.new',
    schema: draftSchema,
    defaultValues: { name: suggestedName, address: '', comment: '' },
    async sendValues(values, idempotencyKey) {
      const input = { ...values, ...pin };
      const spot = await account.callApi(spotEndpoints.createSpot, input, { idempotencyKey });
      invalidateEndpoints(account, [spotEndpoints.listSpots]);
      return spot;
    },
    onSent: showOnMap,
  });

  return (
    <FormProvider {...draftForm.form}>
      <PostFormScreen
        title={t`Add spot`}
        submitLabel={t`Add to the map`}
        draftForm={draftForm}
        fieldLabels={labels}
      >
        <SpotFields pin={pin} onMovePin={onMovePin} />
        <TextField
          control={draftForm.form.control}
          name="comment"
          label={labels.comment}
          limit={OPTIONAL_SPOT_COMMENT_LIMIT}
          placeholder={t`The mood, the budget, whether it's easy to talk…`}
          style={styles.comment}
        />
      </PostFormScreen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ comment: { minHeight: 110, maxHeight: 200 } });
