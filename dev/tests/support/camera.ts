import { fireEvent, screen } from '@testing-library/react-native';

/** Holds a QR code in front of the camera, which reports it once. */
export async function showCode(text: string) {
  fireEvent(await screen.findByLabelText('back camera'), 'code', text);
}
