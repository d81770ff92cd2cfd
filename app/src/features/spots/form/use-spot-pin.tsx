import type { Coordinates } from '@atobanashi/contract/features/geography';
import type { SpotDetails } from '@atobanashi/contract/features/spots';
import { useLingui } from '@lingui/react/macro';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import type { Place } from '../places/place';
import { comparePlace, getVenueName } from './compare-place';

type FormValues = Omit<SpotDetails, 'lat' | 'lng'> & { comment?: string };

/** Another name and address, which one tap puts into the form. */
interface Offer {
  message: string;
  actionLabel: string;
  fields: Pick<SpotDetails, 'name' | 'address'>;
}

interface SpotPin {
  pin: Coordinates | undefined;
  movePin(pin: Coordinates, place: Place | undefined): void;
  notice: ReactNode;
}

/** Holds the pin of a new spot, and keeps the name and address in `form` from describing another place. */
export function useSpotPin(form: UseFormReturn<FormValues>): SpotPin {
  const { t } = useLingui();
  const [pin, setPin] = useState<Coordinates>();
  const [offer, setOffer] = useState<Offer>();
  const [lastVenueName, setLastVenueName] = useState<string>();

  function movePin(newPin: Coordinates, place: Place | undefined): void {
    setPin(newPin);
    const { name, address, ...otherValues } = form.getValues();
    const venueName = getVenueName(newPin, place);
    const newFields = { name: venueName, address: '' };
    setLastVenueName(venueName);
    // A reset stores no draft, and clears a duplicate error of the earlier location.
    if (!name && !address) return form.reset({ ...otherValues, ...newFields });

    const relation = comparePlace({ name, pin }, { venueName, pin: newPin });
    form.reset({ ...otherValues, ...(relation === 'different' ? newFields : { name, address }) });
    const earlierPlace = name || address;
    // A name that the previous move filled in must not replace the offer of what was typed.
    const keepsOffer = offer !== undefined && name === lastVenueName && !address;
    if (relation === 'different' && !keepsOffer)
      setOffer({
        message: t`The pin is on another place, so the name and address of “${earlierPlace}” were removed.`,
        actionLabel: t`Put them back`,
        fields: { name, address },
      });
    if (relation === 'unknown')
      setOffer({
        message: t`Your draft is about “${earlierPlace}”. Is the pin on that place?`,
        actionLabel: t`No, another place`,
        fields: newFields,
      });
  }

  function acceptOffer({ fields }: Offer): void {
    form.setValue('name', fields.name);
    form.setValue('address', fields.address);
    setOffer(undefined);
  }

  const notice = offer && (
    <Notice
      icon={PencilLine}
      message={offer.message}
      action={
        <Button variant="plain" label={offer.actionLabel} onPress={() => acceptOffer(offer)} />
      }
    />
  );
  return { pin, movePin, notice };
}
