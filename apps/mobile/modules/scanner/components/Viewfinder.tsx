import { CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import Flashlight from 'lucide-react-native/icons/flashlight';
import ImageGlyph from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { PALETTES } from '@/shared/theme/palettes';
import { ThemeScope } from '@/shared/theme/ThemeScope';

import type { LabelReading } from '../hooks/useLabelReading';
import { ReadingErrorNotice } from './ReadingErrorNotice';

interface ShutterProps {
  isDisabled: boolean;
  isBusy: boolean;
  onPress: () => void;
}

function Shutter({ isDisabled, isBusy, onPress }: ShutterProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label="Take a photo of the label"
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className="h-20 w-20 rounded-full border-4 border-white p-1 active:opacity-70"
    >
      <View className="flex-1 items-center justify-center rounded-full bg-white">
        {isBusy && <ActivityIndicator color={PALETTES.light.primary} />}
      </View>
    </Pressable>
  );
}

interface ViewfinderProps {
  /** False while the system still asks for permission. */
  isCameraAllowed: boolean;
  reading: LabelReading;
  onCameraError: () => void;
  onClose: () => void;
}

export function Viewfinder({
  isCameraAllowed,
  reading,
  onCameraError,
  onClose,
}: ViewfinderProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const cameraRef = useRef<CameraView>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const capture = async (): Promise<string | undefined> =>
    (await cameraRef.current?.takePictureAsync({ shutterSound: false }))?.uri;

  return (
    <ThemeScope themeName="dark" className="flex-1 bg-black">
      <StatusBar style="light" />
      {isCameraAllowed && (
        <CameraView
          ref={cameraRef}
          facing="back"
          enableTorch={isTorchOn}
          onCameraReady={() => setIsCameraReady(true)}
          onMountError={onCameraError}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View
        className="flex-1 gap-4 px-4"
        style={{ paddingTop: top + 8, paddingBottom: bottom + 16 }}
      >
        <IconButton glyph={X} label="Close scanner" onPress={onClose} />
        <View className="mx-4 flex-1 rounded-panel border-[3px] border-white" />
        <ReadingErrorNotice errorCode={reading.errorCode} />
        <View aria-live="polite" className="self-center rounded-full bg-background px-4 py-2">
          <AppText variant="control" className="text-center">
            {reading.isReading
              ? 'Reading the label on your phone…'
              : 'Fit the ingredients in the frame'}
          </AppText>
        </View>
        <View className="flex-row items-center justify-evenly">
          <IconButton
            glyph={ImageGlyph}
            label="Choose from library"
            onPress={reading.readFromLibrary}
          />
          <Shutter
            isDisabled={!isCameraReady}
            isBusy={reading.isReading}
            onPress={() => reading.readCapture(capture)}
          />
          <IconButton
            glyph={Flashlight}
            label={isTorchOn ? 'Turn the light off' : 'Turn the light on'}
            color={isTorchOn ? 'onAccent' : 'text'}
            fill={isTorchOn ? 'accent' : 'muted'}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
    </ThemeScope>
  );
}
