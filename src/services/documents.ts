export interface DocumentFile {
  uri: string;
  fileName: string;
  mimeType: 'application/pdf' | 'text/csv';
}

export interface PrintJob {
  html: string;
  /** The paper's size in points. The HTML brings its own margins. */
  width: number;
  height: number;
  fileName: string;
}

export interface DocumentService {
  printPdf(job: PrintJob): Promise<DocumentFile>;
  writeCsv(text: string, fileName: string): Promise<DocumentFile>;
  /** Opens the share sheet. Resolves the same way when the user cancels. */
  share(file: DocumentFile): Promise<void>;
}
