import { useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { convertToJpeg } from '@/shared/images/convertToJpeg';
import { pickImages } from '@/shared/images/pickImages';

/** Large enough for the small print of an ingredient list. */
const LABEL_MAX_SIDE_PX = 2400;

export interface LabelReading {
  /** Null until a photo has been read. */
  text: string | null;
  isReading: boolean;
  errorCode: 'unreadable' | 'libraryDenied' | null;
  readCapture: (capture: () => Promise<string | undefined>) => void;
  readFromLibrary: () => void;
  reset: () => void;
}

export function useLabelReading(): LabelReading {
  const { photoFiles, textRecognition } = useServices();
  const [text, setText] = useState<string | null>(null);
  const [errorCode, setErrorCode] = useState<LabelReading['errorCode']>(null);

  const reading = useAsyncAction(async (getUri: () => Promise<string | undefined>) => {
    setErrorCode(null);
    const uri = await getUri();
    if (!uri) return;
    const lines = await convertToJpeg(uri, LABEL_MAX_SIDE_PX)
      .then((jpegUri) => textRecognition.recognize(jpegUri))
      .finally(() => photoFiles.deleteCachedImages());
    const labelText = lines.join('\n').trim();
    if (labelText) setText(labelText);
    else setErrorCode('unreadable');
  });

  const pickFromLibrary = async (): Promise<string | undefined> => {
    const uris = await pickImages('library', 1);
    if (!uris) setErrorCode('libraryDenied');
    return uris?.[0];
  };

  return {
    text,
    isReading: reading.isPending,
    errorCode: reading.error ? 'unreadable' : errorCode,
    readCapture: (capture) => void reading.run(capture),
    readFromLibrary: () => void reading.run(pickFromLibrary),
    reset: () => setText(null),
  };
}
