import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  offline: '오프라인',
  retrying: '동기화 중',
  updatedJustNow: '방금 업데이트',
  updated: '{{time}} 업데이트',
  waiting_one: '{{count}}건 전송 대기',
  waiting_other: '{{count}}건 전송 대기',
  dropped: {
    comparison: '비교 결과를 저장하지 못했어요',
    position: '바뀐 순위를 저장하지 못했어요',
  },
};
