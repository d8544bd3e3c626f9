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
    'Build a pinhole camera and photograph the old bridge',
    'pinhole; bridge',
    'research|design|learn|plan|study; material|box|paper|film|supplies; (build|assembl|construct|make|creat|drill|cut).*(camera|pinhole|box|hole); test; develop|print|process',
  ),
  known(
    'en',
    'Score 1400 on the SAT by May',
    'SAT; 1,?400',
    'diagnostic|baseline|assess|weak; regist|book; math|reading|verbal|vocab|drill|question; (practice|mock|full-length).*(test|exam); (take|sit).*(SAT|real|actual|official)',
  ),
  fresh(
    'en',
    "Tag 50 monarch butterflies at Miller's Meadow",
    'butterfl|monarch; 50|Miller',
    'permi|approv|regist; tags|net|kit|equipment|supplies; learn|train|research|practi[cs]e|study; catch|captur|tag (the|each|50)|attach|apply; record|data|report|submit',
  ),
  known(
    'en',
    'Give a 15-minute presentation on the French Revolution',
    'French|Revolution',
    'source|research; outline|message|structure; slide; rehears|practi[cs]e; (give|deliver|present).*(presentation|talk|Revolution)',
  ),
  fresh(
    'en',
    "Install a little free pantry outside St Anne's church",
    'pantry; Anne|church',
    'permi|approv; design|location|spot|site; build|construct|assembl|install; stock|donat|fill|food; announce|promot|tell|inform|spread|advertis|publici',
  ),
  known(
    'en',
    'Release a two-player card game about beekeeping',
    'card|game; bee',
    'rule|mechanic; prototype; playtest|test; art|illustrat|design the card; print|publish|release|launch|manufactur',
  ),
  fresh(
    'en',
    'Measure the height of every tower in Kingsbury with a clinometer',
    'tower; Kingsbury|clinometer',
    '(list|identify|locate|map|find).*tower; clinometer; measur; record|calculat|data; report|present|share|publish|compile',
  ),
  known(
    'en',
    'Organise a bake sale to raise $600 for the animal shelter',
    'bake|baked|baking; 600|shelter',
    'date|venue|location|permi|details; volunteer|bakers|bake|baked goods|recipes; promot|advertis|poster|flyer; (hold|host|run|sell|set up).*(sale|event|goods|stall|table); hand over|donate|deliver|transfer|give',
  ),
  fresh(
    'en',
    'Carve a 3-metre dugout canoe from a poplar log',
    'canoe; poplar|log|3',
    '(find|select|source|obtain|choose|get|buy|acquire|secure).*(log|poplar); tools|adze|chisel|axe; hollow|carve|shape; sand|seal|oil|varnish|waterproof; test|launch|paddle',
  ),
  fresh(
    'en',
    'Start a walking bus for pupils of Oakfield Primary',
    'walking|bus; Oakfield|pupils',
    'permi|approv|consent|school; route; volunteer|parents|leaders; safety|vest|risk|rule; launch|start|trial|first walk|pilot|begin',
  ),
  known(
    'ko',
    '컴퓨터활용능력 2급 자격증 따기',
    '컴퓨터활용|컴활; 2급',
    '범위|교재; 접수|신청|등록; 개념|정리|공부; 기출|모의; 응시|시험 보',
  ),
  fresh(
    'ko',
    '학교 담장에 비둘기 퇴치망 설치하기',
    '퇴치망|비둘기; 담장|학교',
    '허가|허락|승인; 치수|측정|크기|위치|장소; 구매|구입|주문; 설치|부착|고정; 점검|확인|관리',
  ),
  known(
    'ko',
    '교내 풋살 토너먼트 개최하기',
    '풋살; 토너먼트|교내',
    '날짜|일정|방식; 예약|대관|경기장; 모집|신청; 대진|심판; 진행|개최|시상',
  ),
  fresh(
    'ko',
    '졸업생 교복 100벌 모아서 신입생에게 물려주기',
    '교복; 100|신입생|졸업생',
    '허가|허락|협의|장소; 홍보|공지|알리|안내; 수거|모으|수집|기증; 세탁|수선|분류|정리|검수; 전달|나눠|나누|배포|물려',
  ),
  fresh(
    'ko',
    '우리 동네 옛 지명 유래 조사해서 안내판 세우기',
    '지명|유래; 안내판',
    '조사|문헌|인터뷰; 문구|내용|글|디자인; 허가|허락|승인; 제작|만들; 설치|세우',
  ),
  known(
    'ja',
    '大阪マラソンを完走する',
    '大阪; マラソン',
    '登録|申し込|申込|エントリー; 計画|プラン; 週|ランニング|走る|距離; シューズ|靴; 完走|出場|マラソンを走|参加',
  ),
  fresh(
    'ja',
    '学校の桜の木に名札を付ける',
    '名札; 桜',
    '許可|承認; 調べ|調査|種類|数; 材料|素材|購入|買; 作る|作成|制作|デザイン; 付け|設置|取り付',
  ),
  known(
    'ja',
    '卒業論文を地方の空き家問題について書く',
    '空き家; 論文',
    'テーマ|問い|質問|課題; 文献|先行; データ|調査; 執筆|書く|下書き|草稿|草案; 提出',
  ),
  fresh(
    'ja',
    'もちつき大会でお餅を200個つく',
    '餅|もち; 200|大会',
    '日程|日時|場所|会場|許可; 臼|杵|道具|器具; もち米|材料|米; 蒸|つく|作る|丸め; 配|片付|振る舞|提供',
  ),
  fresh(
    'ja',
    '川のホタルの数を毎週記録する',
    'ホタル; 川|毎週',
    '場所|地点|ルート|許可; 方法|道具|機材|準備|記録用; 観察|数え|カウント; 記録; 報告|まとめ|分析|共有|発表',
  ),
  known(
    'zh',
    '拍一部关于食堂阿姨的纪录片',
    '食堂|阿姨; 纪录片',
    '研究|调研|角度|主题|大纲; 许可|同意|联系|授权; 拍摄|采访; 剪辑|编辑; 放映|发布|展示|上传|首映',
  ),
  fresh(
    'zh',
    '在操场上画一幅十米长的中国地图',
    '地图; 操场|十米|10',
    '许可|批准|申请; 设计|草图|比例; 颜料|油漆|材料|工具; 轮廓|绘制|画; 上色|涂|填|标注|保护',
  ),
  known(
    'zh',
    '去云南毕业旅行七天',
    '云南',
    '预算|日期; 机票|交通|航班|火车; 住宿|酒店; 行程|路线; 行李|打包',
  ),
  fresh(
    'zh',
    '用废旧轮胎给幼儿园做秋千',
    '秋千; 轮胎|幼儿园',
    '许可|同意|位置|地点; 收集|轮胎; 绳|链|材料|工具; 安装|组装|悬挂|固定|搭建; 测试|安全|检查',
  ),
  fresh(
    'zh',
    '统计校门口早高峰的车流量',
    '车流|车辆|交通; 校门|早高峰',
    '时间|地点|方法|计划; 表|工具|设备; 记录|计数|观察|统计; 分析|整理; 报告|提交|分享|汇报|展示',
  ),
  known(
    'de',
    'Eine Website für unseren Schachverein erstellen',
    'Schach|Verein',
    'Seiten|Anforderung|Inhalt|Ziel; Domain|Hosting; Layout|Design|entw|skizz; test|prüf; veröffentl|online|live|start',
  ),
  fresh(
    'de',
    'Einen Barfußpfad im Schulgarten anlegen',
    'Barfuß|Pfad; Schul',
    'Genehmig|Erlaubnis; plan|Entw|Verlauf|Strecke|Route|Design; Material|Sand|Kies|Rinde; ausheb|grab|füll|verleg|anleg|bau; test|eröffn|einweih|prüf|pfleg',
  ),
  known(
    'de',
    'Die Führerscheinprüfung im Sommer bestehen',
    'Führerschein|Fahr',
    'Fahrschule|anmeld|Antrag; Theorie|Verkehrsregel; Fahrstunde|Fahrunterricht|üben|Fahrpraxis; theoretische|Theorieprüfung|Theorietest; praktische|Fahrprüfung|Führerscheinprüfung',
  ),
  fresh(
    'de',
    'Die Kirchturmuhr von 1890 wieder zum Laufen bringen',
    'Uhr; 1890|Kirch',
    'Genehmig|Erlaubnis|Zugang; untersuch|inspiz|prüf|Zustand|analys|begutacht; Ersatzteil|Teile|Werkzeug; reinig|reparier|öl|austausch|ersetz; test|einstell|justier|kalibrier|stellen',
  ),
  fresh(
    'de',
    'Fledermauskästen am Rathaus kontrollieren und zählen',
    'Fledermaus|Kästen; Rathaus',
    'Genehmig|Erlaubnis; Leiter|Ausrüstung|Material|Werkzeug|Lampe; kontroll|überprüf|inspi; zähl|Anzahl; Bericht|melden|dokument|Ergebnis',
  ),
  known(
    'es',
    'Abrir una tienda en línea de pulseras artesanales',
    'pulsera; tienda',
    'precio|competencia|mercado; fabric|hacer|elabor|crear|produc; foto; tienda|plataforma; promo|lanz|anunci|redes',
  ),
  fresh(
    'es',
    'Pintar un mapa del sistema solar a escala en el paseo marítimo',
    'solar|planeta; escala|paseo',
    'permiso|autoriz; escala|calcul|distancia; pintura|material; pintar; inaugur|present|invitar|compart|promo|anunci',
  ),
  known(
    'es',
    'Leer Cien años de soledad en nuestro club de lectura',
    'soledad|libro',
    'conseguir|comprar|ejemplar|copia|obtener|adquirir; calendario|horario|dividir|plan|cronograma|capítulos; leer; discu|debat|coment|reuni; reseña|final|último|conclu|compart',
  ),
  fresh(
    'es',
    'Recoger agua de lluvia del tejado del instituto para regar',
    'lluvia|agua; tejado|techo|instituto',
    'permiso|autoriz|aprob; calcul|medir|diseñ|evalu|planific; depósito|tanque|barril|bidón|recipiente|contenedor; instal|conect|mont; prob|prueba|revis|comprob|manten|verific',
  ),
  fresh(
    'es',
    'Restaurar el piano viejo del centro cívico',
    'piano; centro|cívico',
    'evalu|inspecc|revis|examin|estado; piezas|material|herramienta|repuesto; limpi; repar|reempl|cambi|sustitu; afin',
  ),
];
