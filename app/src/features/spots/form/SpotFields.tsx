import type { Coordinates } from '@atobanashi/contract/features/geography';
import {
  SPOT_ADDRESS_LIMIT,
  SPOT_NAME_LIMIT,
  type SpotDetails,
} from '@atobanashi/contract/features/spots';
import { useLingui } from '@lingui/react/macro';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { ChipField } from '../../../ui/form/ChipField';
import { Field } from '../../../ui/form/Field';
import { TextField } from '../../../ui/form/TextField';
import { MenuRow } from '../../../ui/MenuRow';
import { getCategoryOptions } from '../categories';
import { ExistingSpotButton } from './ExistingSpotButton';

type SpotFieldValues = Pick<SpotDetails, 'name' | 'category' | 'address'>;

export function useSpotFieldLabels(): Record<keyof SpotFieldValues, string> {
  const { t } = useLingui();
  return { name: t`Spot name`, category: t`Category`, address: t`Address (optional)` };
}

interface SpotFieldsProps {
  pin: Coordinates;
  onMovePin(): void;
}

/** The fields that adding and correcting a spot share. Needs a `FormProvider`. */
export function SpotFields({ pin, onMovePin }: SpotFieldsProps): ReactNode {
  const { t, i18n } = useLingui();
  const labels = useSpotFieldLabels();
  const { control, getValues } = useFormContext<SpotFieldValues>();
  const { errors } = useFormState({ control });
  const isDuplicate = errors.name?.type === 'already_exists';
  return (
    <>
      <Field
        label={t`Location`}
        error={isDuplicate ? t`A spot with this name already exists here` : undefined}
      >
        <MenuRow
          icon={MapPin}
          label={t`Move the pin`}
          value={`${pin.lat.toFixed(4)}, ${pin.lng.toFixed(4)}`}
          hasChevron
          onPress={onMovePin}
        />
      </Field>
      <TextField
        control={control}
        name="name"
        label={labels.name}
        limit={SPOT_NAME_LIMIT}
        isWrapping
      />
      {isDuplicate && <ExistingSpotButton name={getValues('name')} pin={pin} />}
      <ChipField
        control={control}
        name="category"
        label={labels.category}
        options={getCategoryOptions(i18n)}
      />
      <TextField
        control={control}
        name="address"
        label={labels.address}
        limit={SPOT_ADDRESS_LIMIT}
        isWrapping
        autoComplete="off"
      />
    </>
  );
}
