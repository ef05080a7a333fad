import type { DeviceDetails } from './device';

function joined(kept: string | null, added: string | null, separator: string) {
  if (!kept || !added) return kept ?? added;
  const holds = (whole: string, part: string) =>
    (separator + whole + separator).includes(separator + part + separator);
  if (holds(kept, added)) return kept;
  return holds(added, kept) ? added : kept + separator + added;
}

/** Two records of one address as one. No text is lost or repeated, and "Never probe" wins. */
export const mergeDetails = (kept: DeviceDetails, added: DeviceDetails): DeviceDetails => ({
  name: joined(kept.name, added.name, ' / '),
  manufacturer: joined(kept.manufacturer, added.manufacturer, ' / '),
  note: joined(kept.note, added.note, '\n\n'),
  tags: [...new Set([...kept.tags, ...added.tags])],
  neverProbe: kept.neverProbe || added.neverProbe,
});
