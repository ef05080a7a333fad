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
