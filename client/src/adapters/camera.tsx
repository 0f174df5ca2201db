import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, ViewfinderProps } from '../ports/camera';

function Viewfinder({ facing, onCode }: ViewfinderProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing={facing}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={onCode && (({ data }) => onCode(data))}
    />
  );
}

export const camera: Camera = {
  Viewfinder,
  async requestAccess() {
    const { granted, canAskAgain } = await ExpoCamera.requestCameraPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'denied' : 'blocked';
  },
};
