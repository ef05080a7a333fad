import type { PropsWithChildren } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useStack } from '../../navigation/routes';
import { Button } from './Button';
import { Inline } from './Layout';
import { Page, Screen } from './Screen';

interface Props<Form extends FieldValues> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Form>;
  /** Something outside the form has changed. */
  edited?: boolean;
  onSave(values: Form): Promise<unknown>;
  /** `run` resolves to whether the user went through with it. `leave` is in place of going back. */
  deletion?: { label: string; run(): Promise<boolean>; leave?(): void };
}

/** A screen that edits one thing: Cancel and Save in the header, Delete at the foot. */
export function Editor<Form extends FieldValues>({
  title,
  form,
  edited = false,
  onSave,
  deletion,
  children,
}: Props<Form>) {
  const { t } = useTranslation();
  const stack = useStack();
  const { isDirty } = useFormState({ control: form.control });
  const liftGuard = useLeaveGuard(isDirty || edited);

  const [save] = useAction(() =>
    form.handleSubmit(async (values) => {
      await onSave(values);
      liftGuard();
      stack.goBack();
    })(),
  );
  const [remove] = useAction(async () => {
    if (!(await deletion?.run())) return;
    liftGuard();
    (deletion?.leave ?? stack.goBack)();
  });

  const headerButton = (label: string, onPress: () => void, tone: 'neutral' | 'action') => (
    <Inline>
      <Button look="plain" compact tone={tone} label={label} onPress={onPress} />
    </Inline>
  );
  return (
    <Screen
      title={title}
      leading={headerButton(t('common.cancel'), stack.goBack, 'neutral')}
      trailing={headerButton(t('common.save'), save, 'action')}
      centred
    >
      <Page>
        {children}
        {deletion && (
          <Button look="tinted" tone="danger" icon="trash-outline" label={deletion.label} onPress={remove} />
        )}
      </Page>
    </Screen>
  );
}
