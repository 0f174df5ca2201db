import type { Closure } from '@eightcount/contract/schemas/sessions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Screen } from '../../components/layout/Screen';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { InfoRow } from '../../components/menus/rows';
import { useConfirm } from '../../core/confirm';
import { useFormat } from '../../core/format';
import { useClosures, useLiftClosure } from '../../hooks/sessions';
import type { ScreenProps } from '../../routes/params';

export function ClosuresScreen({ navigation, route }: ScreenProps<'Closures'>): ReactNode {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const confirm = useConfirm();
  const { studioId } = route.params;
  const closures = useClosures(studioId);
  const lift = useLiftClosure(studioId);

  const daysOf = ({ firstDay, lastDay }: Closure): string =>
    [...new Set([firstDay, lastDay])].map(format.date).join(' – ');

  async function askToLift({ id }: Closure): Promise<void> {
    if (await confirm(t('closures.liftQuestion', { returnObjects: true }))) lift.mutate(id);
  }

  return (
    <Screen
      title={t('closures.title')}
      onRefresh={closures.refetch}
      footer={
        <Button icon="plus" label={t('closures.add')} onPress={() => navigation.navigate('NewClosure', { studioId })} />
      }
    >
      <Loaded from={closures}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon="beach" text={t('closures.empty')} />
          ) : (
            <MenuGroup note={t('closures.explanation')}>
              {items.map((closure) => (
                <InfoRow
                  key={closure.id}
                  icon="calendar-remove-outline"
                  label={daysOf(closure)}
                  trailing={
                    <IconButton
                      icon="trash-can-outline"
                      label={t('closures.lift', { days: daysOf(closure) })}
                      onPress={() => askToLift(closure)}
                    />
                  }
                />
              ))}
            </MenuGroup>
          )
        }
      </Loaded>
    </Screen>
  );
}
