import { spotEndpoints, type Spot } from '@atobanashi/contract/features/spots';
import { useMutation } from '@tanstack/react-query';
import { useAccount, useApp } from '../../../core/context';

interface SpotLike {
  isOn: boolean;
  count: number;
  error: Error | null;
  toggleLike(): void;
}

/** Shows a tap at once as the confirmed count plus the member's intent. */
export function useSpotLike({ id, liked, likeCount }: Spot): SpotLike {
  const { platform } = useApp();
  const { callApi, entities } = useAccount();
  const mutation = useMutation({
    // Mutations of one scope run one at a time, so taps reach the server in order.
    scope: { id: `spot-like.${id}` },
    mutationFn: (on: boolean) => callApi(spotEndpoints.setSpotLike, { id, on }),
    onSuccess: (likeState) => entities.putCounters(id, likeState),
  });
  const isOn = mutation.isPending ? mutation.variables : liked;
  return {
    isOn,
    count: likeCount + Number(isOn) - Number(liked),
    error: mutation.error,
    toggleLike() {
      platform.playSelectionFeedback();
      mutation.mutate(!isOn);
    },
  };
}
