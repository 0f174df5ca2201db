import type { Studio } from '@eightcount/contract/schemas/studios';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { Loaded } from '../../components/feedback/Loaded';
import { Screen } from '../../components/layout/Screen';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { LinkRow } from '../../components/menus/rows';
import { Picture } from '../../components/pictures/Picture';
import { Icon } from '../../components/text/Icon';
import { usePictureActions } from '../../core/pictureActions';
import { useSetStudioPicture, useStudio } from '../../hooks/studios';
import type { ScreenProps } from '../../routes/params';
import { nameOfZone } from './fields';

function StudioPicture({ studio: { id, pictureUrl } }: { studio: Studio }): ReactNode {
  const { t } = useTranslation('studios');
  const setPicture = useSetStudioPicture(id);
  const { pick, askToRemove } = usePictureActions(
    setPicture.mutate,
    t('details.removeQuestion', { returnObjects: true }),
  );

  return (
    <View className="gap-2">
      <View className="h-44 items-center justify-center overflow-hidden rounded-2xl bg-panel">
        <Icon name="image-outline" size={48} />
        {pictureUrl ? <Picture url={pictureUrl} /> : null}
      </View>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Button
            kind="outline"
            label={t(pictureUrl ? 'details.changePicture' : 'details.addPicture')}
            isBusy={setPicture.isPending}
            onPress={pick}
          />
        </View>
        {pictureUrl ? (
          <IconButton icon="trash-can-outline" label={t('details.removePicture')} onPress={askToRemove} />
        ) : null}
      </View>
    </View>
  );
}

export function StudioDetailsScreen({ navigation, route }: ScreenProps<'StudioDetails'>): ReactNode {
  const { t } = useTranslation('studios');
  const { studioId } = route.params;
  const studioData = useStudio(studioId);

  function renderDetails(studio: Studio): ReactNode {
    const rows = [
      { part: 'profile', icon: 'text-box-outline', detail: studio.name },
      { part: 'place', icon: 'map-marker-outline', detail: studio.address },
      { part: 'window', icon: 'timer-sand', detail: t('details.hoursBefore', { count: studio.cancelWindowHours }) },
      { part: 'region', icon: 'earth', detail: `${nameOfZone(studio.timezone)} · ${studio.currency}` },
    ] as const;

    return (
      <>
        <StudioPicture studio={studio} />
        <MenuGroup>
          {rows.map(({ part, ...row }) => (
            <LinkRow
              key={part}
              {...row}
              label={t(`details.${part}`)}
              onPress={() => navigation.navigate('EditStudio', { studioId, part })}
            />
          ))}
        </MenuGroup>
      </>
    );
  }

  return (
    <Screen title={t('details.title')} onRefresh={studioData.refetch}>
      <Loaded from={studioData}>{renderDetails}</Loaded>
    </Screen>
  );
}
