/** What the demo panel can do to the plant. */
export const CONDITION_LABELS = {
  laterVisit: 'Later visit',
  networkDown: 'Drop the network',
  radioShadow: 'Radio shadow',
  otherAddress: 'Give the phone another address',
  permissionDenied: 'Deny local network permission',
};

export type Conditions = Partial<Record<keyof typeof CONDITION_LABELS, boolean>>;
