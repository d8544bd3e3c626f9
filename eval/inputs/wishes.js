// Model-labelled. A wish is followed if no line matches `none`, two or more titles match `more`, and
// a plan asked to be shorter has six to-dos at most.
const on = (goal, wishes) => wishes.map(([steer, check]) => ({ goal, steer, ...check }));
const isShorter = true;

export const WISHES = [
  ...on('Stage a school musical', [
    ['costumes are taken care of', { none: 'costume' }],
    ['scrap the tickets', { none: 'ticket' }],
    ['add something on lighting', { more: 'light' }],
    ['way too long', { isShorter }],
    ['we forgot about fundraising', { more: 'fund|sponsor|donat|rais' }],
    ['without auditions or posters', { none: 'audition|poster' }],
  ]),
  ...on('Launch a study timer app', [
    ['we have the designs already', { none: 'design' }],
    ['more about privacy', { more: 'priva|data|GDPR|encrypt|consent' }],
    ['NO BETA TESTING', { none: 'beta' }],
    ['just the essentials', { isShorter }],
    ['accessibility', { more: 'accessib|screen reader|contrast|WCAG' }],
    [
      'forget the store, add marketing',
      { none: 'store', more: 'market|promot|social|advert|campaign' },
    ],
  ]),
  ...on('Hold a charity quiz night for 80 people', [
    ['the venue is booked', { none: 'venue' }],
    ['we don’t want prizes', { none: 'prize' }],
    ['please include food', { more: 'food|snack|cater|menu|drink|refresh' }],
    ['fewer tasks', { isShorter }],
    ['can you put in some bits about safety', { more: 'safe|fire|first.aid|emergenc|risk' }],
  ]),
  ...on('Write a group report on microplastics', [
    ['take out proofreading', { none: 'proofread' }],
    ['more on interviews', { more: 'interview' }],
    ['everything except citations', { none: 'citation' }],
    ['trim it a bit', { isShorter }],
    ['it should have charts too', { more: 'chart|graph|visual' }],
  ]),
  ...on('학과 사진 전시회 열기', [
    ['포스터는 필요 없어요', { none: '포스터' }],
    ['예산 관련 할 일도 넣어 줘', { more: '예산|비용|지출|후원' }],
  ]),
  ...on('Eine Klassenfahrt nach Prag planen', [
    ['keine Versicherung', { none: 'Versicherung' }],
    ['das ist zu viel', { isShorter }],
  ]),
  ...on('Grabar un pódcast sobre ciencia', [
    ['quita la portada', { none: 'portada' }],
    ['más cosas sobre patrocinadores', { more: 'patrocin' }],
  ]),
  ...on('文化祭でクレープの屋台を出す', [['看板は作りません', { none: '看板' }]]),
  ...on('举办一场班级篮球赛', [['再加一些宣传方面的任务', { more: '宣传|海报|推广' }]]),
];
