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
    'Build an insect hotel for the Hillcrest nursery',
    'insect|hotel|bug; Hillcrest|nursery',
    'permi|approv|consult|locat|site|spot; design|sketch|plan|research; material|wood|supplies|bamboo|tools; build|assembl|construct; install|mount|place|set up|hang|deliver|present',
  ),
  known(
    'en',
    'Score 110 on the TOEFL',
    'TOEFL; 110',
    'diagnostic|baseline|assess|mock|weak; regist|book|schedul; vocab|words|grammar; listening|reading|speaking|writing|essay; (take|sit|pass).*(TOEFL|real|actual|official)',
  ),
  fresh(
    'en',
    'Map every public drinking fountain in Dunmore',
    'fountain; Dunmore',
    'research|list|existing|council|identify; area|route|zone|divide|tool|app|GPS|software|equipment; visit|survey|walk|locat|find; record|photo|coordinates|document|data; (creat|mak|draw|publish|shar|print|compil|design).*map',
  ),
  known(
    'en',
    'Write a 3,000-word group essay on the Suez Crisis',
    'Suez; 3,?000|essay',
    'question|thesis|topic|argument; source|research; outline|section; draft|write; proofread|edit|revis|submit',
  ),
  fresh(
    'en',
    'Hatch a dozen duck eggs in the biology lab',
    'duck|egg; lab|dozen|12',
    'permi|approv|research|learn; incubator; (buy|source|obtain|get|order|purchase|collect|acquire|procure).*egg; temperature|humid|turn|monitor|candl; brooder|duckling|home|care|feed',
  ),
  known(
    'en',
    'Start a YouTube channel about repairing old radios',
    'YouTube|channel|video; radio',
    'niche|name|topic|concept|plan|idea; camera|gear|equipment|mic|light; film|record|shoot; edit; publish|launch|release|upload',
  ),
  fresh(
    'en',
    'Bury a time capsule to be opened in 2052',
    'capsule; 2052',
    'permi|approv|locat|site|spot; container|box|waterproof|(buy|choose|select|purchase|get|design|obtain).*capsule; item|letter|content|memor; seal|pack|preserv|protect; bury|dig',
  ),
  known(
    'en',
    'Hike the West Highland Way in six days',
    'West Highland|Way; six|6',
    'route|itinerar|stage|research; book|accommodation|reserv|hut|camp; gear|boots|equipment|pack; train|practice|fitness; (hike|walk|complete|start|set off|climb|finish).*(West Highland|Way)',
  ),
  fresh(
    'en',
    'Launch a weather balloon and recover its camera',
    'balloon; camera',
    'permi|approv|regulat|authorit; helium|material|equipment|buy|purchase|supplies; payload|assembl|attach|build|mount|install; GPS|track|predict|forecast|weather cond; recover|retriev',
  ),
  fresh(
    'en',
    'Make a tactile map of our campus for blind students',
    'tactile|map; blind|campus',
    'consult|interview|research|needs|standard; survey|measur|layout|plan|sketch|design; material|braille|textur|print; test|feedback; install|distribut|present|share|deliver|hand',
  ),
  known(
    'ko',
    '한국사능력검정 1급 합격하기',
    '한국사; 1급',
    '범위|계획|교재; 접수|등록|신청; 개념|공부|정리|강의; 기출|모의|문제; 응시|시험 보|합격',
  ),
  fresh(
    'ko',
    '학교 복도에 분실물 보관함 만들기',
    '분실물|보관함; 복도|학교',
    '조사|자료; 허락|허가|승인; 디자인|설계|도안; 재료|구입|구매; 설치|완성|배치',
  ),
  known(
    'ko',
    '동아리 홍보 영상 찍기',
    '동아리; 영상',
    '기획|주제|콘셉트|컨셉; 대본|콘티|스토리보드|시나리오; 촬영|찍; 편집; 올리|업로드|공개|게시|배포',
  ),
  fresh(
    'ko',
    '버려진 자전거 10대 손봐서 타고 다니기',
    '자전거; 10|버려진',
    '상태|점검|확인; 부품|도구|공구; 청소|세척|분해; 고치|수리|교체|손보; 시험|시운전|타 보|타고|타기',
  ),
  fresh(
    'ko',
    '마을 어르신께 스마트폰 사용법 알려 드리기',
    '어르신; 스마트폰',
    '수요|조사|필요; 장소|경로당|허락|일정; 자료|교재|교안|도구; 수업|교육|알려|가르|강의|시작; 복습|점검|피드백|설문|결과|보완',
  ),
  known(
    'ja',
    'TOEICで800点を取る',
    'TOEIC; 800',
    '診断|模試|模擬|実力|弱点|レベル; 申し込|申込|登録|予約; 単語|語彙|文法; リスニング|聞|リーディング|読|スピーキング; 受験|受ける|本番',
  ),
  fresh(
    'ja',
    '校庭に日時計を作る',
    '日時計; 校庭',
    '許可|場所|位置; 調べ|調査|設計|デザイン|計算; 材料|道具|資材; 作る|作成|製作|制作|組み立|設置|立て; 確認|調整|テスト|試',
  ),
  known(
    'ja',
    '北海道へ卒業旅行に行く',
    '北海道; 旅行',
    '日程|日付|予算; 場所|行き先|観光|ルート|計画; 航空|飛行機|フライト|交通|チケット; 宿|ホテル; 荷|保険|出発|パッキング',
  ),
  fresh(
    'ja',
    '商店街の古い看板を写真に残す',
    '看板; 商店街|写真',
    '許可|店主|連絡; リスト|調べ|調査|探|場所|選; 撮影|撮る; 整理|編集|選|保存|バックアップ; 公開|展示|共有|発表|アルバム|印刷',
  ),
  fresh(
    'ja',
    '使わなくなったランドセルを集めて海外に送る',
    'ランドセル; 海外|送',
    '団体|送り先|寄付先|受け入れ|調べ|調査|連絡|宛先; 告知|呼びかけ|募集|チラシ|宣伝|依頼; 集め|回収|収集; 点検|確認|清掃|洗|検品|状態|整理|梱包; 発送|送る|輸送|配送',
  ),
  known(
    'zh',
    '通过大学英语六级考试',
    '六级|英语',
    '诊断|模拟|水平|摸底|评估|大纲|范围; 报名|注册|预约; 词汇|单词|语法|复习|学习; 听力|阅读|写作|真题|练习; 参加|应试|通过',
  ),
  fresh(
    'zh',
    '在宿舍楼下搭一个流浪猫窝',
    '猫; 宿舍|窝',
    '许可|同意|批准|申请|位置|地点; 设计|研究|了解|调查; 材料|工具; 搭建|组装|制作|建造|安装|搭; 检查|清洁|维护|喂|观察|食物',
  ),
  known(
    'zh',
    '为班级做一个失物招领网站',
    '失物|招领; 网站',
    '页面|需求|功能; 设计|布局|草图; 域名|托管|服务器|主机; 测试|检查; 上线|发布|推出|启动',
  ),
  fresh(
    'zh',
    '给校园里的五十棵树做二维码名牌',
    '树; 二维码|名牌',
    '许可|同意|批准|清单|统计|确定|选择; 资料|信息|识别|研究|品种|树种; 二维码; 制作|打印|印刷|设计; 安装|挂|贴|固定',
  ),
  fresh(
    'zh',
    '测量学校池塘一个月的水质',
    '水质|水; 池塘',
    '许可|指标|方法|参数|计划|研究; 工具|设备|试纸|仪器|器材; 采样|取样|水样|测量|检测; 记录|分析; 报告|结果|汇报',
  ),
  known(
    'de',
    'Ein Referat über die Hanse halten',
    'Hanse; Referat|Vortrag|Präsentation',
    'Quelle|recherch; Gliederung|Struktur|Kernaussage|Botschaft|gliedern|Skizze|Entwurf; Folie|Präsentation (erstellen|gestalten); üben|prob; halten|vortragen|präsentieren',
  ),
  fresh(
    'de',
    'Einen Lehmbackofen auf dem Schulhof bauen',
    'ofen; Lehm|Schulhof',
    'Genehmigung|Erlaubnis|Standort|Platz|Ort; Plan|entw|Design|recherch; Material|Lehm (be|kauf)|Werkzeug; bauen|formen|mauern|errichten|Fundament; trockn|test|prob|backen|heizen',
  ),
  known(
    'de',
    'Im Herbst den Kölner Halbmarathon laufen',
    'Köln; marathon',
    'anmeld|registr; Trainingsplan|Plan; Schuh; (lange|Woche|wöchentlich).*(lauf|läuf)|lauf.*Woche; marathon.*(laufen|absolv|teilnehm|beenden)|(lauf|teilnehm).*marathon',
  ),
  fresh(
    'de',
    'Die Stolpersteine in unserem Viertel putzen und dokumentieren',
    'Stolperstein|Steine; Viertel|dokument',
    'Liste|Standort|recherch|Karte|finden|identifiz|lokalis; Putzmittel|Material|Reinigungsmittel|Werkzeug|Ausrüstung; putzen|reinigen|säubern; Foto|fotograf; Bericht|veröffentlich|präsentier|teilen|Dokumentation',
  ),
  fresh(
    'de',
    'Einen Krötenzaun an der Landstraße betreuen',
    'Kröte|zaun; straße',
    'Genehmigung|Erlaubnis|Behörde|Naturschutz|Kontakt|informier|recherch; Material|Eimer|Ausrüstung|Werkzeug; aufbau|aufstell|installier|errichten|reparier; kontroll|überprüf|inspiz|überwach; zähl|dokument|Daten|Bericht|notier',
  ),
  known(
    'es',
    'Grabar un documental sobre los pescadores de Cudillero',
    'pescador; Cudillero|documental',
    'investig; entrevist; grab|film|rodar; edit|mont; estren|proyect|public|present|exhib|final',
  ),
  fresh(
    'es',
    'Construir un telescopio con tubos de PVC',
    'telescopio; PVC|tubo',
    'investig|diseñ|plan|aprend; lente|espejo|material; cort|ensambl|mont|constru; aline|ajust|enfo|colim|calibr; prob|prueba|observ',
  ),
  known(
    'es',
    'Aprobar el examen final de anatomía',
    'anatom; examen',
    'temario|tema|plan|programa; apuntes|material|resum|recurso|tarjeta; estudi|repas|memoriz; simulacro|práctica|pregunta; (hacer|presentar|rendir|tomar|realizar|aprobar).*examen',
  ),
  fresh(
    'es',
    'Montar un banco de semillas en la biblioteca del pueblo',
    'semilla; biblioteca',
    'permiso|acuerdo|hablar|autoriz|contact|espacio; (recog|recolect|reun|conseg|compr|obten|adquir|recopil).*semilla|donac; etiquet|clasific|catalog|organiz|inventario; almacen|sobre|frasco|conserv|estant|contenedor; inaugur|anunci|promo|abrir|difund|taller|comunidad',
  ),
  fresh(
    'es',
    'Contar las aves de la laguna durante la primavera',
    'aves; laguna',
    'identific|guía|especie|aprend|investig; prismático|binocular|equipo|material; horario|calendario|punto|ruta|fecha|zona|plan|lugar; contar|conteo|observ|censo; datos|informe|resultado',
  ),
];
