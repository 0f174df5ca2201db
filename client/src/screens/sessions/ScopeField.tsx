import { scope } from '@eightcount/contract/schemas/sessions';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/inputs/Field';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { ChoiceRow } from '../../components/menus/rows';
import type { FieldProps } from '../../core/form';

/** One date of a series, or the rest of it too. */
export function ScopeField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
}: Omit<FieldProps<Values, Output>, 'label'>): ReactNode {
  const { t } = useTranslation('sessions');
  const {
    field: { value, onChange },
  } = useController({ control, name });

  return (
    <Field label={t('scope.label')} hint={value === 'following' ? hint : undefined}>
      <MenuGroup>
        {scope.options.map((option) => (
          <ChoiceRow
            key={option}
            label={t(`scope.${option}`)}
            isChosen={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </MenuGroup>
    </Field>
  );
}
