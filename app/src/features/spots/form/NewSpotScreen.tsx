import {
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
import type { ScreenProps } from '../../../core/navigation';
import { PostFormScreen } from '../../../ui/form/PostFormScreen';
import { TextField } from '../../../ui/form/TextField';
import { useToast } from '../../../ui/Toast';
import { MapStore } from '../map/map-store';
import { getSpotCamera } from '../map/place-camera';
import { PinPicker } from './PinPicker';
import { SpotFields, useSpotFieldLabels } from './SpotFields';
import { useSpotPin } from './use-spot-pin';

// The pin stays out of the stored draft, because it may be the member's own position.
const draftSchema = spotInputSchema.omit(['lat', 'lng']);

export function NewSpotScreen({ navigation }: ScreenProps<'NewSpot'>): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const mapStore = account.getStore(MapStore);
  const [isMovingPin, setIsMovingPin] = useState(false);
  const showToast = useToast();
  const labels = { ...useSpotFieldLabels(), comment: t`Comment (optional)` };

  function showOnMap(spot: Spot): void {
    mapStore.setCategory(undefined);
    mapStore.setCamera(getSpotCamera(spot));
    navigation.popTo('Tabs', { screen: 'Map' });
    showToast(t`Spot added`);
  }

  const draftForm = useDraftForm({
    draftKey: 'spot.new',
    schema: draftSchema,
    defaultValues: { name: '', address: '', comment: '' },
    async sendValues(values, idempotencyKey): Promise<Spot> {
      if (!pin) throw new Error('The form was submitted without a pin');
      const input = { ...values, ...pin };
      const spot = await account.callApi(spotEndpoints.createSpot, input, { idempotencyKey });
      invalidateEndpoints(account, [spotEndpoints.listSpots]);
      return spot;
    },
    onSent: showOnMap,
  });
  const { pin, movePin, notice } = useSpotPin(draftForm.form);

  if (!pin || isMovingPin) {
    return (
      <PinPicker
        initialCamera={pin ? getSpotCamera(pin) : mapStore.camera}
        onBack={pin ? () => setIsMovingPin(false) : navigation.goBack}
        onConfirm={(newPin, place) => {
          movePin(newPin, place);
          setIsMovingPin(false);
        }}
      />
    );
  }
  return (
    <FormProvider {...draftForm.form}>
      <PostFormScreen
        title={t`Add spot`}
        submitLabel={t`Add to the map`}
        draftForm={draftForm}
        fieldLabels={labels}
      >
        {notice}
        <SpotFields pin={pin} onMovePin={() => setIsMovingPin(true)} />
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
