import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { ColorName } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { StepNumber } from './StepNumber';

/** A drawing of a phone that illustrates one step. The exports below are the parts of its screen. */
export function PhonePanel({
  stepNumber,
  children,
}: PropsWithChildren<{ stepNumber: number }>): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.panel}>
      <View style={styles.phone}>
        {children}
        <View style={styles.notch} />
      </View>
      <StepNumber value={stepNumber} style={styles.stepNumber} />
    </View>
  );
}

export function PanelContent({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().content}>{children}</View>;
}

export function PanelLabel({ text, color }: { text: string; color?: ColorName }): ReactElement {
  return (
    <Text color={color} allowFontScaling={false} style={useStyles().label}>
      {text}
    </Text>
  );
}

/** A list row whose text is drawn as two bars. */
export function PanelRow({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {children}
      <View style={styles.bars}>
        <View style={styles.bar} />
        <View style={[styles.bar, styles.shortBar]} />
      </View>
    </View>
  );
}

/** The control that the step tells the user to press. */
export function PanelButton({ icon, text }: { icon?: IconDefinition; text: string }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.halo}>
      <View style={styles.button}>
        {icon && <Icon icon={icon} size={9} color="onPrimary" />}
        <PanelLabel text={text} color="onPrimary" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    panel: { flex: 1, maxWidth: 112 },
    phone: {
      height: 156,
      borderRadius: radii.dialog,
      borderWidth: 2,
      borderColor: colors.controlBorder,
      backgroundColor: colors.card,
      overflow: 'hidden',
    },
    notch: {
      position: 'absolute',
      top: 5,
      alignSelf: 'center',
      width: 24,
      height: 5,
      borderRadius: radii.full,
      backgroundColor: colors.controlBorder,
    },
    stepNumber: { position: 'absolute', top: -6, left: -6 },
    content: { flex: 1, justifyContent: 'space-between', padding: 6, paddingTop: 18 },
    label: { flexShrink: 1, fontSize: 10, lineHeight: 12, fontWeight: '700', letterSpacing: -0.2 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
    bars: { flex: 1, gap: 3 },
    bar: { height: 4, borderRadius: radii.full, backgroundColor: colors.divider },
    shortBar: { width: '55%' },
    halo: { padding: 3, borderRadius: radii.button, backgroundColor: colors.primaryHalo },
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 3,
      paddingHorizontal: spacing.xs,
      paddingVertical: 5,
      borderRadius: radii.button - 3,
      backgroundColor: colors.primary,
    },
  }),
);
