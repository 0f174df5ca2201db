import { useEffect, useRef, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams, type ToastShowParams } from 'react-native-toast-message';
import { Text } from '../text/Text';

function ToastCard({ stripe, toast }: { stripe: string; toast: ToastConfigParams<unknown> }): ReactNode {
  return (
    <Pressable
      role="alert"
      aria-hidden={!toast.isVisible}
      onPress={toast.onPress}
      className="min-h-14 w-11/12 flex-row overflow-hidden rounded-xl border border-line bg-card shadow-lg"
    >
      <View className={`w-1.5 ${stripe}`} />
      <View className="flex-1 justify-center px-4 py-2.5">
        <Text variant="strong">{toast.text1}</Text>
        {toast.text2 ? <Text variant="detail">{toast.text2}</Text> : null}
      </View>
    </Pressable>
  );
}

const CONFIG = {
  success: (toast: ToastConfigParams<unknown>): ReactNode => <ToastCard stripe="bg-done" toast={toast} />,
  info: (toast: ToastConfigParams<unknown>): ReactNode => <ToastCard stripe="bg-edge" toast={toast} />,
  error: (toast: ToastConfigParams<unknown>): ReactNode => <ToastCard stripe="bg-accent" toast={toast} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const shown = useRef<ToastShowParams>(null);

  // When a sheet closes, its toast moves to the host below.
  useEffect(() => () => void (shown.current && Toast.show(shown.current)), []);

  return (
    <Toast
      config={CONFIG}
      topOffset={insets.top + 8}
      onShow={(toast) => (shown.current = toast)}
      onHide={() => (shown.current = null)}
    />
  );
}
