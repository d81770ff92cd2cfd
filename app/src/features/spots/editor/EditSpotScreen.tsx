import { createPatch } from '@atobanashi/contract/core/patch';
import {
  spotCorrectionSchema,
  spotEndpoints,
  type Spot,
} from '@atobanashi/contract/features/spots';
import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { Controller, FormProvider, useWatch } from 'react-hook-form';
import { useAccount } from '../../../core/context';
import { getQueryKey } from '../../../core/data/query-client';
import { useDraftForm } from '../../../core/forms/use-draft-form';
import { useRootNavigation, type ScreenProps } from '../../../core/navigation';
import { PostPlaceholder } from '../../../ui/content/PostPlaceholder';
import { Checkbox } from '../../../ui/form/Checkbox';
import { PostFormScreen } from '../../../ui/form/PostFormScreen';
import { Notice } from '../../../ui/Notice';
import { useToast } from '../../../ui/Toast';
import { ModerationStore } from '../../moderation/moderation-store';
import { PinPicker } from '../form/PinPicker';
import { SpotFields, useSpotFieldLabels } from '../form/SpotFields';
import { getSpotCamera } from '../map/place-camera';
import { SpotVisibilityButton } from './SpotVisibilityButton';

export function EditSpotScreen({ route }: ScreenProps<'EditSpot'>): ReactNode {
  const { t } = useLingui();
  const { callApi } = useAccount();
  const { id } = route.params;
  // Outside the entity store, which holds only what a member may see.
  const { data, isFetching, error, refetch } = useQuery({
    queryKey: getQueryKey(spotEndpoints.getSpotForModeration, { id }),
    queryFn: () => callApi(spotEndpoints.getSpotForModeration, { id }),
    gcTime: 0,
  });
  if (data) return <SpotEditor key={id} spot={data} />;
  return <PostPlaceholder title={t`Edit spot`} query={{ isFetching, error, refetch }} />;
}

function SpotEditor({ spot }: { spot: Spot }): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const navigation = useRootNavigation();
  const showToast = useToast();
  const labels = useSpotFieldLabels();
  const [isMovingPin, setIsMovingPin] = useState(false);
  const draftForm = useDraftForm({
    draftKey: `spot.${spot.id}`,
    schema: spotCorrectionSchema,
    defaultValues: spotCorrectionSchema.cast(spot, { stripUnknown: true }),
    async sendValues(values, _idempotencyKey, baseValues) {
      const patch = createPatch(baseValues, values);
      await account.callApi(spotEndpoints.correctSpot, { ...patch, id: spot.id });
      account.getStore(ModerationStore).refetchQueries();
    },
    onSent() {
      navigation.goBack();
      showToast(t`Saved`);
    },
  });
  const { form } = draftForm;
  const [lat, lng] = useWatch({ control: form.control, name: ['lat', 'lng'] });

  if (isMovingPin) {
    return (
      <PinPicker
        initialCamera={getSpotCamera({ lat, lng })}
        onBack={() => setIsMovingPin(false)}
        onConfirm={(pin) => {
          form.setValue('lat', pin.lat);
          form.setValue('lng', pin.lng);
          form.clearErrors('name');
          setIsMovingPin(false);
        }}
      />
    );
  }
  return (
    <FormProvider {...form}>
      <PostFormScreen
        title={t`Edit spot`}
        submitLabel={t`Save`}
        draftForm={draftForm}
        fieldLabels={labels}
      >
        {spot.status === 'hidden' && (
          <Notice isError icon={EyeOff} message={t`Hidden by moderation`} />
        )}
        <SpotFields pin={{ lat, lng }} onMovePin={() => setIsMovingPin(true)} />
        <Controller
          control={form.control}
          name="featured"
          render={({ field }) => (
            <Checkbox
              label={t`Feature this spot`}
              isChecked={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <SpotVisibilityButton spot={spot} />
      </PostFormScreen>
    </FormProvider>
  );
}
