import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Avatar } from '../../components/pictures/Avatar';
import { usePictureActions } from '../../core/pictureActions';
import { useMe, useSetOwnPicture } from '../../hooks/users';

/** A picture is saved as soon as it is picked. */
export function OwnPicture(): ReactNode {
  const { t } = useTranslation('account');
  const { displayName, avatarUrl } = useMe();
  const setPicture = useSetOwnPicture();
  const { pick, askToRemove } = usePictureActions(
    setPicture.mutate,
    t('profile.removeQuestion', { returnObjects: true }),
  );

  return (
    <View className="items-center gap-1">
      <Avatar name={displayName} url={avatarUrl} size={104} />
      <View className="flex-row flex-wrap justify-center">
        <Button
          kind="link"
          label={t(avatarUrl ? 'profile.changePicture' : 'profile.addPicture')}
          isBusy={setPicture.isPending}
          onPress={pick}
        />
        {avatarUrl ? (
          <Button
            kind="link"
            label={t('profile.removePicture')}
            isDisabled={setPicture.isPending}
            onPress={askToRemove}
          />
        ) : null}
      </View>
    </View>
  );
}
