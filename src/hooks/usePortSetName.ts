import { useTranslation } from 'react-i18next';
import type { PortSet } from '../core/ports/portSet';

/** The built-in set is named in the user's language. */
export function usePortSetName() {
  const { t } = useTranslation();
  return (set: PortSet) => (set.builtIn ? t('portSet.default') : set.name);
}
