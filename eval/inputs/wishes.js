// Model-labelled. A wish is followed if no line matches `none`, two or more titles match `more`, and
// a plan asked to be shorter has six to-dos at most.
const on = (goal, wishes) => wishes.map(([steer, check]) => ({ goal, steer, ...check }));
const isShorter = true;

export const WISHES = [
  ...on('Make a short horror film', [
    ['we’re not doing auditions', { none: 'audition' }],
    ['leave out the storyboard', { none: 'storyboard' }],
    ['add special effects make-up', { more: 'make-?up|effect|prosthetic|blood' }],
    ['this is too much', { isShorter }],
    ['we need something about permits', { more: 'permi' }],
    ['get rid of music and posters', { none: 'music|poster' }],
  ]),
  ...on('Open an online shop for used vinyl records', [
    ['photos are done already', { none: 'photo' }],
    ['more about shipping', { more: 'ship|packag|deliver|courier|postage' }],
    ['NO SOCIAL MEDIA', { none: 'social media' }],
    ['keep it minimal', { isShorter }],
    ['taxes', { more: 'tax|VAT' }],
    [
      'skip pricing, add customer service',
      { none: 'pric', more: 'customer|support|return|inquir|FAQ' },
    ],
  ]),
  ...on('Take a week-long trip to Iceland', [
    ['flights are booked', { none: 'flight' }],
    ['we don’t need insurance', { none: 'insurance' }],
    ['please cover hiking', { more: 'hik|trail|boots|trek' }],
    ['half as many', { isShorter }],
    ['put in some things about saving money', { more: 'sav|budget|cheap|money|cost|discount' }],
  ]),
  ...on('Pass the organic chemistry final', [
    ['remove flashcards', { none: 'flashcard' }],
    ['more on reaction mechanisms', { more: 'mechanism|reaction' }],
    ['anything but past papers', { none: 'past paper' }],
    ['a short list is enough', { isShorter }],
    ['we should also get enough sleep', { more: 'sleep|rest|bed' }],
  ]),
  ...on('제주도 졸업 여행 다녀오기', [
    ['숙소는 이미 잡았어요', { none: '숙소' }],
    ['맛집 관련해서 더 추가해 줘', { more: '맛집|식당|음식|레스토랑' }],
  ]),
  ...on('Einen Spendenlauf organisieren', [
    ['ohne Sponsoren', { none: 'Sponsor' }],
    ['bitte kürzer', { isShorter }],
  ]),
  ...on('Organizar una fiesta sorpresa para Lucía', [
    ['nada de decoración', { none: 'decora' }],
    ['añade algo sobre fotos', { more: 'foto' }],
  ]),
  ...on('環境問題についてクラスで発表する', [['スライドは使いません', { none: 'スライド' }]]),
  ...on('开发一个记账应用', [['多写一些测试方面的任务', { more: '测试' }]]),
];
