import type { Question } from '../ports/dialogs';
import { usePorts } from '../providers/ports';
import { useConfirm } from './confirm';
import { showFailure } from './toast';

/** Hands `save` a picked picture's URI, or null once the user has agreed to remove theirs. */
export function usePictureActions(
  save: (uri: string | null) => void,
  removeQuestion: Omit<Question, 'cancelLabel'>,
): { pick(): Promise<void>; askToRemove(): Promise<void> } {
  const { library } = usePorts();
  const confirm = useConfirm();

  return {
    async pick() {
      const uri = await library.pickPicture().catch(showFailure);
      if (uri) save(uri);
    },
    async askToRemove() {
      if (await confirm(removeQuestion)) save(null);
    },
  };
}
