// Model-labelled, and never used to tune a prompt. A plan must keep at least half of the
// `specifics`, and `steps` are those of a sound plan. Each is a pattern that one title must match.
const labelled = (isNewKind) => (language, goal, specifics, steps) => ({
  language,
  goal,
  isNewKind,
  specifics: specifics.split('; '),
  steps: steps.split('; '),
});
// Of a kind that the library of worked plans has, and of one that it lacks.
const known = labelled(false);
const fresh = labelled(true);

export const GOALS = [
  fresh(
    'en',
    'Launch a weather balloon with a camera to 30 km',
    'balloon; camera|30',
    'permi|regulat|clearance|authorit|notify; buy|purchase|order|get|gather|acquire|source|obtain; payload|attach|assemble|mount|build; test; launch|release; recover|retriev|track',
  ),
  known(
    'en',
    'Pass the Goethe B1 German exam',
    'B1|Goethe; German',
    'regist|book; vocab|words; grammar; mock|practice (test|exam); (take|sit|pass).*(exam|B1)',
  ),
  fresh(
    'en',
    'Trace the Okafor family tree back five generations',
    'Okafor|family; five|generation',
    'interview|relatives|ask|talk; record|archive|certificate|census|document; verif|check|confirm|cross; chart|draw|tree|diagram; share|present|print|publish',
  ),
  known(
    'en',
    'Record a six-episode podcast on women in astronomy',
    'astronom; six|women',
    'outline|research|topic|plan; guest; record; edit; publish|release|launch',
  ),
  fresh(
    'en',
    'Build an escape room in the school basement',
    'escape|puzzle; basement',
    'permi|approv|safety; theme|story; puzzle; prop|decorat|material|build; test|trial',
  ),
  known(
    'en',
    'Raise £1,500 for the Harbour food bank',
    '1,?500; food bank',
    'contact|agree|ask; page|donation|collect; sponsor|business; event|sale|share|promot|post; thank|hand|deliver|transfer',
  ),
  fresh(
    'en',
    'Count the bats in Linden Park and report to the council',
    'bat; Linden|council',
    'permi|method|learn|research|route|identify; detector|equipment|gear; count|survey|observ; analy|compile|data; report',
  ),
  known(
    'en',
    'Ship a flashcard app for nursing students',
    'flashcard; nursing',
    'interview|research|survey; design; build|develop|implement; test; release|launch|publish|ship',
  ),
  fresh(
    'en',
    'Bury a time capsule for the class of 2052',
    'capsule; 2052',
    'permi|location|site|spot; container|box|buy|purchase; collect|gather|letter|items; seal|pack|preserv; bury',
  ),
  fresh(
    'en',
    'Set up a seed library at the community centre',
    'seed; community',
    'permi|approv|space|location|agree; collect|source|donat|gather|buy|purchase|order; label|catalog|sort|organi; rule|system|guideline|polic; open|launch|promot|advertis|announc',
  ),
  known(
    'ko',
    '토플 100점 넘기',
    '토플|TOEFL; 100',
    '접수|신청|등록; 단어|어휘; 모의; 말하기|듣기|읽기|쓰기|리스닝|스피킹|독해|답변; 응시|시험|달성|넘기',
  ),
  fresh(
    'ko',
    '기숙사 우산 대여함 운영하기',
    '우산; 기숙사|대여',
    '허가|허락|승인|협의|위치|장소; 구매|구입|모으|수집|준비|기부; 규칙|방법|시스템|절차|장부; 홍보|안내|알리|공지; 점검|관리|운영',
  ),
  known(
    'ko',
    '인공지능 윤리 조별 발표 준비하기',
    '인공지능|AI; 윤리',
    '조사; 목차|주제; 슬라이드|PPT; 리허설|연습; 발표하기',
  ),
  fresh(
    'ko',
    '할머니 김장 김치 50포기 담그기',
    '김치|김장; 50|할머니',
    '레시피|배우|방법|조리법|날짜; 구매|구입|사기|재료|주문; 절이|소금|씻|손질; 양념|버무|담그; 보관|숙성|나누|나눠|저장',
  ),
  fresh(
    'ko',
    '학교 축제에서 귀신의 집 운영하기',
    '귀신; 축제|학교',
    '장소|허가|신청|교실; 테마|컨셉|주제|스토리|기획|설계; 소품|분장|의상|장식|꾸미; 리허설|연습|점검|테스트; 운영|진행|열기',
  ),
  known(
    'ja',
    '簿記2級に合格する',
    '簿記|2級',
    '申し込|申込|登録; 教材|テキスト|範囲|参考書; 問題; 模擬|過去; 受験|受け|合格',
  ),
  fresh(
    'ja',
    '校庭にビオトープの池を作る',
    '池; ビオトープ|校庭',
    '許可|場所|位置; 設計|計画|デザイン; 掘; 植; 管理|観察|点検|メンテナンス|確認',
  ),
  known(
    'ja',
    '京都の歴史についてグループ発表をする',
    '京都; 歴史',
    '調べ|資料|調査|情報; 構成|アウトライン|概要|テーマ|メッセージ; スライド; 練習|リハーサル; 発表',
  ),
  fresh(
    'ja',
    '町内で防災訓練を実施する',
    '防災|訓練; 町内|住民',
    '日程|日時|日付|計画; 消防|自治体|協力|連絡|許可; 避難|シナリオ|内容; 告知|案内|周知|知らせ|通知|募集|広報|招待; 実施|行う|開催',
  ),
  fresh(
    'ja',
    '千羽鶴を折って病院に届ける',
    '鶴; 病院',
    '紙; 折る|折り方|折っ|作成|作る; 糸|つな|繋|束|まとめ; 連絡|確認|許可; 届け|渡|配達|送',
  ),
  known(
    'zh',
    '一起跑完厦门半程马拉松',
    '厦门; 马拉松',
    '报名|注册; 计划; 跑; 鞋|装备; 完成|参加|跑完',
  ),
  fresh(
    'zh',
    '在宿舍楼建一个旧书漂流角',
    '书; 宿舍|漂流',
    '许可|批准|位置|地点|申请; 收集|捐; 书架|布置; 规则|分类|整理; 宣传|推广|通知|开放',
  ),
  known(
    'zh',
    '做一个校园二手交易小程序',
    '二手; 校园|小程序',
    '需求|调研|访谈|采访|调查; 设计; 开发|实现|构建|编写; 测试; 发布|上线',
  ),
  fresh(
    'zh',
    '观测英仙座流星雨并拍摄延时视频',
    '流星; 英仙|延时',
    '地点|位置|场地; 时间|日期|天气; 相机|设备|器材|三脚架; 拍; 剪辑|编辑|合成|后期|制作',
  ),
  fresh(
    'zh',
    '给教室做一个蚯蚓堆肥箱',
    '蚯蚓; 堆肥',
    '研究|了解|学习|查|设计; 材料|购买; 制作|组装|搭|钻|建; 放入|加入|添加|引入|投放; 检查|维护|观察|监|喂',
  ),
  known(
    'de',
    'Die Statistik-Klausur im April bestehen',
    'Statistik',
    'Themen|Stoff|Lehrplan; zusammenfass|wiederhol|lernen|Kapitel; Aufgaben|Übung|Probleme|Fragen; Altklausur|Probe|früher|alte|vergangen; (Klausur|Prüfung).*(schreiben|bestehen|ablegen)|(schreib|besteh).*(Klausur|Prüfung)',
  ),
  fresh(
    'de',
    'Ein Floß bauen und damit den Neckar hinunterfahren',
    'Floß; Neckar',
    'Genehmig|Erlaubnis|Route|Strecke; Material|Holz; bau; test|prüf|Probe; Sicherheit|weste',
  ),
  known(
    'de',
    'Einen Kurzfilm über unsere Großeltern drehen',
    'Großeltern',
    'Drehbuch|Skript; Kamera|Ausrüstung|Equipment; dreh|film|aufn; schn(eid|itt)|bearbeit; zeig|vorführ|veröffentl|präsent|Premiere',
  ),
  fresh(
    'de',
    '200 Liter Apfelsaft aus Streuobst pressen',
    'Apfel|Äpfel; 200|Streuobst',
    'Presse|Mosterei; ernte|sammel|pflück; wasch|reinig|sortier; press; füll|Flasche',
  ),
  fresh(
    'de',
    'Einen Krötenzaun an der Landstraße betreuen',
    'Kröte|Zaun; Landstraße|Straße',
    'Genehmig|Erlaubnis|Behörde|Naturschutz; Material|Eimer; aufbau|aufstell|install|erricht|bauen; kontroll|überprüf|überwach|inspi; zähl|dokument|Bericht|protokoll',
  ),
  known(
    'es',
    'Organizar un torneo de fútbol sala para 12 equipos',
    'fútbol; 12|equipos',
    'fecha|formato; reserv|cancha|pista|lugar; inscri|registr; árbitr|calendario|horario; celebr|realiz|jugar|premio|llevar a cabo',
  ),
  fresh(
    'es',
    'Construir un horno solar y cocinar pan en él',
    'horno; pan',
    'diseñ|investig|plano; material; constru|mont|ensambl; prob|prueba|temperatura; hornear|cocin|hornea',
  ),
  known(
    'es',
    'Escribir el trabajo de fin de grado sobre turismo rural',
    'turismo',
    'pregunta|tema; literatura|bibliogr|fuentes; datos; escrib|redact; entreg|present|defend|envi',
  ),
  fresh(
    'es',
    'Montar un planetario casero para la clase de primaria',
    'planetario; primaria|clase|alumnos|estudiantes|niños',
    'investig|diseñ; material; constru|mont|cúpula|ensambl; prob|prueba|ensay; present|mostr|sesión|enseñ|demostr',
  ),
  fresh(
    'es',
    'Hacer un censo de los árboles del barrio de Triana',
    'árbol; Triana|barrio',
    'mapa|zona|área|ruta; ficha|formulario|herramienta|método|material|equipo; identific|medir|contar|registr; datos; informe|present|compart|public',
  ),
];
