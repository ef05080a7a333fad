import type { Words } from '../words';
import type { TargetKind } from './target';

/** A target under a name, with what its scans leave out. */
export interface SavedTarget {
  id: string;
  projectId: string | null;
  label: string;
  input: string;
  kind: TargetKind;
  hostCount: number;
  excludeInput: string;
  /** Null stands for the project's default set. */
  portSetId: string | null;
  untickedPorts: number[];
}

/** What stands under a target's label. */
export const targetDetail = ({ label, input, hostCount }: SavedTarget, { t }: Words) =>
  [label !== input && input, t('scans.hosts', { count: hostCount })].filter(Boolean).join(' · ');
