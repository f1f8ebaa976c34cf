import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAuth } from '../contexts/AuthContext';
import { useOpenPostMenu } from '../contexts/PostMenuContext';
import { useFormatters } from '../hooks/useFormatters';
import { useRootNavigation } from '../navigation/useRootNavigation';
import type { Post } from '../services/apiTypes';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/layout';
import { Avatar } from './Avatar';
import { IconButton } from './IconButton';
import { PostLikeButton } from './PostLikeButton';
import { PostPhoto } from './PostPhoto';
import { PostRestaurant } from './PostRestaurant';
import { Pressable } from './Pressable';
import { StatusPill } from './StatusPill';
import { Text } from './Text';

interface PostCardProps {
  post: Post;
  /** For a list on the restaurant's own screen. */
  isRestaurantHidden?: boolean;
}

/** A post, without a gutter. It needs a PostMenuProvider ancestor. */
export function PostCard({ post, isRestaurantHidden = false }: PostCardProps): ReactElement {
  const { t } = useTranslation('social');
  const { formatRelativeTime } = useFormatters();
  const { account } = useAuth();
  const navigation = useRootNavigation();
  const openMenu = useOpenPostMenu();
  const { author, restaurant, position } = post;
  const positionLabel = t(author.id === account?.id ? 'post.ownPosition' : 'post.authorPosition', {
    position,
  });

  return (
    <View
      role="article"
      aria-label={t('post.label', { nickname: author.nickname, restaurant: restaurant.name })}
      style={styles.post}
    >
      <View style={styles.header}>
        <Pressable
          aria-label={t('post.openProfile', { nickname: author.nickname })}
          onPress={() => navigation.navigate('Profile', { userId: author.id })}
          style={styles.author}
        >
          <Avatar user={author} size={40} />
          <View style={styles.authorTexts}>
            <Text variant="row" numberOfLines={2}>
              {author.nickname}
            </Text>
            <Text variant="caption" color="secondaryText">
              {formatRelativeTime(post.createdAt)}
            </Text>
          </View>
        </Pressable>
        <IconButton
          icon={faEllipsis}
          iconSize={18}
          color="secondaryText"
          label={t('post.menu')}
          onPress={() => openMenu(post)}
          style={styles.menuButton}
        />
      </View>
      {isRestaurantHidden ? (
        <StatusPill tone="primary" label={positionLabel} />
      ) : (
        <PostRestaurant post={post} positionLabel={positionLabel} />
      )}
      {post.text ? <Text variant="bodyLarge">{post.text}</Text> : null}
      {isRestaurantHidden && <PostPhoto post={post} style={styles.photo} />}
      <PostLikeButton post={post} style={styles.likeButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  post: { gap: 10, paddingTop: spacing.md, paddingBottom: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center' },
  author: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  authorTexts: { flex: 1 },
  menuButton: { marginRight: -spacing.md },
  photo: { width: 168, height: 126, borderRadius: radii.tile },
  likeButton: { marginTop: -spacing.sm },
});
