import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import { createStyleHook } from '../../theme';
import { useBlockScope } from '../rows/BlockContext';
import { usePassageGestures } from './usePassageGestures';

interface InlineLinkProps {
  href: string;
  label?: string;
  style?: TextStyle;
  children: ReactNode;
}

export default function InlineLink({
  href,
  label,
  style,
  children,
}: InlineLinkProps) {
  const styles = useStyles();
  const { followLink, selectPassage } = usePassageGestures(
    useBlockScope().passage,
  );
  return (
    <Text
      role="link"
      aria-label={label}
      onPress={() => followLink(href)}
      onLongPress={selectPassage}
      style={[styles.link, style]}
    >
      {children}
    </Text>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    link: { color: colors.primary, textDecorationLine: 'underline' },
  }),
);
