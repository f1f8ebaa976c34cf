import type { map as english } from '../en/map';

export const map: typeof english = {
  title: '지도',
  label: '랭킹 맛집 지도',
  search: '가게나 메뉴 검색',
  cluster: '{{count}}곳, 확대하기',
  sameSpot: '이 위치의 가게 {{count}}곳',
  legend: { label: '동네 순위', top3: '1~3위', top10: '4~10위', other: '그 외' },
  status: {
    loading: '맛집 찾는 중',
    failed: '맛집을 불러오지 못했어요',
    empty: '여기엔 아직 랭킹이 없어요',
    emptyCategory: '이 종류의 가게가 없어요',
    showAll: '전체 보기',
    rank: '맛집 등록하기',
    zoomOut: '넓게 보기',
    noOrigin: '어디서 드실 건가요?',
    pickNeighbourhood: '동네 고르기',
  },
  myLocation: '내 위치',
  card: { register: '가봤어요' },
  list: {
    notice: '지도를 쓸 수 없어 주변 맛집을 목록으로 보여 드려요.',
    noOriginMessage: '동네를 고르면 그 동네 맛집을 보여 드려요.',
    emptyMessage: '세 명이 순위를 매긴 가게부터 여기에 나와요.',
  },
};
