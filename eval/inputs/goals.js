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
    'Build a cold frame for the Greenway allotment club',
    'cold frame|frame; Greenway|allotment',
    'permi|approv|consult|locat|site|spot; design|sketch|plan|research|measur; material|wood|supplies|timber|tools; build|assembl|construct; install|mount|place|set up|position|deliver|present',
  ),
  known(
    'en',
    'Score 110 on the TOEFL',
    'TOEFL; 110',
    'diagnostic|baseline|assess|mock|weak; regist|book|schedul; vocab|words|grammar; listening|reading|speaking|writing|essay; (take|sit|pass).*(TOEFL|real|actual|official)',
  ),
  fresh(
    'en',
    'Count the street trees of Ashgrove and rate their health',
    'tree; Ashgrove|health',
    'research|guide|learn|train|criteria|scale; map|route|zone|divide|area|street; (count|survey|walk|inspect|assess|visit); record|photo|document|data; report|present|share|publish|submit',
  ),
  known(
    'en',
    'Write a 3,000-word group essay on the Suez Crisis',
    'Suez; 3,?000|essay',
    'question|thesis|topic|argument; source|research; outline|section; draft|write; proofread|edit|revis|submit',
  ),
  fresh(
    'en',
    'Raise a tank of salmon fry and release them in the Tay',
    'salmon|fry; Tay|tank',
    'permi|approv|licen|regulat; tank|aquarium|equipment; (buy|source|obtain|get|order|purchase|collect|acquire|procure|introduce).*(egg|fry|salmon); feed|temperature|water|monitor; releas',
  ),
  known(
    'en',
    'Start a YouTube channel about repairing old radios',
    'YouTube|channel|video; radio',
    'niche|name|topic|concept|plan|idea; camera|gear|equipment|mic|light; film|record|shoot; edit; publish|launch|release|upload',
  ),
  fresh(
    'en',
    'Fold 1,000 paper cranes for Mrs Okafor',
    'crane; 1,?000|Okafor',
    'paper; learn|tutorial|practi[cs]e|teach|research|instruction; fold; count|string|thread|pack|box|arrange|organi[sz]e|assembl; deliver|give|present|hand|gift',
  ),
  known(
    'en',
    'Hike the West Highland Way in six days',
    'West Highland|Way; six|6',
    'route|itinerar|stage|research; book|accommodation|reserv|hut|camp; gear|boots|equipment|pack; train|practice|fitness; (hike|walk|complete|start|set off|climb|finish).*(West Highland|Way)',
  ),
  fresh(
    'en',
    'Set up a rain gauge network across six schools',
    'gauge|rain; six|6|school',
    'permi|approv|contact|agree|identify.*school; (buy|purchase|order|build|acquire|procure|obtain|gather|choose|select|research).*(gauge|equipment|material); install|place|set up; train|teach|instruct|calibrat|test; data|reading|record',
  ),
  fresh(
    'en',
    'Make a giant puppet for the Lantern Night march',
    'puppet; Lantern|giant',
    'design|sketch; material|supplies|fabric|willow|buy|gather; frame|build|construct|assembl|structure; paint|decorat|dress|costume|detail; rehears|practi[cs]e|test',
  ),
  known(
    'ko',
    '한국사능력검정 1급 합격하기',
    '한국사; 1급',
    '범위|계획|교재; 접수|등록|신청; 개념|공부|정리|강의; 기출|모의|문제; 응시|시험 보|합격',
  ),
  fresh(
    'ko',
    '운동장에 미끄럼 주의 표지판 세우기',
    '표지판; 미끄럼|운동장',
    '조사|자료; 허락|허가|승인; 디자인|설계|도안; 재료|구입|구매; 설치|완성|세우',
  ),
  known(
    'ko',
    '동아리 홍보 영상 찍기',
    '동아리; 영상',
    '기획|주제|콘셉트|컨셉; 대본|콘티|스토리보드|시나리오; 촬영|찍; 편집; 올리|업로드|공개|게시|배포',
  ),
  fresh(
    'ko',
    '안 쓰는 안경 200개 모아 기증하기',
    '안경; 200|기증',
    '협의|문의|허락|연락; 수거함|상자|보관; 홍보|안내|알리; 분류|확인|점검|세척; 전달|기증|보내',
  ),
  fresh(
    'ko',
    '외국인 유학생에게 캠퍼스 길 안내해 주기',
    '유학생|외국인; 캠퍼스|안내',
    '수요|조사|필요; 경로|코스|장소|동선; 자료|지도|재료|도구; 역할|당번|일정; 안내|진행|투어',
  ),
  known(
    'ja',
    'TOEICで800点を取る',
    'TOEIC; 800',
    '診断|模試|模擬|実力|弱点|レベル; 申し込|申込|登録|予約; 単語|語彙|文法; リスニング|聞|リーディング|読|スピーキング; 受験|受ける|本番',
  ),
  fresh(
    'ja',
    '教室に手作りのプラネタリウムを作る',
    'プラネタリウム; 教室|手作り',
    '調べ|調査|設計|デザイン|研究; 材料|道具|資材; ドーム|組み立|作る|作成|製作|制作; 投影|星|ライト|光; テスト|試|調整|確認',
  ),
  known(
    'ja',
    '北海道へ卒業旅行に行く',
    '北海道; 旅行',
    '日程|日付|予算; 場所|行き先|観光|ルート|計画; 航空|飛行機|フライト|交通|チケット; 宿|ホテル; 荷|保険|出発|パッキング',
  ),
  fresh(
    'ja',
    '通学路の危ない場所を調べて市に伝える',
    '通学路; 市|危',
    '計画|ルート|範囲|地図|方法|リスト; 歩|現地|調査|調べ|観察|確認; 写真|記録; まとめ|報告書|整理|分析; 提出|伝え|報告する|連絡|送',
  ),
  fresh(
    'ja',
    'おばあちゃんの着物をほどいてバッグにする',
    '着物; バッグ',
    '許可|相談|選|確認|状態; デザイン|型紙|設計; ほど|解|洗|分解; 切|裁; 縫|仕上|完成',
  ),
  known(
    'zh',
    '通过大学英语六级考试',
    '六级|英语',
    '诊断|模拟|水平|摸底|评估|大纲|范围; 报名|注册|预约; 词汇|单词|语法|复习|学习; 听力|阅读|写作|真题|练习; 参加|应试|通过',
  ),
  fresh(
    'zh',
    '在教学楼门口设一个共享雨伞架',
    '伞; 教学楼|共享',
    '许可|同意|批准|申请|位置|地点; 设计|研究|了解|调查; 材料|购买|采购|收集; 安装|搭建|组装|制作|放置; 规则|宣传|通知|说明|标识',
  ),
  known(
    'zh',
    '为班级做一个失物招领网站',
    '失物|招领; 网站',
    '页面|需求|功能; 设计|布局|草图; 域名|托管|服务器|主机; 测试|检查; 上线|发布|推出|启动',
  ),
  fresh(
    'zh',
    '把外婆的老菜谱整理成册',
    '菜谱|食谱; 外婆|册',
    '收集|采访|询问|找; 整理|分类|录入|记录|输入; 照片|拍|插图|试做; 排版|设计|编辑|校对; 打印|印刷|装订',
  ),
  fresh(
    'zh',
    '连续三十天观察月相并画下来',
    '月; 三十|30|月相',
    '研究|了解|学习|查|计划|时间; 工具|画纸|笔|材料|望远镜|设备; 观察|观测; 画|绘|记录; 整理|总结|展示|分享',
  ),
  known(
    'de',
    'Ein Referat über die Hanse halten',
    'Hanse; Referat|Vortrag|Präsentation',
    'Quelle|recherch; Gliederung|Struktur|Kernaussage|Botschaft|gliedern|Skizze|Entwurf; Folie|Präsentation (erstellen|gestalten); üben|prob; halten|vortragen|präsentieren',
  ),
  fresh(
    'de',
    'Ein Floß aus Fässern bauen und den Baggersee überqueren',
    'Floß; Fäss|see',
    'Genehmigung|Erlaubnis|Sicherheit|Schwimmweste; Plan|entw|Design|recherch; Material|Fässer|Werkzeug; bauen|montier|zusammen|befestig; test|prob|prüf',
  ),
  known(
    'de',
    'Im Herbst den Kölner Halbmarathon laufen',
    'Köln; marathon',
    'anmeld|registr; Trainingsplan|Plan; Schuh; (lange|Woche|wöchentlich).*(lauf|läuf)|lauf.*Woche; marathon.*(laufen|absolv|teilnehm|beenden)|(lauf|teilnehm).*marathon',
  ),
  fresh(
    'de',
    'Die alten Obstsorten in unserem Dorf kartieren',
    'Obst; Dorf|Karte|kartier',
    'recherch|Liste|befrag|Interview|Gespräch|informier; Material|Werkzeug|Ausrüstung|Gebiet|Route|Plan; besuch|begeh|such|finden|identifiz|bestimm; Foto|notier|dokument|erfass|Daten; Karte',
  ),
  fresh(
    'de',
    'Eine Tauschbox für Spielzeug im Kindergarten aufstellen',
    'Tausch|box; Spielzeug|Kindergarten',
    'Genehmigung|Erlaubnis|Standort|Platz|Ort|Leitung; Box.*(bauen|kaufen|besorg|entw|gestalt)|Material; Regel; Eltern|informier|bekannt|Werbung|bewerb; aufstell|installier|eröffn|platzier',
  ),
  known(
    'es',
    'Grabar un documental sobre los pescadores de Cudillero',
    'pescador; Cudillero|documental',
    'investig; entrevist; grab|film|rodar; edit|mont; estren|proyect|public|present|exhib|final',
  ),
  fresh(
    'es',
    'Fabricar un horno solar con cajas de cartón',
    'horno; solar|cartón',
    'investig|diseñ|plan|aprend; material|caja; cort|ensambl|mont|constru; aluminio|reflect|aisl|pint|forr; prob|prueba|cocin',
  ),
  known(
    'es',
    'Aprobar el examen final de anatomía',
    'anatom; examen',
    'temario|tema|plan|programa; apuntes|material|resum|recurso|tarjeta; estudi|repas|memoriz; simulacro|práctica|pregunta; (hacer|presentar|rendir|tomar|realizar|aprobar).*examen',
  ),
  fresh(
    'es',
    'Rescatar las canciones tradicionales de nuestro valle',
    'cancion|canción; valle|tradicional',
    'investig|lista|identific; entrevist|contact|mayores|ancian|visit; grab; transcrib|document|catalog|organiz|archiv; public|compart|present|concierto|difund',
  ),
  fresh(
    'es',
    'Instalar cajas nido para vencejos en el ayuntamiento',
    'nido|caja; vencejo|ayuntamiento',
    'permiso|autoriz|aprobación; investig|diseñ|ubicaci|lugar; material|madera|compr|adquir; instal|coloc|fij; revis|observ|monitor|seguimiento|manten',
  ),
];
