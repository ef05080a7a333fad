export interface ResolvedName {
  name: string;
  source: 'reverseDns' | 'mdns';
}

export interface NameResolver {
  /** Resolves to null when the address has no name. */
  lookup(ip: string): Promise<ResolvedName | null>;
}
