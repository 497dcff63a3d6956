import Camera from 'lucide-react-native/icons/camera';
import ImageGlyph from 'lucide-react-native/icons/image';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { SYMPTOM_PHOTOS_MAX_COUNT } from '@/domain/limits';
import { Icon } from '@/shared/components/Icon';
import { Section } from '@/shared/components/Section';
import { PermissionNotice } from '@/shared/images/PermissionNotice';

import type { PhotoAttachments } from '../hooks/usePhotoAttachments';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';

interface TileProps {
  label: string;
  isDisabled: boolean;
  onPress: () => void;
  children: ReactNode;
}

function Tile({ label, isDisabled, onPress, children }: TileProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className="h-[72px] w-[72px] items-center justify-center overflow-hidden rounded-[18px] bg-muted active:opacity-60"
    >
      {children}
    </Pressable>
  );
}

interface PhotosFieldProps {
  attachments: PhotoAttachments;
}

export function PhotosField({ attachments }: PhotosFieldProps): ReactNode {
  const { photoIds, addPhotos, removePhoto, isAdding, deniedSource, errorMessage } = attachments;
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);

  const handleRemove = (photoId: string): void => {
    setViewedIndex(null);
    removePhoto(photoId);
  };

  return (
    <Section title="Photos" annotation={`up to ${SYMPTOM_PHOTOS_MAX_COUNT}`} error={errorMessage}>
      <View className="flex-row flex-wrap gap-2">
        {photoIds.map((photoId, index) => (
          <Tile
            key={photoId}
            label={`View photo ${index + 1}`}
            isDisabled={isAdding}
            onPress={() => setViewedIndex(index)}
          >
            <Photo photoId={photoId} label={`Photo ${index + 1}`} variant="thumbnail" />
          </Tile>
        ))}
        {photoIds.length < SYMPTOM_PHOTOS_MAX_COUNT && (
          <>
            <Tile label="Take a photo" isDisabled={isAdding} onPress={() => addPhotos('camera')}>
              <Icon glyph={Camera} color="textMuted" size={24} />
            </Tile>
            <Tile
              label="Choose from library"
              isDisabled={isAdding}
              onPress={() => addPhotos('library')}
            >
              <Icon glyph={ImageGlyph} color="textMuted" size={24} />
            </Tile>
          </>
        )}
      </View>
      {deniedSource && <PermissionNotice source={deniedSource} />}
      {viewedIndex !== null && (
        <PhotoViewer
          photoIds={photoIds}
          initialIndex={viewedIndex}
          onRemove={handleRemove}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Section>
  );
}
