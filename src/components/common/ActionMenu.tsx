import { useState, type ComponentProps } from 'react';
import { IconButton } from './Button';
import { Row } from './Row';
import { closing, Sheet } from './Sheet';

interface Props {
  /** Names the button and titles the sheet. */
  label: string;
  actions: (Pick<ComponentProps<typeof Row>, 'title' | 'icon' | 'tone' | 'locked'> & { run(): unknown })[];
}

/** The "…" button of a header, and its sheet. */
export function ActionMenu({ label, actions }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={label} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          {actions.map(({ run, ...row }) => (
            <Row key={row.title} {...row} immediate onPress={closing(() => setOpen(false), run)} />
          ))}
        </Sheet>
      )}
    </>
  );
}
