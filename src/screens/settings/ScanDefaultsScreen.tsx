import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Editor } from '../../components/common/Editor';
import { ProbeFields } from '../../components/newScan/ProbeFields';
import { probeSchema } from '../../core/forms/schemas';
import { useSettings } from '../../providers/SettingsProvider';

export function ScanDefaultsScreen() {
  const { t } = useTranslation();
  const [settings, updateSettings] = useSettings();
  const form = useForm({
    resolver: yupResolver(probeSchema),
    mode: 'onChange',
    defaultValues: { timeoutMs: String(settings.timeoutMs), concurrency: String(settings.concurrency) },
  });
  return (
    <Editor
      title={t('settings.scanDefaults')}
      form={form}
      onSave={({ timeoutMs, concurrency }) =>
        updateSettings({ timeoutMs: Number(timeoutMs), concurrency: Number(concurrency) })
      }
    >
      <ProbeFields control={form.control} />
    </Editor>
  );
}
