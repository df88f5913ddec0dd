/** Only iOS offers Sign in with Apple, and it must be drawn by Apple's own button. */
export const AppleButton: (props: { onPress(): void }) => null = () => null;
