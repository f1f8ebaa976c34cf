import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { radii, shadows, spacing } from '../../theme/layout';

/** Looks like a search field, and opens the Search screen. */
export function SearchEntry(): ReactElement {
  const { t } = useTranslation('map');
  const navigation = useRootNavigation();
  const styles = useStyles();

  return (
    <Pressable onPress={() => navigation.navigate('Search')} style={styles.entry}>
      <Icon icon={faMagnifyingGlass} color="secondaryText" />
      <Text variant="bodyLarge" color="secondaryText" numberOfLines={1} style={styles.label}>
        {t('search')}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    entry: {
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      marginHorizontal: spacing.gutter,
      paddingHorizontal: 14,
      borderRadius: radii.button,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.card,
      boxShadow: shadows.floating,
    },
    label: { flex: 1 },
  }),
);
