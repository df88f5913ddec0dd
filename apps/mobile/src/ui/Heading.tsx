import { use, useEffect, useRef, type ReactElement } from 'react';
import type { TextInstance } from 'react-native';
import { Covered } from './covered';
import { moveFocusTo } from './focus';
import { Text, type TextProps } from './Text';

interface HeadingProps extends TextProps {
  children: string;
  /** Asked at the moment of moving. Must be the same function on every render. */
  mayTakeFocus?(): boolean;
}

/** A screen's main heading. Focus moves to it when it appears, and whenever its words change. */
export function Heading({ children, mayTakeFocus, ...rest }: HeadingProps): ReactElement {
  const ref = useRef<TextInstance>(null);
  const covered = use(Covered);
  useEffect(() => {
    if (ref.current && !covered && mayTakeFocus?.() !== false) moveFocusTo(ref.current);
  }, [children, covered, mayTakeFocus]);
  return (
    <Text ref={ref} variant="title" heading={1} {...rest}>
      {children}
    </Text>
  );
}
