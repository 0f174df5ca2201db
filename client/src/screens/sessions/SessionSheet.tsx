import type { Session } from '@eightcount/contract/schemas/sessions';
import type { ReactNode } from 'react';
import { Sheet } from '../../components/layout/Sheet';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { SessionRow } from './SessionRow';

interface Props {
  title: string;
  sessions: Session[];
  onPick(session: Session): void;
  onClose(): void;
}

/** Asks which of a few sessions is meant. */
export function SessionSheet({ title, sessions, onPick, onClose }: Props): ReactNode {
  function pick(session: Session): void {
    onClose();
    onPick(session);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <MenuGroup>
        {sessions.map((session) => (
          <SessionRow key={session.id} session={session} onPress={() => pick(session)} />
        ))}
      </MenuGroup>
    </Sheet>
  );
}
