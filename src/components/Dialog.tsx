import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { createStyleHook, radius, space } from '../theme';
import AppText from './AppText';
import Overlay from './Overlay';

interface DialogProps {
  title: string;
  onDismiss: () => void;
  /** The buttons, in reading order. */
  actions: ReactNode;
  children: ReactNode;
}

/** A modal dialog. It is visible for as long as it is mounted. */
export default function Dialog({
  title,
  onDismiss,
  actions,
  children,
}: DialogProps) {
  const styles = useStyles();
  return (
    <Overlay onDismiss={onDismiss}>
      <View style={styles.container}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={styles.scrim}
        />
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    container: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: space.xl,
    },
    scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
    dialog: {
      width: '100%',
      maxWidth: 400,
      maxHeight: '90%',
      borderRadius: radius.sheet,
      backgroundColor: colors.surface,
    },
    content: { gap: space.md, padding: space.xl, paddingBottom: space.xs },
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      gap: space.sm,
      padding: space.lg,
    },
  }),
);
