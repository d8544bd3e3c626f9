// With no ideas to follow, the model's Korean rambles. So a Korean goal of a kind that the library
// lacks gets the outline for its verb: make, study, collect, mend, run, hold or learn.
import { wordsOf } from '../../../../core/suggestions/terms.js';
import { readPlan } from './workedPlans.js';

const BY_VERB = [
  `[무엇] 만들기 | 만들 제작 설치 세우 세워 짓기 꾸미 조성 그리기 달기
  설계: 무엇 사례와 방법 조사하기 | medium; 크기와 디자인 정하기 | small all; 필요한 허락 받기 | small
  제작: 재료와 도구 구입하기 | small; 무엇 만들기 | large all; 시험해 보고 고치기 | medium
  완성: 마감 손질하기 | medium; 무엇 완성하기 | medium all`,
  `[무엇] 조사하기 | 조사 기록 분석 파악 알아보 집계 세기 재기
  계획: 관련 자료 찾아보기 | medium; 조사 방법과 범위 정하기 | small all; 기록 양식과 도구 준비하기 | small
  조사: 현장에서 무엇 조사하기 | large all; 사진과 수치 기록하기 | medium; 빠진 자료 보완하기 | medium
  정리: 자료 분석하기 | medium; 보고서 쓰기 | large; 무엇 결과 알리기 | small`,
  `[무엇] 모으기 | 모으 모아 수집 수거 나눔 나누 나눠 물려 전달 기증
  준비: 받을 곳과 협의하기 | small; 수거함과 보관 장소 마련하기 | small; 안내문 만들어 홍보하기 | medium
  수거: 무엇 모으기 | large all; 상태 확인하고 분류하기 | medium all; 손질하고 포장하기 | medium
  전달: 전달 일정 알리기 | small; 무엇 전달하기 | medium all`,
  `[무엇] 고치기 | 고치 고쳐 수리 복원 보수 손보 손봐 되살리 정비
  진단: 무엇 상태 살펴보기 | small; 고치는 방법 알아보기 | medium; 허락과 예산 받기 | small
  수리: 부품과 도구 구입하기 | small; 분해하고 청소하기 | medium all; 망가진 곳 고치기 | large
  마무리: 다시 조립하고 손질하기 | medium; 무엇 시험해 보기 | small all`,
  `[무엇] 운영하기 | 운영 도입 빌려 대여
  기획: 수요 알아보기 | medium; 장소 정하고 허락 받기 | small; 이용 규칙 정하기 | small all
  준비: 필요한 물품 마련하기 | medium; 당번 정하기 | small all; 안내문 만들어 홍보하기 | medium
  개시: 시범 운영하기 | medium; 의견 듣고 보완하기 | small; 무엇 정식으로 운영하기 | large all`,
  `[무엇] 열기 | 열기 열어 개최 주최
  기획: 날짜와 예산 정하기 | small all; 장소 예약하기 | small; 무엇 진행 순서 짜기 | medium
  준비: 홍보하고 신청 받기 | medium; 필요한 물품 준비하기 | medium; 당일 역할 나누기 | small all
  당일: 행사장 꾸미기 | medium all; 무엇 진행하기 | large all`,
  `[무엇] 배우기 | 배우 배워 익히 공부 연습 외우 마스터
  준비: 지금 실력 확인하기 | small all; 교재와 강의 고르기 | small; 연습 계획 세우기 | small all
  연습: 무엇 기초 익히기 | large all; 매일 연습하기 | medium all daily; 서로 봐 주기 | small all weekly
  마무리: 어려운 부분 다시 연습하기 | medium all; 무엇 실력 선보이기 | medium all`,
].map(readPlan);

const FOR_ANY_VERB = readPlan(`[무엇]
  준비: 방법과 사례 조사하기 | medium; 장소 정하고 허락 받기 | small; 재료와 도구 구입하기 | small
  실행: 역할과 규칙 정하기 | small all; 본격적으로 무엇 진행하기 | large; 점검하고 보완하기 | medium`);
// How such a goal ends is left to the model.
FOR_ANY_VERB.stages.push({ name: '마무리', todos: [] });

const planForVerb = (word) =>
  BY_VERB.find(({ kind }) => kind.split(' ').some((verb) => word.startsWith(verb)));

/** The main verb comes last. */
export const broadKoreanPlan = (goal) =>
  wordsOf(goal).map(planForVerb).findLast(Boolean) ?? FOR_ANY_VERB;
