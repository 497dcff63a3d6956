import { useState } from 'react';

import { useAppData } from '@/data';
import { SYMPTOM_PHOTOS_MAX_COUNT } from '@/domain/limits';
import { useServices } from '@/services/ServicesContext';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { convertToJpeg } from '@/shared/images/convertToJpeg';
import { pickImages, type ImageSource } from '@/shared/images/pickImages';

/** At this size a JPEG stays far below the server's byte limit. */
const PHOTO_MAX_SIDE_PX = 1600;

const UNREADABLE_MESSAGE =
  'Couldn’t add that file. Choose a photo, and check that your phone has free space.';
const PICKER_FAILED_MESSAGES: Record<ImageSource, string> = {
  camera: 'Couldn’t open the camera. Try again, or choose a photo from your library.',
  library: UNREADABLE_MESSAGE,
};
const LIMIT_MESSAGE = `A symptom holds up to ${SYMPTOM_PHOTOS_MAX_COUNT} photos, so the rest weren’t added.`;

export interface PhotoAttachments {
  photoIds: string[];
  addPhotos: (source: ImageSource) => void;
  removePhoto: (photoId: string) => void;
  isAdding: boolean;
  deniedSource: ImageSource | null;
  errorMessage: string | undefined;
}

export function usePhotoAttachments(
  photoIds: string[],
  onChange: (photoIds: string[]) => void,
): PhotoAttachments {
  const { photoFiles } = useServices();
  const { photos } = useAppData();
  const [deniedSource, setDeniedSource] = useState<ImageSource | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  /** Attaches the files in order. One that is unreadable does not stop those after it. */
  const attachFiles = async (uris: string[]): Promise<void> => {
    let attachedIds = photoIds;
    for (const uri of uris) {
      try {
        const photoId = await photos.addPhoto(await convertToJpeg(uri, PHOTO_MAX_SIDE_PX));
        attachedIds = [...attachedIds, photoId];
        onChange(attachedIds);
      } catch {
        setErrorMessage(UNREADABLE_MESSAGE);
      }
    }
  };

  const addition = useAsyncAction(async (source: ImageSource) => {
    setErrorMessage(undefined);
    const freeCount = SYMPTOM_PHOTOS_MAX_COUNT - photoIds.length;
    try {
      const uris = await pickImages(source, freeCount);
      setDeniedSource(uris ? null : source);
      if (!uris) return;
      if (uris.length > freeCount) setErrorMessage(LIMIT_MESSAGE);
      await attachFiles(uris.slice(0, freeCount));
    } catch {
      setErrorMessage(PICKER_FAILED_MESSAGES[source]);
    }
    await photoFiles.deleteCachedImages();
  });

  return {
    photoIds,
    addPhotos: (source) => void addition.run(source),
    removePhoto: (photoId) => {
      setErrorMessage(undefined);
      onChange(photoIds.filter((id) => id !== photoId));
    },
    isAdding: addition.isPending,
    deniedSource,
    errorMessage,
  };
}
