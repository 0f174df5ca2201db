import type { Camera, ViewfinderProps } from '@eightcount/client/src/ports/camera';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

/** Shows no picture. A code that is pasted in counts as scanned. */
function Viewfinder({ onCode }: ViewfinderProps): ReactNode {
  return (
    <View className="absolute inset-0 items-center justify-center bg-line">
      {onCode && (
        <TextInput
          aria-label="QR code"
          placeholder="Paste a QR code's text"
          value=""
          onChangeText={onCode}
          className="h-12 text-center text-ink"
        />
      )}
    </View>
  );
}

export const camera: Camera = { Viewfinder, requestAccess: async () => 'granted' };
