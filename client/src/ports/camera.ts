import type { ComponentType } from 'react';

/** Once it is `blocked`, only the phone's settings can allow it. */
export type CameraAccess = 'granted' | 'denied' | 'blocked';

export interface ViewfinderProps {
  facing: 'front' | 'back';
  /** Called with a QR code's text, again and again while the code is in view. */
  onCode?: (text: string) => void;
}

export interface Camera {
  requestAccess(): Promise<CameraAccess>;
  /** Fills its parent, and records nothing. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
