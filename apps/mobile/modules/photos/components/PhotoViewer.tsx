import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FullScreenModal } from '@/shared/components/FullScreenModal';
import { IconButton } from '@/shared/components/IconButton';
import { ScreenHeader } from '@/shared/components/ScreenHeader';

import { Photo } from './Photo';

const MAX_ZOOM_SCALE = 4;

interface PhotoViewerProps {
  photoIds: string[];
  initialIndex: number;
  onRemove: (photoId: string) => void;
  onClose: () => void;
}

export function PhotoViewer({
  photoIds,
  initialIndex,
  onRemove,
  onClose,
}: PhotoViewerProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const photoId = photoIds[index];
  if (!photoId) return null;

  const title = `Photo ${index + 1} of ${photoIds.length}`;
  const moveBy = (step: number): void =>
    setIndex((index + step + photoIds.length) % photoIds.length);
  const removeButton = (
    <IconButton
      glyph={Trash2}
      label="Remove photo"
      color="rose"
      onPress={() => onRemove(photoId)}
    />
  );

  return (
    <FullScreenModal
      animationType="fade"
      themeName="dark"
      className="bg-background"
      onClose={onClose}
    >
      <StatusBar style="light" />
      <View className="flex-1" style={{ paddingTop: top, paddingBottom: bottom }}>
        <ScreenHeader title={title} exitKind="close" onExit={onClose} action={removeButton} />
        <ScrollView
          key={photoId}
          maximumZoomScale={MAX_ZOOM_SCALE}
          contentContainerClassName="flex-1"
        >
          <Photo photoId={photoId} label={title} variant="full" />
        </ScrollView>
        {photoIds.length > 1 && (
          <View className="flex-row justify-center gap-6 py-4">
            <IconButton glyph={ChevronLeft} label="Previous photo" onPress={() => moveBy(-1)} />
            <IconButton glyph={ChevronRight} label="Next photo" onPress={() => moveBy(1)} />
          </View>
        )}
      </View>
    </FullScreenModal>
  );
}
