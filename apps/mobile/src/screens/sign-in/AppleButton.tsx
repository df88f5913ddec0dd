import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { useColors } from '../../ui/theme';

const HEIGHT = 54;

/** Apple asks for its own button. */
export function AppleButton({ onPress }: { onPress(): void }): ReactElement {
  const { WHITE, BLACK } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      testID="apple-sign-in"
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={useColors().scheme === 'dark' ? WHITE : BLACK}
      cornerRadius={HEIGHT / 2}
      style={{ height: HEIGHT }}
      onPress={onPress}
    />
  );
}
