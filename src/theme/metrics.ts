export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;

export const radius = { control: 8, card: 12, chip: 20, header: 20 } as const;

export const TOUCH_TARGET = 48;

/** Keeps content readable on a tablet. */
export const column = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;
