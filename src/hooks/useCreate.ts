import { useStack } from '../navigation/routes';
import { useServices } from '../providers/ServicesProvider';
import { listPortSets } from '../storage/portSets';
import { listProjects } from '../storage/projects';
import { useOnReturn } from './useOnReturn';

const LISTS = { ProjectEditor: listProjects, PortSetEditor: listPortSets };

/** For a picker's "New" row: returns a function that opens an editor and, on return, picks what was made there. */
export function useCreate(editor: keyof typeof LISTS, onMade: (id: string) => void) {
  const { database } = useServices();
  const stack = useStack();
  const onReturn = useOnReturn();
  const ids = async () => (await database.read<{ id: string }[]>(LISTS[editor])).map(({ id }) => id);

  return async () => {
    const before = await ids();
    onReturn(async () => {
      const made = (await ids()).find((id) => !before.includes(id));
      if (made) onMade(made);
    });
    stack.navigate(editor, {});
  };
}
