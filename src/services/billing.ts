export interface BillingPackage {
  id: string;
  /** Title and price are the store's own words, in the user's language and currency. */
  title: string;
  price: string;
}

export interface Entitlement {
  active: boolean;
  /** Milliseconds since 1970. */
  verifiedAt: number;
}

/** The app store's billing. Every method rejects when the store can't be reached or refuses. */
export interface Billing {
  getPackages(): Promise<BillingPackage[]>;
  /** Resolves as not active when the user cancels. */
  purchase(packageId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
