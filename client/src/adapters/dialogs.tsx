import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Alert, Platform, View } from 'react-native';
import { Button } from '../components/buttons/Button';
import { Sheet } from '../components/layout/Sheet';
import { useFormat } from '../core/format';
import type { DateTimeDialogProps, Dialogs } from '../ports/dialogs';
import { useTheme } from '../providers/theme';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// A day on which no zone changes its clocks, so that every time of day exists.
const PLAIN_DAY = new Date(2024, 0, 10);

function toDates({ mode, value, minDate, maxDate }: DateTimeDialogProps): {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
} {
  const date = parse(value, PATTERNS[mode], PLAIN_DAY);
  const minimumDate = minDate ? parseISO(minDate) : undefined;
  const maximumDate = maxDate ? endOfDay(parseISO(maxDate)) : undefined;
  // iOS shows the nearest day in range without reporting it, so Done would give the old one.
  return { value: max([min([date, maximumDate ?? date]), minimumDate ?? 0]), minimumDate, maximumDate };
}

function AndroidDialog(props: DateTimeDialogProps): ReactNode {
  const { mode, onPick, onDismiss } = props;
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toDates(props),
      mode,
      onDismiss,
      onError: onDismiss,
      onValueChange: (_, date) => onPick(format(date, PATTERNS[mode])),
    }),
  );
  useEffect(() => open(), []);
  return null;
}

function IosDialog(props: DateTimeDialogProps): ReactNode {
  const { mode, title, onPick, onDismiss } = props;
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const { locale } = useFormat();
  const [date, setDate] = useState(toDates(props).value);

  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('done')} onPress={() => onPick(format(date, PATTERNS[mode]))} />}
    >
      <View className="items-center">
        <DateTimePicker
          {...toDates(props)}
          value={date}
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale={locale}
          themeVariant={scheme}
          accentColor={colors.accent}
          onValueChange={(_, picked) => setDate(picked)}
        />
      </View>
    </Sheet>
  );
}

export const dialogs: Dialogs = {
  DateTimeDialog: Platform.OS === 'android' ? AndroidDialog : IosDialog,
  confirm: ({ title, message, confirmLabel, cancelLabel }) =>
    new Promise((resolve) =>
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      ),
    ),
};
