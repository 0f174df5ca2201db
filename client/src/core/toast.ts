import i18n from 'i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { describeFailure } from './failure';

interface Message {
  type?: 'success' | 'info' | 'error';
  title: string;
  detail?: string;
  onPress?: () => void;
}

export function showToast({ type = 'success', title, detail, onPress }: Message): void {
  AccessibilityInfo.announceForAccessibility([title, detail].join(' '));
  Toast.show({
    type,
    text1: title,
    text2: detail,
    onPress() {
      Toast.hide();
      onPress?.();
    },
  });
}

export function showFailure(error: unknown): void {
  showToast({ type: 'error', title: i18n.t('failed'), detail: describeFailure(error) });
}
