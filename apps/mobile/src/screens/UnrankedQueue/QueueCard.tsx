import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArtworkImage } from '../../components/ArtworkImage';
import { GradientSurface } from '../../components/GradientSurface';
import { PopIn } from '../../components/PopIn';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import type { Artwork } from '../../theme/artwork';
import { spacing } from '../../theme/layout';

interface QueueCardProps extends PropsWithChildren {
  artwork: Artwork;
  name: string;
  details: string;
  address: string;
  badge?: string;
}

/** The restaurant to rank next. It grows into the height that the form below it leaves. */
export function QueueCard({
  artwork,
  name,
  details,
  address,
  badge,
  children,
}: QueueCardProps): ReactElement {
  const isShortWindow = useIsShortWindow();

  return (
    <GradientSurface tint={artwork.tint} style={styles.card}>
      {badge ? <StatusPill tone="overlay" label={badge} /> : null}
      <View style={styles.content}>
        <PopIn>
          <ArtworkImage artwork={artwork} size={isShortWindow ? 56 : 120} />
        </PopIn>
        <View style={styles.texts}>
          <Text variant="heading" role="heading" align="center">
            {name}
          </Text>
          {details ? (
            <Text color="secondaryText" align="center">
              {details}
            </Text>
          ) : null}
          {address ? (
            <Text variant="metadata" color="secondaryText" align="center">
              {address}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.md },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  texts: { alignSelf: 'stretch', gap: 2 },
});
