import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  guest: {
    ranking: {
      title: '나만의 맛집 랭킹을 만들어요',
      message: '가 본 두 곳 중 더 좋았던 곳만 고르면 순위가 저절로 정리돼요.',
    },
    feed: {
      title: '다들 어디서 먹을까요?',
      message: '친구나 입맛이 비슷한 사람을 팔로우하고 새로 올린 맛집을 받아 보세요.',
    },
    profile: {
      title: '입맛 쌍둥이를 찾아보세요',
      message: '로그인하면 나와 입맛이 닮은 사람을 만나고 배지도 모을 수 있어요.',
    },
  },
  email: {
    title: '맛짱 시작하기',
    message: '가 본 곳의 순위를 매기고 내 입맛에 맞는 추천을 받아 보세요.',
    expiredMessage: '로그인이 만료됐어요. 다시 로그인하면 이어서 할 수 있어요.',
    label: '이메일',
    placeholder: 'name@example.com',
    hint: '6자리 코드를 메일로 보내 드려요. 처음이라면 바로 가입돼요.',
    submit: '코드 받기',
  },
  code: {
    title: '메일함을 확인해 주세요',
    message: '{{email}} 주소로 보낸 코드를 10분 안에 입력해 주세요.',
    label: '6자리 코드',
    incomplete: '숫자 6자리를 모두 입력해 주세요.',
    submit: '확인',
    resend: '코드 다시 받기',
    resendIn: '{{seconds}}초 후 다시 받기',
    resent: '새 코드를 보냈어요',
    changeEmail: '이메일 변경',
  },
  suspended: {
    title: '이용이 정지된 계정이에요',
    message: '커뮤니티 규칙을 어겨 로그인할 수 없어요. 로그인 없이 둘러볼 수는 있어요.',
    otherEmail: '다른 이메일로 로그인',
  },
  onboarding: {
    title: '반가워요!',
    message: '랭킹과 게시물에 표시될 이름을 정해 주세요.',
    nickname: '닉네임',
    nicknameHint: '2~20자, 나중에 바꿀 수 있어요.',
    accept: '커뮤니티 규칙에 동의해요',
    acceptRequired: '계속하려면 커뮤니티 규칙에 동의해 주세요.',
    submit: '시작하기',
  },
  rules: {
    title: '커뮤니티 규칙',
    introduction: '믿을 수 있는 랭킹은 함께 만들어요.',
    honest: {
      title: '직접 먹어 본 곳만 평가해요',
      body: '내 가게나 경쟁 가게를 평가하거나, 대가를 받고 순위를 매기면 안 돼요.',
    },
    kind: {
      title: '서로 존중해요',
      body: '사람이 아닌 음식을 평가해요. 욕설, 혐오, 선정적인 내용, 광고는 안 돼요.',
    },
    privacy: {
      title: '사생활을 지켜요',
      body: '직접 찍은 사진만 올리고, 다른 사람의 얼굴이나 개인정보는 빼 주세요.',
    },
    report: {
      title: '문제가 있으면 알려 주세요',
      body: '언제든 게시물이나 가게를 신고하고, 사용자를 차단할 수 있어요.',
    },
    enforcement: '규칙을 어기면 운영자가 게시물을 숨기거나 계정을 정지할 수 있어요.',
  },
};
