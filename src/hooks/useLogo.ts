import { useQuery } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { logoFormat, logoSize, MAX_LOGO_MB, SIGNATURE_BYTES, type Logo } from '../core/reports/logo';
import { useServices } from '../providers/ServicesProvider';
import { useSettings } from '../providers/SettingsProvider';
import type { FileService } from '../services/files';

export function useLogo() {
  const { files } = useServices();
  const [{ logoUri }] = useSettings();
  return useQuery({
    queryKey: ['logo', logoUri],
    async queryFn(): Promise<Logo | null> {
      const base64 = logoUri && (await files.read(logoUri));
      return logoUri && base64 ? { fileName: logoUri, base64 } : null;
    },
    placeholderData: (previous) => previous,
  });
}

/** Lets the user pick a picture, and scales it down. Resolves to null when they cancel. */
export async function pickLogo(files: FileService): Promise<Logo | 'notPicture' | 'tooLarge' | null> {
  const picked = (await getDocumentAsync({ type: ['image/png', 'image/jpeg'] })).assets?.[0];
  if (!picked) return null;
  const format = logoFormat(await files.readStart(picked.uri, SIGNATURE_BYTES));
  if (!format) return 'notPicture';
  if ((picked.size ?? 0) > MAX_LOGO_MB * 1e6) return 'tooLarge';

  const context = ImageManipulator.manipulate(picked.uri);
  const original = await context.renderAsync();
  const scaled = await context.resize(logoSize(original)).renderAsync();
  const { base64 } = await scaled.saveAsync({
    format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: 0.9,
    base64: true,
  });
  for (const held of [context, original, scaled]) held.release();
  return base64 ? { fileName: `logo-${Date.now()}.${format}`, base64 } : 'notPicture';
}
