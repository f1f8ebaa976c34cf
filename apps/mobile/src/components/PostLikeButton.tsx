import { faHeart as faHeartOutline } from '@fortawesome/free-regular-svg-icons/faHeart';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { usePostLike } from '../hooks/usePostLike';
import type { Post } from '../services/apiTypes';
import { MIN_TOUCH_SIZE, spacing } from '../theme/layout';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface PostLikeButtonProps {
  post: Post;
  style?: StyleProp<ViewStyle>;
}

export function PostLikeButton({ post, style }: PostLikeButtonProps): ReactElement {
  const { t } = useTranslation('social');
  const { isLiked, likeCount, toggleLike } = usePostLike(post);
  const color = isLiked ? 'error' : 'secondaryText';
  const countLabel = t('post.likeCount', { count: likeCount });
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }), [scale]);

  // The press starts the animation, not a change of isLiked, which also occurs when a list recycles the button.
  function handlePress() {
    if (!isLiked) {
      scale.set(
        withSequence(
          withTiming(1.35, { duration: 110 }),
          withSpring(1, { duration: 300, dampingRatio: 0.5 }),
        ),
      );
    }
    toggleLike();
  }

  return (
    <Pressable
      aria-label={`${t(isLiked ? 'post.unlike' : 'post.like')}, ${countLabel}`}
      onPress={handlePress}
      style={[styles.button, style]}
    >
      <Animated.View style={scaleStyle}>
        <Icon icon={isLiked ? faHeart : faHeartOutline} size={20} color={color} />
      </Animated.View>
      <Text variant="label" color={color}>
        {likeCount > 0 ? countLabel : t('post.like')}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.lg,
  },
});
