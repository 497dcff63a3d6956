import { useState } from 'react';

import { useAppData } from '@/data';
import { SYMPTOM_PHOTOS_MAX_COUNT } from '@/domain/limits';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { convertToJpeg } from '@/shared/images/convertToJpeg';
import { pickImages, type ImageSource } from '@/shared/images/pickImages';

/** At this size a JPEG stays far below the server's byte limit. */
const PHOTO_MAX_SIDE_PX = 1600;

const UNREADABLE_MESSAGE =
  'Couldn’t add that file. Choose a photo, and check that your phone has free space.';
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
  const { photos } = useAppData();
  const [deniedSource, setDeniedSource] = useState<ImageSource | null>(null);
  const [isOverLimit, setIsOverLimit] = useState(false);

  const addition = useAsyncAction(async (source: ImageSource) => {
    const freeCount = SYMPTOM_PHOTOS_MAX_COUNT - photoIds.length;
    const uris = await pickImages(source, freeCount);
    setDeniedSource(uris ? null : source);
    if (!uris) return;
    setIsOverLimit(uris.length > freeCount);

    let attachedIds = photoIds;
    for (const uri of uris.slice(0, freeCount)) {
      attachedIds = [
        ...attachedIds,
        await photos.addPhoto(await convertToJpeg(uri, PHOTO_MAX_SIDE_PX)),
      ];
      onChange(attachedIds);
    }
  });

  const limitMessage = isOverLimit ? LIMIT_MESSAGE : undefined;
  return {
    photoIds,
    addPhotos: (source) => void addition.run(source),
    removePhoto: (photoId) => {
      setIsOverLimit(false);
      onChange(photoIds.filter((id) => id !== photoId));
    },
    isAdding: addition.isPending,
    deniedSource,
    errorMessage: addition.error ? UNREADABLE_MESSAGE : limitMessage,
  };
}
