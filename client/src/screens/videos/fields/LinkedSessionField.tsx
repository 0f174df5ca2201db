import type { Session } from '@eightcount/contract/schemas/sessions';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Segments } from '../../../components/buttons/Segments';
import { PickerField } from '../../../components/inputs/PickerField';
import { Card } from '../../../components/layout/Card';
import { PagedList } from '../../../components/layout/PagedList';
import { Sheet } from '../../../components/layout/Sheet';
import { ChoiceRow } from '../../../components/menus/rows';
import { useDayHeading } from '../../../components/sessions/useDayHeading';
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

function LinkableSessionsSheet({ studioId, value, onPick, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation(['videos', 'common']);
  const format = useFormat();
  const dayHeading = useDayHeading();
  const [when, setWhen] = useState<(typeof TIMES)[number]>('upcoming');
  const pages = useLinkableSessions({ when, studioId: studioId ?? undefined });

  const noSession = (
    <Card className="px-4">
      <ChoiceRow label={t('fields.noSession')} isChosen={value === null} onPress={() => onPick(null)} />
    </Card>
  );

  return (
    <Sheet title={t('fields.session')} isTall scrolls={false} onClose={onClose}>
      <View className="px-4 py-1">
        <Segments<typeof when>
          options={TIMES.map((time) => ({ value: time, label: t(`common:${time}`) }))}
          value={when}
          onChange={setWhen}
        />
      </View>
      <PagedList
        key={when}
        from={pages}
        header={noSession}
        groupOf={dayHeading}
        renderItem={(session) => (
          <Card className="px-4">
            <ChoiceRow
              label={session.title}
              detail={`${format.time(localStartOf(session))} · ${session.studio.name}`}
              isChosen={session.id === value?.id}
              onPress={() => onPick(session)}
            />
          </Card>
        )}
        empty={{ icon: 'calendar-blank-outline', text: t('fields.noSessions') }}
      />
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
      {isOpen && (
        <LinkableSessionsSheet studioId={studioId} value={value} onPick={pick} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
