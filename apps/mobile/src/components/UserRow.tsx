import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import type { UserSummary } from '../services/apiTypes';
import { spacing } from '../theme/layout';
import { Avatar } from './Avatar';
import { RankRow } from './RankRow';

interface UserRowProps {
  user: UserSummary;
  subtitle?: string;
  /** A small button. At large text sizes it goes below, so that the nickname keeps the row's width. */
  action: ReactNode;
  onPress?: () => void;
}

export function UserRow({ user, subtitle, action, onPress }: UserRowProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View style={isLargeText && styles.stacked}>
      <RankRow
        leading={<Avatar user={user} />}
        title={user.nickname}
        subtitle={subtitle}
        trailing={isLargeText ? undefined : action}
        onPress={onPress}
      />
      {isLargeText && action}
    </View>
  );
}

const styles = StyleSheet.create({ stacked: { paddingBottom: spacing.md } });
