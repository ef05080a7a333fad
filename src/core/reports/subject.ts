import dayjs from 'dayjs';
import type { Project } from '../projects/project';
import type { ScanRecord } from '../results/hostRows';
import { scanTitle } from '../scanning/summary';

/** Letters of up to four bytes each must fit a file name of 255 bytes. */
const LONGEST_STEM = 55;

/** The project that all of these scans are in, if there is one. */
export const sharedProject = (records: readonly ScanRecord[], projects: readonly Project[]) =>
  projects.find(({ id }) => records.every(({ scan }) => scan.projectId === id));

/** A file name without its ending: the project, or else the only scan, then the date. */
export function fileStem(
  records: readonly ScanRecord[],
  projects: readonly Project[],
  createdAt: number,
  kind = '',
): string {
  const only = records.length === 1 ? records[0] : undefined;
  const subject = sharedProject(records, projects)?.name ?? (only ? scanTitle(only.scan) : '');
  const plain = [...subject.normalize('NFC').replace(/[^\p{L}\p{M}\p{N}.]+/gu, '-')]
    .slice(0, LONGEST_STEM)
    .join('');
  return [plain.replace(/^[-.]+|[-.]+$/g, '') || 'Portcall', kind, dayjs(createdAt).format('YYYY-MM-DD')]
    .filter(Boolean)
    .join('-');
}
