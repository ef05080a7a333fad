export interface FileService {
  /** The first bytes of a file that the document picker returned. */
  readStart(uri: string, length: number): Promise<Uint8Array>;
  /** Kept files are known by name alone, since iOS moves the app's folder on update. */
  keep(name: string, base64: string): Promise<void>;
  /** A kept file as base64, or null when there is none of that name. */
  read(name: string): Promise<string | null>;
  remove(name: string): Promise<void>;
}
