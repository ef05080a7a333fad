import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Editor } from '../../components/common/Editor';
import { Field, FieldError } from '../../components/common/Field';
import { Wrap } from '../../components/common/Layout';
import { Loaded } from '../../components/common/Loaded';
import { SectionTitle } from '../../components/common/SectionTitle';
import { CatalogueSheet } from '../../components/portSets/CatalogueSheet';
import { PortRow } from '../../components/portSets/PortRow';
import { portSetSchema, type PortSetForm } from '../../core/forms/schemas';
import { TEXT_LIMITS } from '../../core/limits';
import { MAX_PORTS, type PortSet } from '../../core/ports/portSet';
import { useConfirm } from '../../hooks/useConfirm';
import { usePortSetName } from '../../hooks/usePortSetName';
import { usePortSets, useWrite } from '../../hooks/useStored';
import { problemText } from '../../i18n/problems';
import type { ScreenProps } from '../../navigation/routes';
import { deletePortSet, savePortSet } from '../../storage/portSets';

function PortSetEditor({ source, copy }: { source: PortSet | undefined; copy?: boolean }) {
  const { t } = useTranslation();
  const write = useWrite();
  const confirm = useConfirm();
  const nameOf = usePortSetName();
  const [browsing, setBrowsing] = useState(false);
  const stored = copy ? undefined : source;
  const form = useForm<PortSetForm>({
    resolver: yupResolver(portSetSchema),
    defaultValues: {
      name: source && copy ? t('portSet.copyName', { name: nameOf(source) }) : (source?.name ?? ''),
      entries: source?.entries.map(({ port, label }) => ({ port: String(port), label })) ?? [],
    },
  });
  const { control, getValues, setValue, formState } = form;
  const rows = useFieldArray({ control, name: 'entries' });
  const countError = formState.errors.entries?.root?.message ?? formState.errors.entries?.message;

  const save = ({ name, entries }: PortSetForm) =>
    write((sql) =>
      savePortSet(sql, {
        id: stored?.id,
        name,
        entries: entries.map(({ port, label }) => ({ port: Number(port), label })),
      }),
    );

  async function remove({ id, name }: PortSet) {
    const sure = await confirm(
      t('common.deleteNamed', { name }),
      t('portSet.deleteBody'),
      t('common.delete'),
    );
    if (sure) await write((sql) => deletePortSet(sql, id));
    return sure;
  }

  return (
    <Editor
      title={t(stored ? 'portSet.edit' : 'portSet.new')}
      form={form}
      onSave={save}
      deletion={stored && { label: t('portSet.delete'), run: () => remove(stored) }}
    >
      <Field
        control={control}
        name="name"
        label={t('common.name')}
        limit={TEXT_LIMITS.name}
        autoFocus={!source}
      />
      <SectionTitle title={t('portSet.portsOf', { amount: rows.fields.length, max: MAX_PORTS })} />
      {rows.fields.map(({ id }, index) => (
        <PortRow
          key={id}
          control={control}
          getValues={getValues}
          setValue={setValue}
          index={index}
          onRemove={rows.remove}
        />
      ))}
      {countError && <FieldError text={problemText(t, countError)} />}
      <Wrap>
        <Button
          look="tinted"
          icon="add"
          label={t('portSet.addPort')}
          disabled={rows.fields.length >= MAX_PORTS}
          onPress={() => rows.append({ port: '', label: '' })}
        />
        <Button
          look="tinted"
          icon="book-outline"
          label={t('portSet.catalogue')}
          onPress={() => setBrowsing(true)}
        />
      </Wrap>
      {browsing && <CatalogueSheet control={control} rows={rows} onClose={() => setBrowsing(false)} />}
    </Editor>
  );
}

export function PortSetEditorScreen({ route: { params } }: ScreenProps<'PortSetEditor'>) {
  const { t } = useTranslation();
  return (
    <Loaded title={t('portSet.title')} queries={[usePortSets()]}>
      {(sets) => <PortSetEditor source={sets.find(({ id }) => id === params.portSetId)} copy={params.copy} />}
    </Loaded>
  );
}
