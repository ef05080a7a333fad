import { array, number, object, string, type InferType } from 'yup';
import type { DeviceDetails } from '../devices/device';
import { TEXT_LIMITS } from '../limits';
import { MAX_PORTS } from '../ports/portSet';
import {
  addressListField,
  optionalText,
  portField,
  probeFields,
  problem,
  requiredText,
  targetField,
} from './fields';

export const nameSchema = object({ name: requiredText() });

export const probeSchema = object(probeFields);

export const companySchema = object({
  name: optionalText(),
  address: optionalText(TEXT_LIMITS.companyAddress),
});

export const scanSchema = object({
  ...probeFields,
  target: targetField,
  exclude: addressListField,
  projectId: string().nullable().defined(),
  portSetId: string().nullable().defined(),
  unticked: array(number().defined()).defined(),
  includedMarks: array(string().defined()).defined(),
});
export type ScanForm = InferType<typeof scanSchema>;

export const projectSchema = object({
  name: requiredText(),
  site: optionalText(),
  customer: optionalText(),
  defaultPortSetId: string().nullable().defined(),
  targets: array(
    object({ storedId: string().nullable().defined(), label: optionalText(), input: targetField }),
  ).defined(),
});
export type ProjectForm = InferType<typeof projectSchema>;

/** The error goes on the row that repeats a port, not on the first to name it. */
const uniquePort = portField.test(
  'unique',
  problem({ key: 'fields.duplicatePort' }),
  (port, { path, from }) => {
    const rows = (from?.[1]?.value.entries ?? []) as { port: string }[];
    const above = rows.slice(0, Number(/\d+/.exec(path)));
    return !/^\d+$/.test(port) || !above.some((row) => portField.cast(row.port) === port);
  },
);

const portCount = problem({ key: 'fields.portCount', values: { max: MAX_PORTS } });

export const portSetSchema = object({
  name: requiredText(),
  entries: array(object({ port: uniquePort, label: requiredText(TEXT_LIMITS.portLabel) }))
    .defined()
    .min(1, portCount)
    .max(MAX_PORTS, portCount),
});
export type PortSetForm = InferType<typeof portSetSchema>;

/** Tags as typed, each once whatever its case. */
export function splitTags(typed: string): string[] {
  const tags = typed.split(/[,;，、\n]/).map((tag) => tag.trim().replace(/\s+/g, ' '));
  return tags.filter(
    (tag, index) => tag && tags.findIndex((other) => other.toLowerCase() === tag.toLowerCase()) === index,
  );
}

export const deviceForm = ({ name, manufacturer, tags, note }: DeviceDetails) => ({
  name: name ?? '',
  manufacturer: manufacturer ?? '',
  tags: tags.join(', '),
  note: note ?? '',
});
export type DeviceForm = ReturnType<typeof deviceForm>;

/** Merging two devices can take a text past its limit. It may then stay as long as it is. */
export const deviceSchema = (stored: DeviceForm) =>
  object({
    name: optionalText(Math.max(TEXT_LIMITS.name, stored.name.length)),
    manufacturer: optionalText(Math.max(TEXT_LIMITS.name, stored.manufacturer.length)),
    tags: optionalText(Math.max(TEXT_LIMITS.tags, stored.tags.length)).test(
      'tag',
      problem({ key: 'fields.tagTooLong', values: { max: TEXT_LIMITS.tag } }),
      (typed) => splitTags(typed).every((tag) => tag.length <= TEXT_LIMITS.tag),
    ),
    note: optionalText(Math.max(TEXT_LIMITS.note, stored.note.length)),
  });
