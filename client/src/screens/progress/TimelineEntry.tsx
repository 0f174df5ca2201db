import type { ProgressEntry } from '@eightcount/contract/schemas/progress';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Card } from '../../components/layout/Card';
import { Icon, type IconName } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { useConfirm } from '../../core/confirm';
import { useFormat } from '../../core/format';
import { wallClock } from '../../core/wallClock';
import { useDeleteNote } from '../../hooks/progress';
import { Stars } from './Stars';
import { VideoLink } from './VideoLink';

interface Props {
  entry: ProgressEntry;
}

function EntryHead({ entry, icon, children }: Props & { icon: IconName; children: ReactNode }): ReactNode {
  const format = useFormat();
  return (
    <View className="shrink grow flex-row items-center gap-3">
      <View className="h-12 w-12 items-center justify-center rounded-full bg-panel">
        <Icon name={icon} />
      </View>
      <View className="flex-1">
        <Text variant="caption">{format.day(wallClock(entry.at))}</Text>
        {children}
      </View>
    </View>
  );
}

function ClassEntry({ entry }: Props): ReactNode {
  const { t } = useTranslation(['progress', 'common']);
  return (
    <>
      <EntryHead entry={entry} icon="human-female-dance">
        <Text variant="strong">{entry.session?.title}</Text>
        <Text variant="detail">
          {entry.session?.studioName} · {t('common:minutes', { count: entry.minutes })}
        </Text>
      </EntryHead>
      {entry.videos.map((video) => (
        <VideoLink key={video.id} video={video} detail={t('practiseThis')} />
      ))}
    </>
  );
}

function PracticeEntry({ entry }: Props): ReactNode {
  const { t } = useTranslation('progress');
  const [video] = entry.videos;
  return (
    <>
      <EntryHead entry={entry} icon="repeat">
        <Text variant="strong">
          {entry.minutes > 0 ? t('practised', { count: entry.minutes }) : t('practisedBriefly')}
        </Text>
        {!video && <Text variant="detail">{t('videoGone')}</Text>}
      </EntryHead>
      {video && <VideoLink video={video} detail={t('practiseAgain')} />}
    </>
  );
}

function NoteEntry({ entry }: Props): ReactNode {
  const { t } = useTranslation(['progress', 'common']);
  const { navigate } = useNavigation();
  const confirm = useConfirm();
  const deleteNote = useDeleteNote();

  async function askAndDelete(): Promise<void> {
    const question = {
      title: t('note.deleteTitle'),
      message: t('note.deleteMessage'),
      confirmLabel: t('common:delete'),
    };
    if (await confirm(question)) deleteNote.mutate(entry.id);
  }

  return (
    <>
      <View className="-mr-3 flex-row items-center">
        <EntryHead entry={entry} icon="note-text-outline">
          <Stars rating={entry.rating ?? 0} />
        </EntryHead>
        <IconButton
          icon="pencil-outline"
          size={22}
          color="ink-faint"
          label={t('note.edit')}
          onPress={() => navigate('ProgressNote', { entry })}
        />
        <IconButton
          icon="trash-can-outline"
          size={22}
          color="ink-faint"
          label={t('note.delete')}
          onPress={askAndDelete}
        />
      </View>
      <Text>{entry.note}</Text>
    </>
  );
}

const CONTENT = { class: ClassEntry, practice: PracticeEntry, note: NoteEntry };

export function TimelineEntry({ entry }: Props): ReactNode {
  const Content = CONTENT[entry.type];
  return (
    <Card className="gap-3 p-4">
      <Content entry={entry} />
    </Card>
  );
}
