import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/common/Card';
import { Chip, ChipRow } from '../../components/common/Chip';
import { Editor } from '../../components/common/Editor';
import { Field } from '../../components/common/Field';
import { Loaded } from '../../components/common/Loaded';
import { Notice } from '../../components/common/Notice';
import { Row } from '../../components/common/Row';
import { Hint } from '../../components/common/SectionTitle';
import { NO_DETAILS } from '../../core/devices/device';
import { deviceForm, deviceSchema, splitTags, type DeviceForm } from '../../core/forms/schemas';
import { TEXT_LIMITS } from '../../core/limits';
import { suggestions } from '../../core/results/search';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useProjectName } from '../../hooks/useProjectName';
import { useDevice, useManufacturers, useWrite } from '../../hooks/useStored';
import type { ScreenProps, StackRoutes } from '../../navigation/routes';
import { saveDevice } from '../../storage/devices';

function DeviceEditor({
  projectId,
  ip,
  field,
  stored,
}: StackRoutes['DeviceEditor'] & { stored: DeviceForm }) {
  const { t } = useTranslation();
  const write = useWrite();
  const projectName = useProjectName();
  const { locked, gate } = usePremiumGate();
  const form = useForm({
    resolver: yupResolver(deviceSchema(stored)),
    mode: 'onChange',
    defaultValues: stored,
  });
  const { control } = form;
  const offered = suggestions(useManufacturers().data ?? [], useWatch({ control, name: 'manufacturer' }));
  const input = (name: keyof DeviceForm, limit: number) => ({
    control,
    name,
    limit,
    label: t(`device.${name}`),
    autoFocus: field === name,
  });

  const save = ({ name, manufacturer, tags, note }: DeviceForm) =>
    write((sql) =>
      saveDevice(
        sql,
        { projectId, ip },
        { name: name || null, manufacturer: manufacturer || null, tags: splitTags(tags), note: note || null },
      ),
    );

  return (
    <Editor title={ip} form={form} onSave={save}>
      <Notice
        tone="action"
        text={projectId ? t('device.inProject', { project: projectName(projectId) }) : t('device.inUnfiled')}
      />
      <Field {...input('name', TEXT_LIMITS.name)} hint={<Hint>{t('device.nameHint')}</Hint>} />
      <Field {...input('manufacturer', TEXT_LIMITS.name)} autoCapitalize="words" />
      {offered.length > 0 && (
        <ChipRow>
          {offered.map((name) => (
            <Chip
              key={name}
              label={name}
              onPress={() => form.setValue('manufacturer', name, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </ChipRow>
      )}
      <Field
        {...input('tags', TEXT_LIMITS.tags)}
        autoCapitalize="none"
        hint={<Hint>{t('device.tagsHint')}</Hint>}
      />
      {locked ? (
        <RowCard>
          <Row
            icon="document-text-outline"
            title={t('device.note')}
            detail={stored.note}
            locked
            onPress={() => gate(() => form.setFocus('note'))}
          />
        </RowCard>
      ) : (
        <Field {...input('note', TEXT_LIMITS.note)} multiline />
      )}
    </Editor>
  );
}

export function DeviceEditorScreen({ route: { params } }: ScreenProps<'DeviceEditor'>) {
  return (
    <Loaded title={params.ip} queries={[useDevice(params.projectId, params.ip)]}>
      {(device) => <DeviceEditor {...params} stored={deviceForm(device ?? NO_DETAILS)} />}
    </Loaded>
  );
}
