/** A device marked "Never probe". */
export interface Mark {
  ip: string;
  projectId: string | null;
}

/** The marks that concern a scan: its project's or, for an unfiled scan, those of every project. */
export const marksFor = (marks: readonly Mark[], projectId: string | null) =>
  marks.filter((mark) => projectId === null || mark.projectId === projectId);

/** The addresses that marks keep out of a scan. Only another project's mark can be overridden. */
export function markedAddresses(
  marks: readonly Mark[],
  scan: { projectId: string | null; includedMarks: readonly string[] },
): Set<string> {
  const binding = marksFor(marks, scan.projectId).filter(
    (mark) => mark.projectId === scan.projectId || !scan.includedMarks.includes(mark.ip),
  );
  return new Set(binding.map((mark) => mark.ip));
}
