import type { search as english } from '../en/search';

export const search: typeof english = {
  fieldLabel: '가게나 메뉴 검색',
  recent: '최근 검색어',
  clearRecent: '최근 검색어 지우기',
  dishIdeas: '이런 메뉴 어때요?',
  dishes: {
    kalguksu: '칼국수',
    samgyeopsal: '삼겹살',
    gukbap: '국밥',
    naengmyeon: '냉면',
    sushi: '초밥',
    pasta: '파스타',
    mandu: '만두',
    'fried-chicken': '치킨',
    coffee: '커피',
  },
  nearby: '가까운 곳',
  elsewhere: '다른 지역',
  results: '검색 결과',
  closed: '폐업',
  beenHere: '가봤어요',
  beenHereLabel: '{{name}} 가봤어요',
  ownPosition: '내 {{position}}위',
  add: '새 가게 추가',
  addPrompt: '찾는 가게가 없나요? 가장 먼저 추가해 보세요.',
  empty: {
    title: '‘{{query}}’ 검색 결과가 없어요',
    message: '더 짧은 이름이나 메뉴로 찾아보거나, 직접 추가해 보세요.',
  },
  picker: {
    fieldLabel: '가게 이름 검색',
    prompt: '가게 이름을 입력해 주세요',
    emptyMessage: '이름의 일부만 입력하거나 다르게 적어 보세요.',
  },
};
