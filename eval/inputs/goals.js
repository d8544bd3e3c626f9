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
    'Build a weather station on the school roof',
    'weather; roof|school',
    'permi|approv|access; sensor|thermometer|anemometer|equipment|instrument|component|parts; assembl|build|mount|install|construct; test|calibrat; data|record|log|reading',
  ),
  known(
    'en',
    'Pass the AWS Developer Associate exam',
    'AWS; Developer|Associate',
    'guide|objective|syllabus|blueprint|domain|outline; book|regist|schedule the exam; course|study|lab|hands-on; practice (test|exam|question)|mock; (take|sit|pass).*(exam|certif)',
  ),
  fresh(
    'en',
    'Map every wheelchair ramp in Aldersgate town centre',
    'ramp; Aldersgate|wheelchair',
    'area|route|zone|boundar|street|divide; form|checklist|tool|app|criteria|equipment|template; survey|walk|visit|record|measur|photograph|locate|identify; (creat|draw|make|build|compil|design|plot|input|enter).*(map|data); share|publish|present|distribut|submit',
  ),
  known(
    'en',
    'Put on a one-act comedy play at the Riverside Hall',
    'comedy|play; Riverside',
    'script|rights|choose.*play; cast|audition|roles; rehears; costume|props|set; perform|opening|show',
  ),
  fresh(
    'en',
    'Hatch six duck eggs in the biology classroom',
    'duck|egg; six|classroom',
    'incubator; (buy|get|order|source|obtain|acquire|purchase|collect).*eggs; temperature|humidity; turn|candl; brooder|duckling|feed|home',
  ),
  known(
    'en',
    'Write a 5,000-word group report on microplastics',
    'microplastic; 5,?000|report',
    'question|scope|topic; source|research|literature; draft|write; proofread|edit|revis; submit|hand in',
  ),
  fresh(
    'en',
    'Sew 40 tote bags out of old festival banners',
    'tote|bag; 40|banner',
    'collect|gather|obtain|get|ask|source; wash|clean; pattern|design|template; cut; sew|stitch',
  ),
  known(
    'en',
    'Build a booking website for the Kestrel climbing club',
    'booking|website|site; Kestrel|climbing',
    'need|requirement|pages|goal|features|ask|interview; design|wireframe|layout|sketch; build|develop|code|implement; test; launch|publish|live|release|deploy',
  ),
  fresh(
    'en',
    'Catalogue the 900 fossils in the geology cupboard',
    'fossil; 900|cupboard',
    'template|database|spreadsheet|system|fields|software; sort|clean|organi|group; identif|classif|research; photograph; label|number|tag',
  ),
  fresh(
    'en',
    'Set up a compost scheme for our apartment block',
    'compost; apartment|block|resident|neighbo',
    'permi|approv|landlord|management|location|site|spot; bin; rule|guideline|guide|instruction|sign; resident|neighbo|announce|inform|promot|educat; monitor|turn|maintain|check|inspect',
  ),
  known(
    'ko',
    '한국사능력검정시험 1급 따기',
    '한국사; 1급',
    '범위|교재; 접수|신청|등록; 개념|정리|공부; 기출|모의; 응시|시험 보',
  ),
  fresh(
    'ko',
    '학교 연못에 사는 개구리 개체 수 조사하기',
    '개구리; 연못|학교',
    '방법|종류|계획|배우; 도구|장비|준비; 관찰|세기|조사하|채집; 기록|정리|분석; 보고|발표|공유|알리',
  ),
  known(
    'ko',
    '동네 빵집 소개 브이로그 찍어 올리기',
    '빵집; 브이로그|영상',
    '주제|기획|콘티|대본; 장비|섭외|허락|장소; 촬영; 편집; 올리|업로드|공개|게시',
  ),
  fresh(
    'ko',
    '폐현수막으로 장바구니 50개 만들기',
    '장바구니; 현수막|50',
    '수거|모으|수집|구하|구입|확보; 세척|빨|씻|세탁; 디자인|도안|설계|방법; 재단|자르|재봉|바느질|만들기|제작; 나눠|나누|배포|판매|전달',
  ),
  fresh(
    'ko',
    '교실에 분실물 보관함 운영하기',
    '분실물; 교실|보관함',
    '허가|허락|승인|위치|장소; 상자|재료|구입|구매|설치; 규칙|절차|장부|기록; 홍보|안내|알리|공지; 점검|관리|운영|정리',
  ),
  known(
    'ja',
    '英検準1級に合格する',
    '英検|準1級',
    '申し込|申込|登録; 単語|語彙; リスニング|聞|読|ライティング|作文|スピーキング|話; 模擬|過去; 受験|受け|合格',
  ),
  fresh(
    'ja',
    '教室でカイコを育てて糸を取る',
    'カイコ|蚕; 糸|教室',
    '卵|幼虫|入手|購入|買; 箱|容器|飼育|環境; 桑|餌|えさ|エサ; 繭|まゆ; 糸',
  ),
  known(
    'ja',
    'サークルの紹介動画を作って公開する',
    '動画|映像; サークル',
    '企画|テーマ|構成|台本|脚本|内容; 機材|カメラ|場所; 撮影; 編集; 公開|投稿|アップ',
  ),
  fresh(
    'ja',
    '通学路の危険な場所を地図にまとめる',
    '通学路|危険; 地図|マップ',
    '範囲|ルート|計画|経路|コース; 歩|調査|現地|確認|特定; 写真|記録|情報|データ; 地図|マップ; 配|共有|発表|報告|提出|公開',
  ),
  fresh(
    'ja',
    '文化祭で巨大なモザイクアートを展示する',
    'モザイク; 文化祭',
    '許可|場所|スペース; デザイン|図案|下絵|テーマ; 材料|素材|紙|タイル; 貼|制作|作成|作る|組み立; 展示|設置',
  ),
  known(
    'zh',
    '通过大学英语六级考试',
    '六级|英语',
    '报名|注册; 单词|词汇; 听力|阅读|写作; 模拟|真题; 参加.*考试|应考|通过',
  ),
  fresh(
    'zh',
    '给小区的流浪猫搭过冬的窝',
    '猫; 小区|冬|窝',
    '许可|同意|位置|地点|物业; 材料; 制作|搭建|建造|组装|搭; 放置|安置|安装|摆放; 检查|维护|清洁|观察|监',
  ),
  known(
    'zh',
    '办一场五十人的班级毕业晚会',
    '晚会; 毕业|班级|五十',
    '日期|时间|预算; 场地|地点; 邀请|通知; 节目|音乐|食物|餐|装饰|布置; 举办|举行|进行|开始',
  ),
  fresh(
    'zh',
    '测量学校旁边小河的水质',
    '水质|水样; 河',
    '地点|位置|采样点|方法|计划; 工具|设备|试剂|仪器; 采样|采集|取样|收集; 测|检; 报告|分享|汇报|展示|发布',
  ),
  fresh(
    'zh',
    '把外婆的手写菜谱整理成电子版',
    '菜谱|食谱; 外婆|电子',
    '收集|借|找|获取; 扫描|拍; 录入|输入|转录|打字|转换|识别; 校对|核对|检查|修正|确认; 分享|发送|备份|保存|交给',
  ),
  known(
    'de',
    'Ein Referat über die Weimarer Republik halten',
    'Weimar',
    'Quellen|recherch|Informationen|Material; Gliederung|Struktur|Kernaussage|Botschaft|Aufbau; Folien|Präsentation erstell; üben|Probe|proben|Übung; halten|vortragen|präsentier',
  ),
  fresh(
    'de',
    'Zwanzig Nistkästen für den Stadtpark bauen',
    'Nistk; Park|zwanzig|20',
    'Genehmig|Erlaubnis|Standort; Plan|Entw|Design|Maße; Holz|Material; bau|säge|montier|zusammen; aufhäng|anbring|install|befestig|aufstell|platzier',
  ),
  known(
    'de',
    'Eine Woche mit dem Rad an der Donau entlangfahren',
    'Donau',
    'Route|Strecke|Etappe; Unterkunft|Übernacht|buch|Hotel; train|Probefahrt|Übung|Testfahrt; pack|Ausrüstung|Gepäck; fahren|Tour|start|radeln',
  ),
  fresh(
    'de',
    'Einen Tauschschrank im Studentenwohnheim einrichten',
    'Tausch; Wohnheim|Student|Bewohner',
    'Genehmig|Erlaubnis|Standort|Platz|Ort|Raum; (Schrank|Regal|Material).*(kauf|besorg|bau|aufstell|beschaff)|(kauf|besorg|bau|beschaff).*(Schrank|Regal|Material); Regel|Richtlinie; informier|werb|Plakat|bekannt|ankündig; kontroll|überprüf|pfleg|aufräum|wart|überwach',
  ),
  fresh(
    'de',
    'Die Grabsteine des alten Friedhofs dokumentieren',
    'Grab; Friedhof',
    'Genehmig|Erlaubnis; Kamera|Ausrüstung|Formular|Material|Plan; fotograf|Foto; Inschrift|abschreib|notier|erfass|Daten; Archiv|veröffentl|Bericht|teilen|übergeb|präsent',
  ),
  known(
    'es',
    'Lanzar un pódcast sobre el cine argentino',
    'cine; argentin',
    'tema|formato|guion|episodios; micrófono|equipo; grab; edit; public|lanz|subir',
  ),
  fresh(
    'es',
    'Construir un invernadero con botellas de plástico',
    'invernadero; botella',
    'permiso|lugar|ubicación|sitio; recoger|reunir|recolect|recopil|conseguir|juntar; lavar|limpi|cortar; estructura|marco|constru|montar|ensambl; plant|sembr',
  ),
  known(
    'es',
    'Aprobar el examen de anatomía en junio',
    'anatomía',
    'temario|temas|programa|plan; tarjeta|resum|estudi|repas; preguntas|ejercicio|práctic; simulacro|exámenes|prueba; (presentar|hacer|realizar|aprobar|rendir|tomar).*examen',
  ),
  fresh(
    'es',
    'Medir el ruido en las calles de Lavapiés',
    'ruido; Lavapiés|calles',
    'puntos|lugares|ubicaciones|calles|zonas|áreas; sonómetro|medidor|equipo|aplicación|dispositivo|herramienta; medi[rc]|registr; analiz|análisis|mapa; informe|present|compart|public',
  ),
  fresh(
    'es',
    'Hacer un reloj de sol para el patio del colegio',
    'reloj; patio|colegio',
    'permiso|lugar|ubicación|sitio; diseñ|calcul|plano|latitud; material; constru|montar|instal|ensambl|fabric; comprob|prob|ajust|calibr|verific',
  ),
];
