import { yupResolver } from '@hookform/resolvers/yup';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { nameSchema } from '../../core/forms/schemas';
import { TEXT_LIMITS } from '../../core/limits';
import { useAction } from '../../hooks/useAction';
import { useConfirmDiscard } from '../../hooks/useConfirm';
import { Button } from './Button';
import { DialogContent, DialogFrame } from './Dialog';
import { Field } from './Field';

interface Props {
  title: string;
  initial: string;
  onSave(name: string): Promise<unknown>;
  onClose(): void;
}

function NameForm({ title, initial, onSave, onClose, onEdit }: Props & { onEdit(text: string): void }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(nameSchema),
    mode: 'onChange',
    defaultValues: { name: initial },
  });
  const [save] = useAction(() =>
    handleSubmit(async ({ name }) => {
      await onSave(name);
      onClose();
    })(),
  );
  return (
    <DialogContent
      title={title}
      actions={
        <>
          <Button look="plain" label={t('common.cancel')} onPress={onClose} />
          <Button label={t('common.save')} onPress={save} />
        </>
      }
    >
      <Field
        control={control}
        name="name"
        label={t('common.name')}
        limit={TEXT_LIMITS.name}
        autoFocus
        selectTextOnFocus
        onChangeText={onEdit}
        onSubmitEditing={save}
      />
    </DialogContent>
  );
}

export function NameDialog(props: Props) {
  const confirmDiscard = useConfirmDiscard();
  const edited = useRef(false);

  /** Back or a tap beside the dialog may be a slip, unlike Cancel. */
  async function dismiss() {
    if (!edited.current || (await confirmDiscard())) props.onClose();
  }

  return (
    <DialogFrame onClose={dismiss}>
      <NameForm {...props} onEdit={(text) => (edited.current = text !== props.initial)} />
    </DialogFrame>
  );
}
