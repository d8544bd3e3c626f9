// Model-written and model-labelled. None was used to tune the prompt that it scores.
// Today is 1 March 2027. `due` are the deadlines and `others` the text's other dates to come. Each of
// the `requirements` is a pattern that one to-do must match; a brief without them is read only as far
// as its deadlines.
const brief = (goal, due, others, text, more) => ({
  goal,
  due: due.split(', '),
  others: others.split(', ').filter(Boolean),
  text,
  ...more,
});

export const BRIEFS = [
  brief(
    'Finish our urban planning studio project',
    '03-12, 04-09, 04-28',
    '03-23, 05-10',
    `PLAN 310 Neighbourhood Studio: Team Project (60% of the course)

Purpose
Each team of five adopts one bus corridor and works out how it could better serve the people who live along it. We care more about how well you listen than about how bold your drawings are. Teams stay together for the whole term.

Site audit
Walk the corridor by day and after dark. Count pedestrians at 6 crossings and note anything that would stop a wheelchair or a pram. Your audit is to be uploaded by Friday 12 March. A template is on the course page.

Draft proposal
Interview 15 residents or shopkeepers, and quote them only with their consent. Set out 2 options with rough costs, and say which you prefer. The draft may not exceed 12 pages and has to be in by 9 April.

Public review
On 28 April every team pins up its work at the town hall and speaks for 10 minutes to councillors and neighbours. Dress for a public meeting, and be ready to be disagreed with.

Assessment
Marks reward evidence, a clear line from problem to remedy, and drawings that a resident could read without help. Each student also fills in a confidential form about how the work was shared. We read these closely, and adjust marks where they agree that someone did much less.

Support
A mapping tutorial is offered on 23 March for anyone new to the software. The department lends tape measures, clipboards and high-visibility vests. Never work alone after dark, and tell your tutor where you will be.

Small print
Grades are released on 10 May. Credit all photographs and data that are not your own. Extensions are granted to whole teams only, and only if requested before the day. Printing is at your own expense, so keep colour for where it counts.`,
    { isOnePage: true },
  ),
  brief(
    'Win the schools water challenge',
    '03-19, 04-16, 04-27',
    '03-09, 04-30',
    `Schools Water Challenge: guidance for entrants

What we ask
Find out where your school wastes water, and try one way of wasting less. Entries are welcome from teams of three to six pupils. A member of staff must sign the entry, but the ideas and the work must be the pupils' own.

Getting started
An online briefing for teachers takes place on March 9. Your expression of interest, 150 words naming the problem, should reach us by March 19. We will reply with a team number.

The investigation
Read the water meter on 14 days in a row, and survey 60 pupils about their habits. Then make your change and measure again. Write up what happened in a logbook with 3 charts. Logbooks are due April 16, and we cannot accept late ones.

The final
Every team pitches to the judges by video call on April 27. The pitch lasts 5 minutes and every member should speak.

What the judges like
Careful measurement counts for more than a large saving. Say what surprised you and what did not work. A cheap change that another school could copy tomorrow will beat an expensive one that depends on a grant. Neat presentation helps, but nobody has won on neatness alone.

Staying safe
Ask the caretaker before you touch a meter or a valve. Do not enter plant rooms or lift drain covers. Leave names out of your survey, and get permission before you photograph anybody.

Prizes
Winners are announced on April 30. The first prize is a rainwater tank, fitted free of charge, and each finalist receives a book token. Entries stay the property of their authors, though we may quote from them in our newsletter and on our website.`,
    { isOnePage: true },
  ),
  brief(
    'Get through Introduction to Sociology',
    '03-16, 04-06, 04-27',
    '03-02, 03-30',
    `SOC 101 schedule
Mar 2 Culture and norms
Mar 16 Observation essay due
Mar 30 Spring break
Apr 6 Midterm exam
Apr 27 Group presentations`,
  ),
  brief(
    'Build the compiler for our course',
    '03-14, 04-04, 04-25',
    '03-08',
    `Starter code is published on 2027-03-08.
Milestone A: Lexer
Deadline: 2027-03-14 23:59
Milestone B: Parser
Deadline: 2027-04-04 23:59
Milestone C: Code generator
Deadline: 2027-04-25 23:59`,
  ),
  brief(
    'Finish the textiles coursework',
    '03-22, 04-26',
    '03-17, 04-14',
    `Hi everyone, a reminder that we visit the mill on 17/3 (bring lunch). I'd like your sample books on my desk by 22/3. The studio is shut for repairs on 14/4. Finished garments are to be handed in on 26/4. Thanks!`,
  ),
  brief(
    'Do the economics assignment',
    '05-03 or 03-05, 05-04 or 04-05',
    '',
    `Economics assignment
The data sheet is due 3/5.
The essay is due 4/5.`,
  ),
  brief(
    'Apply for the youth arts grant',
    '03-25, 04-22',
    '03-04, 05-17',
    `Applications open on 4th March. Budgets and a project summary have to be with us no later than 25th March. Finalists pitch to the trustees on the 22nd of April. Funding is paid out from May 17th.`,
  ),
  brief(
    'Complete our nursing placement project',
    '03-18, 04-20',
    '03-31',
    `Each team picks one routine on its ward and suggests how it could be made safer. Your plan for the
audit has to be emailed to your supervisor by
Thu 18 Mar. The library holds a drop-in on searching databases on Wed 31 Mar. The written evaluation,
with its references, is due on Tue 20 Apr. For the evaluation, observe 20 handovers and talk to 4 ward
managers. Keep it under 2,500 words.`,
    { requirements: ['20|twenty', '4|four', '2,?500'] },
  ),
  brief(
    'Make our game for the studio class',
    '03-19, 04-16, 04-29',
    '03-26',
    `## Deliverables
- **Design document**: 3/19
- **Playable alpha**: 4/16
- **Final build**: 4/29
## Events
- Guest talk from an indie studio: 3/26`,
  ),
  brief(
    'Prepare for the robotics league',
    '03-20, 04-10, 04-24',
    '03-06, 05-02',
    `Date\tWhat
6 March\tKits are shipped
20 March\tTeam registration closes
10 April\tEngineering notebook due
24 April\tRegional competition
2 May\tRankings published`,
  ),
  brief(
    'Finish the translation seminar',
    '03-26, 04-23',
    '04-02',
    `Our first class was on 8 February. Please bring a finished draft of your chapter on Friday, March 26, when we will swap them. There is no class on Friday, April 2. Revised translations with a commentary are due Friday, April 23 at 5pm. The draft should cover 18 pages of the original. In the commentary, compare 2 published translations and add a glossary of 40 terms.`,
    { requirements: ['18', '2 |two', '40'] },
  ),
  brief(
    'Publish our conference paper',
    '03-10, 03-24, 04-28',
    '04-14, 06-21',
    `IMPORTANT DATES
Abstract submission: 10 March 2027
Full paper submission: 24 March 2027
Notification of acceptance: 14 April 2027
Camera-ready version: 28 April 2027
Early registration opens: 21 June 2027`,
  ),
  brief(
    '마케팅 수업 팀 프로젝트 끝내기',
    '03-18, 04-15, 04-29',
    '03-25',
    `마케팅원론 팀 프로젝트 안내
주제 제안서는 3월 18일까지 제출하세요. 3월 25일에는 현직 마케터 특강이 있습니다. 소비자 30명을 설문한 뒤 분석 보고서를 4월 15일까지 올려야 합니다. 최종 발표는 4월 29일이며 팀당 15분입니다.`,
  ),
  brief(
    '창업 경진대회 나가기',
    '03-24, 04-21',
    '03-10, 04-07',
    `대학생 창업 경진대회
- 사전 설명회: 2027. 3. 10.(수)
- 사업계획서 마감: 2027. 3. 24.(수)
- 서류 결과 발표: 2027. 4. 7.(수)
- 결선 발표 심사: 2027. 4. 21.(수)
사업계획서에는 경쟁사 5곳을 분석한 내용이 들어가야 합니다. 결선 발표는 슬라이드 12장 이내로 준비하세요.`,
    { requirements: ['5', '12'] },
  ),
  brief(
    '物理実験のレポートを仕上げる',
    '03-19, 04-23',
    '03-29',
    `実験計画は3月19日までに提出してください。3月29日は休講です。最終レポートの締め切りは4月23日です。`,
  ),
  brief(
    '完成社会调查课程作业',
    '03-15, 04-12, 04-26',
    '03-22',
    `请各小组在3月15日前提交调查方案。3月22日有一场问卷设计讲座。调查报告4月12日截止。4月26日进行课堂答辩。`,
  ),
  brief(
    'Das Seminarprojekt in Informatik abschließen',
    '03-22, 04-20, 04-29',
    '04-05',
    `Das Pflichtenheft ist bis zum 22. März abzugeben. Am 5. April findet eine freiwillige Sprechstunde statt. Testen Sie den Prototyp mit 8 Personen und reichen Sie die Dokumentation bis 20.04.2027 ein. Die Abschlusspräsentation ist am 29. April.`,
    { requirements: ['8|acht', 'Dokumentation'] },
  ),
  brief(
    'Am Fotowettbewerb teilnehmen',
    '04-11',
    '03-08, 04-25',
    `Die Ausschreibung startet am 8. März. Einsendeschluss ist der 11. April. Die Gewinner werden am 25. April bekannt gegeben.`,
  ),
  brief(
    'Terminar el trabajo de historia del arte',
    '03-17, 04-21',
    '03-24',
    `El esquema del trabajo se entrega el 17 de marzo. El 24 de marzo visitaremos el museo. La versión definitiva debe subirse al campus virtual antes del 21 de abril. En la versión definitiva hay que comentar 6 cuadros y citar 10 libros.`,
    { requirements: ['6|seis', '10|diez'] },
  ),
  brief(
    'Réussir notre projet de chimie',
    '03-23, 04-27',
    '04-06',
    `Le protocole est à rendre le 23 mars. Le laboratoire sera fermé le 6 avril. La soutenance aura lieu le 27 avril.`,
  ),
];
