import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useController, useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card, RowCard } from '../../components/common/Card';
import { Editor } from '../../components/common/Editor';
import { ADDRESS_INPUT, Field } from '../../components/common/Field';
import { Loaded } from '../../components/common/Loaded';
import { Row } from '../../components/common/Row';
import { Hint, SectionTitle } from '../../components/common/SectionTitle';
import { PortSetPicker } from '../../components/portSets/PortSetPicker';
import { projectSchema, type ProjectForm } from '../../core/forms/schemas';
import { TEXT_LIMITS } from '../../core/limits';
import { portSetOrDefault, type PortSet } from '../../core/ports/portSet';
import type { Project } from '../../core/projects/project';
import type { SavedTarget } from '../../core/targets/savedTarget';
import { useCreate } from '../../hooks/useCreate';
import { useDeleteProject } from '../../hooks/useDeleteProject';
import { usePortSetName } from '../../hooks/usePortSetName';
import { usePortSets, useProjects, useTargets, useWrite } from '../../hooks/useStored';
import { useStack, type ScreenProps } from '../../navigation/routes';
import { saveProject } from '../../storage/projects';

interface Props {
  project: Project | undefined;
  targets: SavedTarget[];
  sets: PortSet[];
}

function ProjectEditor({ project, targets, sets }: Props) {
  const { t } = useTranslation();
  const stack = useStack();
  const write = useWrite();
  const nameOf = usePortSetName();
  const deleteProject = useDeleteProject();
  const [picking, setPicking] = useState(false);
  const form = useForm<ProjectForm>({
    resolver: yupResolver(projectSchema),
    defaultValues: {
      name: project?.name ?? '',
      site: project?.site ?? '',
      customer: project?.customer ?? '',
      defaultPortSetId: project?.defaultPortSetId ?? null,
      targets: targets.map(({ id, label, input }) => ({
        storedId: id,
        label: label === input ? '' : label,
        input,
      })),
    },
  });
  const { control } = form;
  const rows = useFieldArray({ control, name: 'targets' });
  const { value: portSetId, onChange: choosePortSet } = useController({
    control,
    name: 'defaultPortSetId',
  }).field;
  const createPortSet = useCreate('PortSetEditor', choosePortSet);
  const portSet = portSetOrDefault(sets, portSetId);

  const save = (values: ProjectForm) =>
    write((sql) =>
      saveProject(sql, {
        ...values,
        id: project?.id,
        site: values.site || null,
        customer: values.customer || null,
        targets: values.targets.map(({ storedId, label, input }) => ({
          id: storedId ?? undefined,
          label,
          input,
        })),
      }),
    );

  return (
    <Editor
      title={t(project ? 'project.edit' : 'project.new')}
      form={form}
      onSave={save}
      deletion={
        project && { label: t('project.delete'), run: () => deleteProject(project), leave: stack.popToTop }
      }
    >
      <Field
        control={control}
        name="name"
        label={t('common.name')}
        limit={TEXT_LIMITS.name}
        autoFocus={!project}
      />
      <Field control={control} name="site" label={t('project.site')} limit={TEXT_LIMITS.name} />
      <Field control={control} name="customer" label={t('project.customer')} limit={TEXT_LIMITS.name} />
      <RowCard>
        <Row
          icon="options-outline"
          title={t('project.defaultPortSet')}
          value={nameOf(portSet)}
          onPress={() => setPicking(true)}
        />
      </RowCard>
      <SectionTitle title={t('project.defaultTargets')} />
      <Hint>{t('project.targetsHint')}</Hint>
      {rows.fields.map(({ id }, index) => (
        <Card key={id}>
          <Field
            control={control}
            name={`targets.${index}.input`}
            label={t('project.targetNumber', { row: index + 1 })}
            limit={TEXT_LIMITS.target}
            placeholder="192.168.1.0/24"
            {...ADDRESS_INPUT}
          />
          <Field
            control={control}
            name={`targets.${index}.label`}
            label={t('project.targetLabel')}
            limit={TEXT_LIMITS.name}
          />
          <Button
            look="plain"
            compact
            tone="danger"
            label={t('project.removeTarget', { row: index + 1 })}
            onPress={() => rows.remove(index)}
          />
        </Card>
      ))}
      <Button
        look="tinted"
        icon="add"
        label={t('project.addTarget')}
        onPress={() => rows.append({ input: '', label: '', storedId: null })}
      />
      {picking && (
        <PortSetPicker
          sets={sets}
          chosen={portSet}
          onPick={({ id }) => choosePortSet(id)}
          onNew={createPortSet}
          onClose={() => setPicking(false)}
        />
      )}
    </Editor>
  );
}

export function ProjectEditorScreen({ route }: ScreenProps<'ProjectEditor'>) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  return (
    <Loaded title={t('project.title')} queries={[useProjects(), useTargets(), usePortSets()]}>
      {(projects, targets, sets) => (
        <ProjectEditor
          project={projects.find(({ id }) => id === projectId)}
          targets={targets.filter((target) => target.projectId === projectId)}
          sets={sets}
        />
      )}
    </Loaded>
  );
}
