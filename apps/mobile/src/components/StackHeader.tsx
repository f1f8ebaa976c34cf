import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../theme/layout';
import { LIMITED_FONT_SCALE } from '../theme/typography';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StackHeaderProps {
  title?: string;
  leadingAction?: 'back' | 'close' | 'none';
  /** Replaces the default, which is to go back. */
  onLeadingPress?: () => void;
  actions?: ReactNode;
}

export function StackHeader({
  title,
  leadingAction = 'back',
  onLeadingPress,
  actions,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leadingAction !== 'none' && (
          <IconButton
            icon={leadingAction === 'back' ? faChevronLeft : faXmark}
            label={t(`actions.${leadingAction}`)}
            onPress={onLeadingPress ?? (() => navigation.goBack())}
          />
        )}
      </View>
      {title ? (
        <Text
          variant="row"
          role="heading"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  side: { flex: 1, minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  actions: { justifyContent: 'flex-end' },
  title: { maxWidth: '56%' },
});
