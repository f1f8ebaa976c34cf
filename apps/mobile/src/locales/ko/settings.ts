import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: '설정',
  defaults: {
    title: '기본 설정',
    range: '기본 탐색 범위',
    post: '피드에 올리기',
    postDescription: '순위를 매길 때마다 바꿀 수 있어요.',
    failed: '설정을 저장하지 못했어요',
  },
  display: {
    title: '화면',
    appearance: '화면 모드',
    appearances: { system: '시스템 설정', light: '라이트', dark: '다크' },
    language: '언어',
    languages: { system: '시스템 설정', en: 'English', ko: '한국어' },
  },
  community: {
    title: '커뮤니티',
    rules: '커뮤니티 규칙',
    blockedUsers: '차단한 사용자',
    moderation: '신고 관리',
  },
  about: { title: '앱 정보', version: '버전' },
  account: {
    title: '계정',
    email: '이메일',
    guestFootnote: '로그인하면 내 랭킹을 만들고 기본 탐색 범위도 정할 수 있어요.',
  },
  signOut: {
    action: '로그아웃',
    title: '로그아웃할까요?',
    message: '내 랭킹은 계정에 그대로 남아 있어요.',
    unsent_one:
      '아직 보내지 못한 변경이 {{count}}건 있어요. 이 휴대폰에서 다시 로그인해야 전송돼요.',
    unsent_other:
      '아직 보내지 못한 변경이 {{count}}건 있어요. 이 휴대폰에서 다시 로그인해야 전송돼요.',
  },
  deletion: {
    action: '계정 삭제',
    title: '계정을 삭제할까요?',
    message:
      '프로필, 랭킹, 게시물, 사진이 바로 숨겨지고 30일 안에 삭제돼요. 비교 기록은 익명으로 남아요. 삭제하면 되돌릴 수 없어요.',
    pending: '삭제하는 중…',
    done: '계정을 삭제했어요',
    failed: '계정을 삭제하지 못했어요',
  },
  licences: {
    title: '오픈소스 라이선스',
    introduction: '맛짱은 아래 오픈소스로 만들었어요. 항목을 누르면 라이선스를 볼 수 있어요.',
    artwork: '그림과 아이콘',
    libraries: '라이브러리',
    openFailed: '링크를 열지 못했어요',
  },
};
