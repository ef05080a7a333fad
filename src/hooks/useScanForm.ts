import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from '../components/common/Toasts';
import { projectChoices, targetChoices } from '../core/forms/scanChoices';
import { scanSchema, type ScanForm } from '../core/forms/schemas';
import { DEFAULT_PORT_SET_ID } from '../core/ports/portSet';
import type { Project } from '../core/projects/project';
import type { SavedTarget } from '../core/targets/savedTarget';
import type { StackRoutes } from '../navigation/routes';
import { useServices } from '../providers/ServicesProvider';
import { useSettings } from '../providers/SettingsProvider';
import { listProjects } from '../storage/projects';
import { listTargets } from '../storage/targets';
import { useAppSelector } from '../store';
import { useAction } from './useAction';

/** The form of New scan, and what a project or a saved target fills into it. */
export function useScanForm(
  opening: StackRoutes['NewScan'],
  projects: readonly Project[],
  targets: readonly SavedTarget[],
) {
  const { t } = useTranslation();
  const { database } = useServices();
  const [settings] = useSettings();
  const premium = useAppSelector((state) => state.premium.active);

  const blank: ScanForm = {
    target: '',
    exclude: '',
    projectId: null,
    portSetId: null,
    unticked: [],
    includedMarks: [],
    timeoutMs: String(settings.timeoutMs),
    concurrency: String(settings.concurrency),
  };
  const project = projects.find(({ id }) => id === opening.projectId);
  const offered = targets.filter(({ id }) => !opening.targetId || id === opening.targetId);
  const form = useForm<ScanForm>({
    resolver: yupResolver(scanSchema),
    mode: 'onChange',
    defaultValues: { ...blank, ...(project && projectChoices(project, offered, blank)) },
  });
  const values = useWatch({ control: form.control }) as ScanForm;

  function fill(choices: Partial<ScanForm>) {
    for (const name of Object.keys(choices) as (keyof ScanForm)[]) {
      form.setValue(name, choices[name] ?? null, { shouldValidate: true });
    }
  }

  // Read afresh, since the project may have been made a moment ago.
  const [pickProject] = useAction(async (projectId: string | null) => {
    const picked = (await database.read(listProjects)).find(({ id }) => id === projectId);
    fill(
      picked
        ? projectChoices(picked, await database.read(listTargets), form.getValues())
        : { projectId: null },
    );
  });

  function pickTarget(target: SavedTarget) {
    const projectId = target.projectId ?? values.projectId;
    const choices = targetChoices(
      target,
      projects.find(({ id }) => id === projectId),
      form.getValues(),
    );
    if (premium) return fill({ ...choices, projectId });
    if (choices.portSetId && choices.portSetId !== DEFAULT_PORT_SET_ID)
      toast(t('savedTargets.setLocked'), 'warning');
    fill({ ...choices, portSetId: null });
  }

  return { form, values, fill, pickProject, pickTarget };
}
