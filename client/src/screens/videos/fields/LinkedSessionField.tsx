import type { Session } from '@eightcount/contract/schemas/sessions';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Segments } from '../../../components/buttons/Segments';
import { Loaded } from '../../../components/feedback/Loaded';
import { PickerField } from '../../../components/inputs/PickerField';
import { Sheet } from '../../../components/layout/Sheet';
import { MenuGroup } from '../../../components/menus/MenuGroup';
import { ChoiceRow } from '../../../components/menus/rows';
import { useFormat } from '../../../core/format';
import type { VideoDetailsControl } from '../../../core/videoDetails';
import { localStartOf } from '../../../core/wallClock';
import { useLinkableSessions } from '../../../hooks/videos';

const TIMES = ['upcoming', 'past'] as const;

interface SheetProps {
  studioId: string | null;
  value: Session | null;
  onPick(session: Session | null): void;
  onClose(): void;
}

function SessionSheet({ studioId, value, onPick, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation('videos', { keyPrefix: 'fields' });
  const format = useFormat();
  const [when, setWhen] = useState<(typeof TIMES)[number]>('upcoming');
  const pages = useLinkableSessions({ when, studioId: studioId ?? undefined });

  return (
    <Sheet title={t('session')} isTall onClose={onClose}>
      <Segments
        options={TIMES.map((time) => ({ value: time, label: t(time) }))}
        value={when}
        onChange={(time) => setWhen(time)}
      />
      <Loaded from={pages}>
        {(sessions) => (
          <MenuGroup note={sessions.length === 0 ? t('noSessions') : undefined}>
            <ChoiceRow label={t('noSession')} isChosen={value === null} onPress={() => onPick(null)} />
            {sessions.map((session) => (
              <ChoiceRow
                key={session.id}
                label={session.title}
                detail={`${format.dayAndTime(localStartOf(session))} · ${session.studio.name}`}
                isChosen={session.id === value?.id}
                onPress={() => onPick(session)}
              />
            ))}
          </MenuGroup>
        )}
      </Loaded>
      {pages.hasNextPage && (
        <Button kind="outline" label={t('showMore')} isBusy={pages.isFetchingNextPage} onPress={pages.fetchNextPage} />
      )}
    </Sheet>
  );
}

/** Offers the studio's sessions or, without a studio, those that the user teaches. */
export function LinkedSessionField({
  control,
  studioId,
}: {
  control: VideoDetailsControl;
  studioId: string | null;
}): ReactNode {
  const { t } = useTranslation('videos', { keyPrefix: 'fields' });
  const format = useFormat();
  const { value, onChange } = useController({ control, name: 'linkedSession' }).field;
  const [isOpen, setIsOpen] = useState(false);

  function pick(session: Session | null): void {
    setIsOpen(false);
    onChange(session);
  }

  return (
    <>
      <PickerField
        label={t('session')}
        hint={t('sessionHint')}
        shown={value ? `${value.title} · ${format.dayAndTime(localStartOf(value))}` : t('noSession')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SessionSheet studioId={studioId} value={value} onPick={pick} onClose={() => setIsOpen(false)} />}
    </>
  );
}
