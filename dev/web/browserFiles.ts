import type { DocumentFile, DocumentService } from '../../src/services/documents';
import type { FileService } from '../../src/services/files';
import type { Relay } from './relayClient';

const kept = () => caches.open('files');

export const browserFiles: FileService = {
  async readStart(uri, length) {
    const blob = await (await fetch(uri)).blob();
    return new Uint8Array(await blob.slice(0, length).arrayBuffer());
  },
  keep: async (name, base64) => (await kept()).put(`/${name}`, new Response(base64)),
  read: async (name) => (await (await kept()).match(`/${name}`))?.text() ?? null,
  remove: async (name) => void (await (await kept()).delete(`/${name}`)),
};

const asFile = (content: BlobPart, fileName: string, mimeType: DocumentFile['mimeType']): DocumentFile => ({
  uri: URL.createObjectURL(new Blob([content], { type: mimeType })),
  fileName,
  mimeType,
});

/** The relay prints, and a download stands in for the share sheet. */
export const browserDocuments = (relay: Relay): DocumentService => ({
  async printPdf(job) {
    const bytes = Uint8Array.from(atob(await relay('print', job)), (byte) => byte.charCodeAt(0));
    return asFile(bytes, job.fileName, 'application/pdf');
  },
  writeCsv: async (text, fileName) => asFile(text, fileName, 'text/csv'),
  async share({ uri, fileName }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
    URL.revokeObjectURL(uri);
  },
});
