/** The most characters that each text field takes. */
export const TEXT_LIMITS = {
  name: 80,
  portLabel: 32,
  tag: 40,
  tags: 400,
  note: 2000,
  target: 100,
  addressList: 4000,
  search: 200,
  companyAddress: 400,
} as const;
