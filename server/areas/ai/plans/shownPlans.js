// The plans that show the model how to answer, whatever the goal. One with a `similar` plan shows
// it how to take the ideas that fit, fill their blanks, and add what its own goal needs.
import { readPlan } from './workedPlans.js';

const shown = (plan, similar) => ({ plan: readPlan(plan), similar: similar && readPlan(similar) });

// A model follows the last example most, and would overlook its ideas if that one had none.
export const SHOWN_PLANS = [
  shown(
    `Keep [bees] behind [the Elm Street library]
    Prepare: Get the Elm Street library's permission | small; Take a beekeeping course | large all; Buy hives, suits and a smoker | small
    Set up: Assemble the hives | medium; Install a bee colony | medium; Write safety rules | small; Tell the Elm Street neighbours | small
    Care: Inspect the hives | medium weekly; Harvest the honey | medium all; Share out the jars | small`,
  ),
  shown(
    `Race a [soapbox] cart down [Mill Hill]
    Plan: Read the rules and register | small; Design the soapbox cart | medium all; Buy timber, wheels and helmets | small
    Build: Build the chassis | large; Fit steering and brakes | large; Test it on a gentle slope | medium all; Fix what broke | medium
    Race: Invite supporters | small; Race the soapbox cart down Mill Hill | medium all; Post the results and photos | small`,
    `Enter a [model boat] regatta
    Plan: Read the rules and register | small; Design the model boat | medium all; Buy the materials | small
    Build: Build the hull | large; Test it on a pond | medium all; Fix what broke | medium
    Race: Invite supporters | small; Race the model boat | medium all; Post the results and photos | small`,
  ),
  shown(
    `Digitise [Grandpa's 600 negatives]
    Gather: Ask for Grandpa's negatives | small; Pick the best negatives | medium all; Borrow a film scanner | small
    Scan: Test the scanner's settings | small; Scan the 600 negatives | large; Correct faded colours | large; Write the captions | medium
    Share: Back up the files | small; Order the prints | small; Hand over Grandpa's digitised negatives | small`,
    `Make a [wedding] photo album
    Gather: Ask for wedding photos | small; Pick the best shots | medium all
    Lay out: Lay out the wedding pages | large; Write the captions | medium
    Share: Order the prints | small; Hand over the wedding album | small`,
  ),
];

/** Without an example of their own, these languages come out stiff and stray from the goal. */
export const SHOWN_IN = {
  Korean: shown(
    `[동네 책방] 지도 만들기
    기획: 소개할 책방 정하기 | small all; 책방 주인에게 허락 받기 | small; 재료 구입하기 | small
    제작: 동네 책방 방문해 조사하기 | medium; 소개 글 쓰기 | large; 지도 그리기 | large; 틀린 정보 점검하기 | small
    배포: SNS에 홍보하기 | small; 지도 인쇄하기 | small; 동네 책방 지도 나눠 주기 | medium all`,
    `[학교 맛집] 지도 만들기
    기획: 소개할 맛집 정하기 | small all; 맛집 주인에게 허락 받기 | small; 재료 구입하기 | small
    제작: 맛집 방문해 조사하기 | medium; 소개 글 쓰기 | large; 지도 그리기 | large
    배포: SNS에 홍보하기 | small; 학교 맛집 지도 나눠 주기 | medium all`,
  ),
  Japanese: shown(
    `[商店街]で[スタンプラリー]を開く
    準備: 商店街の許可をもらう | small; 日程とコースを決める | small all; スタンプと景品を買う | small
    制作: 地図をデザインする | large; 各店にスタンプ台を置く | medium; コースを試しに歩く | medium all; チラシで告知する | medium
    本番: スタンプラリーを実施する | large all; 景品を渡す | small; 結果を報告する | small`,
    `Hold a [treasure hunt]
    Prepare: Get permission | small; Set the date and route | small all; Buy prizes | small
    Make: Design the map | large; Hide the clues | medium; Advertise with flyers | medium
    Hold: Hold the treasure hunt | large all; Hand out the prizes | small`,
  ),
};

/** For a goal of a kind that the library lacks. With no ideas to follow, the model's Korean rambles. */
export const ANY_KIND_IN = {
  Korean: readPlan(`[무엇] 하기
    준비: 무엇 방법 조사하기 | medium; 장소 정하고 허락 받기 | small; 재료와 도구 구입하기 | small
    실행: 순서와 규칙 정하기 | small all; 무엇 만들기 | large; 시험해 보고 고치기 | medium
    마무리: 주변에 알리기 | small; 무엇 하기 | large all; 점검하고 결과 정리하기 | small`),
};
