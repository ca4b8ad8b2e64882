import Toast from 'react-native-toast-message';

export type ToastContent = {
  message: string;
  failed?: boolean;
  action?: { label: string; onPress: () => void };
};

export function showToast(content: ToastContent): void {
  Toast.show({ type: 'message', props: content, visibilityTime: content.failed ? 6000 : 4000 });
}

export const hideToast = (): void => Toast.hide();
