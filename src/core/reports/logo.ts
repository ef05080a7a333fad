/** Sharp at the size that the cover prints it. */
const LARGEST = { width: 960, height: 480 };

export const MAX_LOGO_MB = 40;

const SIGNATURES = { png: [0x89, 0x50, 0x4e, 0x47], jpeg: [0xff, 0xd8, 0xff] };
export const SIGNATURE_BYTES = 4;

/** A picture's format by its first bytes, whatever the file is called. */
export const logoFormat = (start: Uint8Array) =>
  (['png', 'jpeg'] as const).find((format) =>
    SIGNATURES[format].every((byte, index) => start[index] === byte),
  );

export function logoSize({ width, height }: { width: number; height: number }) {
  const scale = Math.min(1, LARGEST.width / width, LARGEST.height / height);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export interface Logo {
  /** Ends in the picture's format. */
  fileName: string;
  base64: string;
}

export const logoDataUri = ({ fileName, base64 }: Logo) =>
  `data:image/${fileName.split('.').pop()};base64,${base64}`;
