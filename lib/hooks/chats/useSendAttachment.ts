import { useSessionServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import type { NamedCoordinate } from '@/domain/geo/coordinate';
import { MAX_IMAGE_COUNT } from '@/domain/media/limits';
import { useEnsureLocationPermission } from '@/lib/hooks/location/useEnsureLocationPermission';
import { usePickMedia } from '@/lib/hooks/media/usePickMedia';
import { useNameCoordinate } from '@/lib/hooks/routing/useNameCoordinate';
import type { PickSource } from '@/lib/platform/media/mediaServices';

import { useSendMessage } from './useSendMessage';

interface AttachmentActions {
  sendPhotos: (source: PickSource) => Promise<void>;
  sendPlace: (place: NamedCoordinate) => Promise<void>;
  sendCurrentLocation: () => Promise<void>;
}

/** No action rejects: each shows its own error. */
export function useSendAttachment(chatId: string): AttachmentActions {
  const { location } = useSessionServices();
  const { showError } = useToast();
  const { pickImages } = usePickMedia();
  const sendMessage = useSendMessage(chatId);
  const ensureLocationPermission = useEnsureLocationPermission();
  const nameCoordinate = useNameCoordinate();

  async function sendPhotos(source: PickSource): Promise<void> {
    for (const media of await pickImages({ source, maxCount: MAX_IMAGE_COUNT })) {
      await sendMessage({ kind: 'image', body: { media } });
    }
  }

  async function sendPlace(place: NamedCoordinate): Promise<void> {
    await sendMessage({ kind: 'location', body: { place, isGuide: false } });
  }

  async function sendCurrentLocation(): Promise<void> {
    if (await ensureLocationPermission()) {
      await location.getCurrentFix().then(nameCoordinate).then(sendPlace, showError);
    }
  }

  return { sendPhotos, sendPlace, sendCurrentLocation };
}
