import { marksFor, type Mark } from '../devices/marks';
import type { PortSet } from '../ports/portSet';
import type { ScanRequest } from '../scanning/scan';
import { compareAddresses, listAddresses } from '../targets/addresses';
import { parseAddressList } from '../targets/addressList';
import { leftOutAddresses } from '../targets/leftOut';
import { parseTarget } from '../targets/parseTarget';
import { probeSchema, type ScanForm } from './schemas';

/** What the form's addresses come to, as far as they can be read. */
export function planAddresses(
  form: Pick<ScanForm, 'target' | 'exclude' | 'projectId' | 'includedMarks'>,
  allMarks: readonly Mark[],
) {
  const reading = parseTarget(form.target);
  const list = parseAddressList(form.exclude);
  const target = reading.ok ? reading.target : null;
  const addresses = target ? listAddresses(target) : [];
  const leftOut = target
    ? leftOutAddresses(target, { ...form, excludeInput: list.ok ? form.exclude : '' }, allMarks)
    : [];
  return {
    target,
    problem: reading.ok ? null : reading.problem,
    listReadable: list.ok,
    leftOut: leftOut.length,
    hosts: addresses.length - leftOut.length,
    /** Items of the list that leave nothing out, which may be slips. */
    idleItems:
      target && list.ok
        ? list.spans.filter((span) => !addresses.some(span.covers)).map(({ input }) => input)
        : [],
    marks: marksFor(allMarks, form.projectId)
      .filter(({ ip }) => !target || addresses.includes(ip))
      .sort((a, b) => compareAddresses(a.ip, b.ip)),
  };
}
export type AddressPlan = ReturnType<typeof planAddresses>;

/** Takes a form that has passed its schema. */
export const scanRequest = (form: ScanForm, portSet: PortSet): ScanRequest => ({
  projectId: form.projectId,
  name: '',
  targetInput: form.target,
  portsSnapshot: portSet.entries.filter(({ port }) => !form.unticked.includes(port)),
  untickedPorts: portSet.entries.filter(({ port }) => form.unticked.includes(port)),
  excludeInput: form.exclude,
  includedMarks: form.projectId === null ? form.includedMarks : [],
  timeoutMs: Number(form.timeoutMs),
  concurrency: Number(form.concurrency),
});

/** The form's timeout and concurrency, or null while either is unusable. */
export function probeSettings(form: ScanForm) {
  if (!probeSchema.isValidSync(form)) return null;
  const { timeoutMs, concurrency } = probeSchema.cast(form);
  return { timeoutMs: Number(timeoutMs), concurrency: Number(concurrency) };
}
