export interface FileUpload {
  uri: string;
  url: string;
  headers: Record<string, string>;
  /** Form fields beside the part named `file`. */
  fields?: Record<string, string>;
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Large files, which never pass through JavaScript's memory. */
export interface Files {
  /** The phone may clear a picked file away when it needs the room. */
  exists(uri: string): boolean;
  upload(upload: FileUpload): Promise<{ status: number; body: string }>;
  /** Keeps a file under `name`, and gives its size in bytes. */
  download(url: string, name: string): Promise<number>;
  /** Ask each time: iOS moves an app's folders when it updates. Null if the file is gone. */
  uriOfDownload(name: string): string | null;
  removeDownload(name: string): void;
}
