import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, ScrollView, TextInput, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeRoot, useTheme } from '../../providers/theme';
import { IconButton } from '../buttons/IconButton';
import { ToastHost } from '../feedback/ToastHost';
import { Text } from '../text/Text';

const LABEL_ROOM = 48;

interface Props {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  /** Takes the whole height, for content that grows as the user types. */
  isTall?: boolean;
  /** Turn it off when the content is a list, which scrolls and pads itself. The sheet is then tall. */
  scrolls?: boolean;
  children: ReactNode;
}

function Content({ children }: Pick<Props, 'children'>): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  // The keyboard makes the sheet shorter, and iOS would leave an input near its end out of sight.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollTo = (_left: number, top: number): void => scroller.current?.scrollTo({ y: top - LABEL_ROOM });
      if (content.current) TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, scrollTo);
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
      <View ref={content} className="gap-4 px-4 pb-4 pt-1">
        {children}
      </View>
    </ScrollView>
  );
}

/** Open for as long as it is mounted. iOS shows a second sheet only if it is nested in the first. */
export function Sheet({ title, onClose, footer, scrolls = true, isTall = !scrolls, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <ThemeRoot scheme={scheme}>
        <Pressable accessible={false} aria-hidden className="absolute inset-0 bg-scrim" onPress={onClose} />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          pointerEvents="box-none"
          style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 24 }}
        >
          <View
            className={`shrink rounded-t-3xl bg-canvas ${isTall ? 'grow' : ''}`}
            style={{ paddingBottom: insets.bottom }}
            onAccessibilityEscape={onClose}
          >
            <View className="flex-row items-center pb-1 pl-4 pr-1 pt-2">
              <Text variant="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label={t('close')} onPress={onClose} />
            </View>
            {scrolls ? <Content>{children}</Content> : <View className="flex-1">{children}</View>}
            {footer && <View className="gap-2 border-t border-line px-4 py-3">{footer}</View>}
          </View>
        </KeyboardAvoidingView>
        {/* A modal covers the app's own toasts. */}
        <ToastHost />
      </ThemeRoot>
    </Modal>
  );
}
