import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { Screen } from '../../components/layout/Screen';
import { useOwnedStudios } from '../../hooks/studios';
import { useMe } from '../../hooks/users';
import type { ScreenProps } from '../../routes/params';
import { UploadSteps } from './upload/UploadSteps';

export function UploadScreen({ route, navigation }: ScreenProps<'Upload'>): ReactNode {
  const { t } = useTranslation('videos', { keyPrefix: 'upload' });
  const me = useMe();
  const asTeacher = me.roles.includes('teacher') ? [{ value: null, label: me.displayName }] : [];
  const openMe = { label: t('openMe'), onPress: () => navigation.popTo('Tabs', { screen: 'Me' }) };

  return (
    <LoadedScreen title={t('title')} from={useOwnedStudios()}>
      {({ items }) => {
        const authors = [...asTeacher, ...items.map(({ id, name }) => ({ value: id, label: name }))];
        if (authors.length > 0) return <UploadSteps authors={authors} start={route.params} />;
        return (
          <Screen title={t('title')}>
            <EmptyState icon="movie-open-outline" text={t('noStudio')} action={openMe} />
          </Screen>
        );
      }}
    </LoadedScreen>
  );
}
