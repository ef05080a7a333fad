import type { Project } from '../projects/project';
import type { HostOrder } from '../results/hostRows';
import type { Words } from '../words';

/** In points. */
export interface Paper {
  width: number;
  height: number;
}

const LETTER_REGIONS = 'US CA MX BZ CL CO CR GT NI PA PH PR SV VE'.split(' ');

export const paperFor = (region: string | null): Paper =>
  region && LETTER_REGIONS.includes(region) ? { width: 612, height: 792 } : { width: 595, height: 842 };

export type ReportTone = 'action' | 'good' | 'warning' | 'danger' | 'neutral';

export interface ReportColors {
  text: string;
  secondary: string;
  border: string;
  page: string;
  tones: Record<ReportTone, { ink: string; tint: string }>;
}

export interface Company {
  name: string | null;
  address: string | null;
  /** A data URI. */
  logo: string | null;
}

export interface ReportOptions {
  words: Words;
  colors: ReportColors;
  paper: Paper;
  order: HostOrder;
  cover: boolean;
  company: Company | null;
  projects: readonly Project[];
  createdAt: number;
}
