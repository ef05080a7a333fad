export interface PortEntry {
  port: number;
  label: string;
}

export interface PortSet {
  id: string;
  name: string;
  builtIn: boolean;
  createdAt: number;
  entries: PortEntry[];
}

export const DEFAULT_PORT_SET_ID = '00000000-0000-4000-8000-000000000000';

export const MAX_PORTS = 64;

export const portText = ({ port, label }: PortEntry) => `${port} ${label}`;

/** A set that is gone, like no choice at all, means Default. */
export function portSetOrDefault(sets: readonly PortSet[], id: string | null): PortSet {
  const set = sets.find((other) => other.id === id) ?? sets.find(({ builtIn }) => builtIn);
  if (!set) throw new Error('The Default port set is missing');
  return set;
}
