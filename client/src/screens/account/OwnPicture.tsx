import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Avatar } from '../../components/pictures/Avatar';
import { useConfirm } from '../../core/confirm';
import { showFailure } from '../../core/toast';
import { useMe, useSetOwnPicture } from '../../hooks/users';
import { usePorts } from '../../providers/ports';

/** A picture is saved as soon as it is picked. */
export function OwnPicture(): ReactNode {
  const { t } = useTranslation('account');
  const { library } = usePorts();
  const { displayName, avatarUrl } = useMe();
  const setPicture = useSetOwnPicture();
  const confirm = useConfirm();

  async function pick(): Promise<void> {
    const uri = await library.pickPicture().catch(showFailure);
    if (uri) setPicture.mutate(uri);
  }

  async function remove(): Promise<void> {
    if (await confirm(t('profile.removeQuestion', { returnObjects: true }))) setPicture.mutate(null);
  }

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
          <Button kind="link" label={t('profile.removePicture')} isDisabled={setPicture.isPending} onPress={remove} />
        ) : null}
      </View>
    </View>
  );
}
