import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { PhotoViewer } from '../../components/PhotoViewer';
import { Pressable } from '../../components/Pressable';
import { RefreshNotice } from '../../components/RefreshNotice';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { RestaurantDetail, RestaurantSummary } from '../../services/apiTypes';
import { spacing } from '../../theme/layout';
import { DetailActions } from './DetailActions';
import { DetailHeader } from './DetailHeader';
import { DetailHero, HERO_EXPOSED_HEIGHT } from './DetailHero';
import { OverviewTab } from './OverviewTab';
import { RestaurantPosts } from './RestaurantPosts';
import { SummaryCard } from './SummaryCard';

const COLLAPSE_OFFSET = HERO_EXPOSED_HEIGHT + 40;
const TABS_CHILD_INDEX = 1;

type DetailTab = 'overview' | 'posts';

interface DetailContentProps {
  restaurant: RestaurantSummary;
  /** Undefined while only the cached summary is known. */
  detail: RestaurantDetail | undefined;
  error: Error | null;
  isFetching: boolean;
  onRefresh: () => Promise<unknown>;
}

export function DetailContent({
  restaurant,
  detail,
  error,
  isFetching,
  onRefresh,
}: DetailContentProps): ReactElement {
  const { t } = useTranslation('restaurant');
  const isOffline = useIsOffline();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useSharedValue(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [tabsOffset, setTabsOffset] = useState(0);
  const [tab, setTab] = useState<DetailTab>('overview');
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);
  const postCount = detail?.postCount;

  const selectTab = (selectedTab: DetailTab) => {
    setTab(selectedTab);
    if (scrollOffset.get() > tabsOffset) {
      scrollViewRef.current?.scrollTo({ y: tabsOffset, animated: false });
    }
  };

  const header = (
    <>
      <DetailHero restaurant={restaurant} scrollOffset={scrollOffset} />
      <DetailHeader restaurant={restaurant} detail={detail} isCollapsed={isCollapsed} />
    </>
  );

  return (
    <Screen isEdgeToEdge header={header} footer={<DetailActions restaurant={restaurant} />}>
      <ScreenScrollView
        ref={scrollViewRef}
        hasGutter={false}
        stickyHeaderIndices={[TABS_CHILD_INDEX]}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          scrollOffset.set(contentOffset.y);
          setIsCollapsed(contentOffset.y > COLLAPSE_OFFSET);
        }}
        onRefresh={onRefresh}
      >
        <View onLayout={({ nativeEvent }) => setTabsOffset(nativeEvent.layout.height)}>
          {restaurant.photoUrl ? (
            <Pressable
              aria-label={t('detail.viewPhoto')}
              onPress={() => setIsPhotoOpen(true)}
              style={styles.heroSpace}
            />
          ) : (
            <View style={styles.heroSpace} />
          )}
          <SummaryCard restaurant={restaurant} detail={detail} />
        </View>
        <UnderlineTabs
          tabs={[
            { value: 'overview', label: t('detail.overview') },
            {
              value: 'posts',
              label: postCount ? t('detail.postsWithCount', { postCount }) : t('detail.posts'),
            },
          ]}
          selectedValue={tab}
          onSelect={selectTab}
        />
        {tab === 'overview' ? (
          <View>
            {!detail && error && !isOffline && (
              <RefreshNotice
                message={t('detail.loadFailed')}
                isRetrying={isFetching}
                onRetry={onRefresh}
              />
            )}
            <OverviewTab
              restaurant={restaurant}
              detail={detail}
              onSeeAllPosts={() => selectTab('posts')}
            />
          </View>
        ) : (
          <View style={styles.posts}>
            <RestaurantPosts restaurantId={restaurant.id} />
          </View>
        )}
      </ScreenScrollView>
      <PhotoViewer
        photoUrl={isPhotoOpen ? restaurant.photoUrl : null}
        onClose={() => setIsPhotoOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heroSpace: { height: HERO_EXPOSED_HEIGHT },
  posts: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
