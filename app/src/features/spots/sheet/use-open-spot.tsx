import { useSheet } from '../../../ui/sheet/SheetProvider';
import { SpotSheet } from './SpotSheet';

export function useOpenSpot(): (id: string) => void {
  const { openSheet } = useSheet();
  return (id) => openSheet(<SpotSheet key={id} id={id} />);
}
