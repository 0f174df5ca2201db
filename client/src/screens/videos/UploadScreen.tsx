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
  const { t } = useTranslation(['videos', 'users']);
  const me = useMe();
  const asTeacher = me.roles.includes('teacher') ? [{ value: null, label: me.displayName }] : [];
  const openStudio = { label: t('users:me.openStudio'), onPress: () => navigation.replace('NewStudio') };

  return (
    <LoadedScreen title={t('upload.title')} from={useOwnedStudios()}>
      {({ items }) => {
        const authors = [...asTeacher, ...items.map(({ id, name }) => ({ value: id, label: name }))];
        if (authors.length > 0) return <UploadSteps authors={authors} start={route.params} />;
        return (
          <Screen title={t('upload.title')}>
            <EmptyState icon="movie-open-outline" text={t('upload.noStudio')} action={openStudio} />
          </Screen>
        );
      }}
    </LoadedScreen>
  );
}
