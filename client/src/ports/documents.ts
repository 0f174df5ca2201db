export interface PickedDocument {
  name: string;
  sizeBytes: number;
  read(): Promise<ArrayBuffer>;
}

export interface SharedFile {
  name: string;
  mimeType: 'text/csv' | 'application/json';
  bytes: Uint8Array<ArrayBuffer>;
}

/** The phone's document picker and share sheet. */
export interface Documents {
  pick(): Promise<PickedDocument | null>;
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
