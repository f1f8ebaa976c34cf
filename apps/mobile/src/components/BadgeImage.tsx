import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../hooks/createThemedStyles';
import type { Badge } from '../services/apiTypes';
import { badgeArtwork, type Artwork } from '../theme/artwork';
import { getFoodArtwork } from '../theme/foodArtwork';
import { radii } from '../theme/layout';
import { ArtworkImage } from './ArtworkImage';
import { Icon } from './Icon';

export function getBadgeArtwork({ type, category }: Badge): Artwork {
  return category ? getFoodArtwork(category) : badgeArtwork[type];
}

/** A locked badge is faded and has a padlock, because iOS has no greyscale filter. */
export function BadgeImage({ badge, size }: { badge: Badge; size: number }): ReactElement {
  const styles = useStyles();
  const isLocked = !badge.earnedAt;

  return (
    <View>
      <ArtworkImage artwork={getBadgeArtwork(badge)} size={size} style={isLocked && styles.faded} />
      {isLocked && (
        <View style={styles.padlock}>
          <Icon icon={faLock} size={9} color="secondaryText" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    faded: { opacity: 0.55 },
    padlock: {
      position: 'absolute',
      right: -4,
      bottom: -2,
      width: 20,
      height: 20,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.fill,
    },
  }),
);
