import * as Apple from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { useColors } from '../../ui/theme';

export function AppleButton({ onPress }: { onPress(): void }): ReactElement {
  const { WHITE, BLACK } = Apple.AppleAuthenticationButtonStyle;
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={useColors().scheme === 'dark' ? WHITE : BLACK}
      cornerRadius={27}
      style={{ height: 54 }}
      onPress={onPress}
    />
  );
}
