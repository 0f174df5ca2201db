import { level, sessionKind } from '@eightcount/contract/schemas/sessions';
import type { Studio, StudioTeacher } from '@eightcount/contract/schemas/studios';
import { STYLE_IDS } from '@eightcount/contract/schemas/styles';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Option } from '../../components/buttons/Segments';
import { Loaded } from '../../components/feedback/Loaded';
import { FormChips, FormSelect, FormSwitch } from '../../components/forms/picked';
import { FormMoney, FormNumber, FormText } from '../../components/forms/typed';
import { DateTimeField } from '../../components/inputs/DateTimeField';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { useFormat } from '../../core/format';
import { dateOf, timeOf, today } from '../../core/wallClock';
import { useRooms, useStudioTeachers } from '../../hooks/studios';
import { useMe } from '../../hooks/users';
import type { SessionControl } from './sessionForm';

interface Props {
  control: SessionControl;
  studio: Studio;
}

export function SubjectFields({ control }: Pick<Props, 'control'>): ReactNode {
  const { t } = useTranslation(['sessions', 'common']);
  const format = useFormat();
  const styles = STYLE_IDS.map((value) => ({ value, label: format.style(value) })).sort((a, b) =>
    a.label.localeCompare(b.label),
  );
  const kinds = sessionKind.options.map((value) => ({ value, label: t(`common:kind.${value}`) }));
  const levels = level.options.map((value) => ({ value, label: t(`common:level.${value}`) }));

  return (
    <>
      <FormText control={control} name="title" label={t('form.title')} autoCapitalize="words" />
      <FormSelect control={control} name="styleId" label={t('form.style')} options={styles} />
      <FormChips control={control} name="kind" label={t('form.kind')} options={kinds} />
      <FormChips control={control} name="level" label={t('form.level')} options={levels} />
    </>
  );
}

export function TimeFields({ control, studio }: Props): ReactNode {
  const { t } = useTranslation('sessions');
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'localStart' });

  return (
    <>
      <DateTimeField
        mode="date"
        label={t('form.date')}
        error={fieldState.error?.message}
        minDate={today(studio.utcOffsetMin)}
        value={dateOf(value)}
        onChange={(date) => onChange(`${date}T${timeOf(value)}`)}
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <DateTimeField
            mode="time"
            label={t('form.start')}
            value={timeOf(value)}
            onChange={(time) => onChange(`${dateOf(value)}T${time}`)}
          />
        </View>
        <View className="flex-1">
          <FormNumber control={control} name="durationMin" label={t('form.length')} unit={t('form.minutes')} />
        </View>
      </View>
    </>
  );
}

export function RoomField({ control, studio }: Props): ReactNode {
  const { t } = useTranslation('sessions');
  const none = { value: null, label: t('form.noRoom') };

  return (
    <Loaded from={useRooms(studio.id)}>
      {({ items }) =>
        items.length > 0 && (
          <FormSelect
            control={control}
            name="roomId"
            label={t('form.room')}
            options={[none, ...items.map(({ id, name }) => ({ value: id, label: name }))]}
          />
        )
      }
    </Loaded>
  );
}

export function TeacherField({ control, studio }: Props): ReactNode {
  const { t } = useTranslation('sessions');
  const me = useMe();

  function optionsOf(invitations: StudioTeacher[]): Option<string | null>[] {
    const teachers = [me, ...invitations.flatMap(({ teacher }) => teacher ?? [])];
    return [
      { value: null, label: t('form.noTeacher') },
      ...teachers.map(({ id, displayName }) => ({ value: id, label: displayName })),
    ];
  }

  return (
    <Loaded from={useStudioTeachers(studio.id)}>
      {({ items }) => (
        <FormSelect control={control} name="teacherId" label={t('form.teacher')} options={optionsOf(items)} />
      )}
    </Loaded>
  );
}

export function OfferFields({ control, studio }: Props): ReactNode {
  const { t } = useTranslation('sessions');

  return (
    <>
      <View className="flex-row gap-3">
        <View className="flex-1">
          <FormNumber control={control} name="capacity" label={t('form.capacity')} />
        </View>
        <View className="flex-1">
          <FormMoney
            control={control}
            name="priceCents"
            label={t('form.price')}
            hint={t('form.priceHint')}
            currency={studio.currency}
          />
        </View>
      </View>
      <MenuGroup>
        <FormSwitch control={control} name="isPublic" label={t('form.public')} hint={t('form.publicHint')} />
      </MenuGroup>
    </>
  );
}
