import type { Project } from '../projects/project';
import type { Scan } from '../scanning/scan';
import { listAddresses } from '../targets/addresses';
import { parseAddressList } from '../targets/addressList';
import { requireTarget } from '../targets/parseTarget';
import type { SavedTarget } from '../targets/savedTarget';
import type { ScanForm } from './schemas';

/** Filling in a stored target never lets a probe through to an address or port that the form leaves out. */
function withTarget(target: string, storedList: string, unticked: readonly number[], form: ScanForm) {
  const addresses = listAddresses(requireTarget(target));
  const stored = parseAddressList(storedList);
  const typed = parseAddressList(form.exclude);
  const stillProbed = addresses.filter((ip) => !(stored.ok && stored.spans.some((span) => span.covers(ip))));
  const kept = typed.ok
    ? typed.spans.filter((span) => stillProbed.some(span.covers)).map(({ input }) => input)
    : [form.exclude];
  return {
    target,
    exclude: [storedList, ...kept].filter(Boolean).join('\n'),
    unticked: [...new Set([...unticked, ...form.unticked])],
  };
}

export const lastChoices = (scan: Scan, form: ScanForm) =>
  withTarget(
    scan.targetInput,
    scan.excludeInput,
    scan.untickedPorts.map(({ port }) => port),
    form,
  );

export const targetChoices = (target: SavedTarget, project: Project | undefined, form: ScanForm) => ({
  ...withTarget(target.input, target.excludeInput, target.untickedPorts, form),
  portSetId: target.portSetId ?? project?.defaultPortSetId ?? null,
});

/** What choosing a project fills in: its port set and, unless a target is typed already, its first target. */
export function projectChoices(
  project: Project,
  targets: readonly SavedTarget[],
  form: ScanForm,
): Partial<ScanForm> {
  const first = form.target.trim() ? undefined : targets.find((target) => target.projectId === project.id);
  return {
    projectId: project.id,
    portSetId: project.defaultPortSetId,
    ...(first && targetChoices(first, project, form)),
  };
}
