// Model-labelled. A wish is followed if no line matches `none`, two or more titles match `more`, and
// a plan asked to be shorter has six to-dos at most.
const on = (goal, wishes) => wishes.map(([steer, check]) => ({ goal, steer, ...check }));
const isShorter = true;

export const WISHES = [
  ...on('Give a class presentation on coral reefs', [
    ['we won’t be using slides', { none: 'slide|powerpoint' }],
    ['skip the speaker notes', { none: 'speaker notes' }],
    ['no rehearsal', { none: 'rehears' }],
    ['add a quiz for the audience', { more: 'quiz|question' }],
    ['fewer tasks please', { isShorter }],
    ['needs more research', { more: 'research|source|study|investigat|read|gather' }],
  ]),
  ...on('Launch a carpool app', [
    ['forget about interviews', { none: 'interview' }],
    ['more on privacy', { more: 'privacy|data|encrypt|consent' }],
    ['no beta, no store listing', { none: 'beta|listing' }],
    ['include marketing', { more: 'market|promot|advert|social media|campaign' }],
    ['just the essentials', { isShorter }],
    [
      'drop the database and add accessibility',
      { none: 'database', more: 'accessib|screen reader|contrast' },
    ],
  ]),
  ...on('Throw a farewell party for Mr Alvarez', [
    ['we already have a venue', { none: '(book|find|choose|reserve).*venue' }],
    ['without cake or decorations', { none: 'cake|decorat' }],
    ['music', { more: 'music|playlist|song|DJ|band|speaker|sound' }],
    ['nothing about gifts', { none: 'gift' }],
    ['way too long', { isShorter }],
    ['can you add some games?', { more: 'game' }],
  ]),
  ...on('Run a 10k in May', [
    ['don’t mention shoes', { none: 'shoe' }],
    ['focus on nutrition', { more: 'nutri|meal|diet|eat|hydrat|protein|carb|food|fuel' }],
    ['take out the registration', { none: 'regist' }],
    ['more stretching', { more: 'stretch|yoga|flexib' }],
  ]),
  ...on('독도 역사 조별 발표하기', [
    ['대본은 필요 없어요', { none: '대본' }],
    ['좀 더 짧게', { isShorter }],
  ]),
  ...on('Ein Sommerfest für den Verein organisieren', [
    ['bitte keine Plakate', { none: 'Plakat|Poster' }],
    ['mehr zum Thema Getränke', { more: 'Getränk|Bier|Wasser|Saft' }],
  ]),
  ...on('Hacer una presentación sobre los mayas', [
    ['quita las diapositivas', { none: 'diapositiva' }],
    ['más corto', { isShorter }],
  ]),
  ...on('新入生歓迎会を開く', [['ゲームをもっと増やして', { more: 'ゲーム' }]]),
  ...on('做一次关于长城的课堂展示', [['去掉幻灯片', { none: '幻灯片|PPT' }]]),
];
