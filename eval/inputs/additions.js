// Model-labelled. `wrong` matches an addition that repeats the plan, or a step outside its to-do.
const plan = (...todos) =>
  todos.map((todo) => {
    const [, day, category, title] = /(\S+) (.+?): (.+)/.exec(todo);
    return { title, category, dueDate: `2027-${day}` };
  });

const SHOP = plan(
  '03-10 Plan: Choose the candle scents',
  '03-28 Make: Pour the first 100 candles',
  '04-12 Shop: Build the online shop',
  '04-28 Shop: Open for orders',
);
const PLAY = plan(
  '03-08 Prepare: Cast the roles',
  '03-20 Prepare: Make the costumes',
  '04-20 Rehearse: Rehearse all scenes',
  '04-29 Perform: Perform on opening night',
);

export const ADDITIONS = [
  {
    goal: 'Sell handmade candles online',
    planned: SHOP,
    wrong:
      '(choose|select|decide|pick).*scent|(make|pour|produce).*(first|100).*candles|(build|create|set up|develop).*(shop|store|website)|(open|launch).*(shop|store|orders)',
  },
  {
    goal: 'Stage The Tempest',
    planned: PLAY,
    wrong:
      '\\bcast the|assign.*roles|(make|sew|create).*costumes|^rehearse (all|the) (scenes|play)|^perform',
  },
  {
    goal: 'Release a bus timetable app',
    planned: plan(
      '03-12 Design: Sketch the screens',
      '04-10 Build: Code the app and its server',
      '04-29 Launch: Publish the app',
    ),
    wrong:
      '(design|sketch|draw).*(screens|interface)|(build|develop|write|code|implement) the (app|server|back)|(release|launch|publish) the',
  },
  {
    goal: 'Write a paper on microplastics in rivers',
    planned: plan(
      '03-10 Research: Read ten recent studies',
      '03-25 Research: Take water samples',
      '04-15 Write: Write the first draft',
      '04-30 Write: Submit the paper',
    ),
    wrong:
      '(read|review).*(studies|literature|papers)|(take|collect|gather).*samples|(write|draft).*(first draft|the paper)|^submit',
  },
  {
    goal: 'Walk the West Highland Way',
    planned: plan(
      '03-05 Plan: Pick the dates',
      '03-15 Plan: Book the hostels',
      '03-22 Plan: Buy train tickets',
    ),
    wrong:
      '(pick|choose|decide|set).*dates|(book|reserve).*(hostel|accommodation)|(buy|book|purchase).*(train|tickets)',
  },
  {
    goal: 'Einen Flohmarkt in der Schule veranstalten',
    planned: plan(
      '03-08 Planung: Termin festlegen',
      '03-25 Planung: Stände vergeben',
      '04-10 Werbung: Plakate aufhängen',
      '04-28 Markt: Flohmarkt durchführen',
    ),
    wrong:
      '(Termin|Datum).*(festleg|wähl)|Stände (vergeben|zuteilen|verteilen)|Plakate aufhängen|Flohmarkt (durchführen|veranstalten|abhalten)',
  },
  {
    goal: '동아리 소개 영상 만들기',
    planned: plan(
      '03-10 기획: 대본 쓰기',
      '03-30 제작: 영상 촬영하기',
      '04-28 공개: 유튜브에 올리기',
    ),
    wrong: '대본 (쓰|작성)|영상 (촬영|찍)|업로드|올리기',
  },
  {
    goal: 'Sell handmade candles online',
    planned: SHOP,
    breakDown: 'Build the online shop',
    wrong: 'scent|pour|wax|advertis|market',
  },
  {
    goal: 'Stage The Tempest',
    planned: PLAY,
    breakDown: 'Make the costumes',
    wrong: 'audition|ticket|venue|lines|script|\\bset\\b',
  },
  {
    goal: 'Stage The Tempest',
    planned: PLAY,
    breakDown: 'Cast the roles',
    wrong: 'costume|ticket|venue|rehearse',
  },
];
