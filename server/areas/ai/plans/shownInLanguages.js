// Among English examples and ideas, the model writes English unless its last example is in the
// goal's own language.
import { shown } from './shownPlans.js';

const jam = (plan) =>
  shown(
    plan,
    `Make [pickled onions] to sell
    Prepare: Choose a recipe | small all; Buy jars | small
    Cook: Wash the onions | medium; Fill the jars | medium
    Sell: Design the labels | small; Sell the pickled onions | medium all`,
  );

export const SHOWN_IN = {
  Arabic: jam(`طبخ 30 برطمانًا من مربى [البرقوق] لسوق [القرية]
    التحضير: اختيار وصفة المربى | small all; شراء البرطمانات والسكر | small
    الطبخ: غسل البرقوق | medium; طبخ المربى | large; ملء 30 برطمانًا | medium
    البيع: تصميم الملصقات | small; بيع مربى البرقوق في السوق | medium all`),
  Chinese: jam(`为[村里的集市]做30罐[李子酱]
    准备: 选定果酱配方 | small all; 购买罐子和白糖 | small
    制作: 清洗李子 | medium; 熬煮果酱 | large; 装满30个罐子 | medium
    售卖: 设计标签 | small; 在集市上卖李子酱 | medium all`),
  Czech: jam(`Uvařit 30 sklenic [švestkové] marmelády na [jarmark]
    Příprava: Vybrat recept na marmeládu | small all; Koupit sklenice a cukr | small
    Vaření: Omýt švestky | medium; Uvařit marmeládu | large; Naplnit 30 sklenic | medium
    Prodej: Navrhnout etikety | small; Prodat marmeládu na jarmarku | medium all`),
  Dutch: jam(`30 potten [pruimenjam] koken voor de [braderie]
    Voorbereiden: Een jamrecept kiezen | small all; Potten en suiker kopen | small
    Koken: De pruimen wassen | medium; De jam koken | large; De 30 potten vullen | medium
    Verkopen: De etiketten ontwerpen | small; De pruimenjam op de braderie verkopen | medium all`),
  French: jam(`Faire 30 pots de confiture de [prunes] pour la [kermesse]
    Préparation: Choisir une recette de confiture | small all; Acheter les pots et le sucre | small
    Cuisson: Laver les prunes | medium; Cuire la confiture | large; Remplir les 30 pots | medium
    Vente: Dessiner les étiquettes | small; Vendre la confiture à la kermesse | medium all`),
  German: jam(`30 Gläser [Pflaumenmus] für den [Dorfmarkt] kochen
    Vorbereitung: Ein Rezept auswählen | small all; Gläser und Zucker kaufen | small
    Kochen: Die Pflaumen waschen | medium; Das Mus einkochen | large; Die 30 Gläser füllen | medium
    Verkauf: Die Etiketten gestalten | small; Das Pflaumenmus auf dem Dorfmarkt verkaufen | medium all`),
  Italian: jam(`Fare 30 vasetti di marmellata di [prugne] per la [sagra]
    Preparazione: Scegliere una ricetta | small all; Comprare vasetti e zucchero | small
    Cottura: Lavare le prugne | medium; Cuocere la marmellata | large; Riempire i 30 vasetti | medium
    Vendita: Disegnare le etichette | small; Vendere la marmellata alla sagra | medium all`),
  Portuguese: jam(`Fazer 30 frascos de doce de [ameixa] para a [quermesse]
    Preparação: Escolher uma receita | small all; Comprar frascos e açúcar | small
    Cozinha: Lavar as ameixas | medium; Cozinhar o doce | large; Encher os 30 frascos | medium
    Venda: Desenhar os rótulos | small; Vender o doce de ameixa na quermesse | medium all`),
  Spanish: jam(`Hacer 30 tarros de mermelada de [ciruela] para la [verbena]
    Preparación: Elegir una receta | small all; Comprar tarros y azúcar | small
    Cocina: Lavar las ciruelas | medium; Cocer la mermelada | large; Llenar los 30 tarros | medium
    Venta: Diseñar las etiquetas | small; Vender la mermelada en la verbena | medium all`),
  Korean: shown(
    `[동네 책방] 지도 만들기
    기획: 소개할 책방 정하기 | small all; 책방 주인에게 허락 받기 | small; 재료 구입하기 | small
    제작: 동네 책방 방문해 조사하기 | medium; 소개 글 쓰기 | large; 틀린 정보 점검하기 | small; 지도 그리기 | large
    배포: SNS에 홍보하기 | small; 지도 인쇄하기 | small; 동네 책방 지도 나눠 주기 | medium all`,
    `[학교 맛집] 지도 만들기
    기획: 소개할 맛집 정하기 | small all; 맛집 주인에게 허락 받기 | small; 재료 구입하기 | small
    제작: 맛집 방문해 조사하기 | medium; 소개 글 쓰기 | large; 지도 그리기 | large
    배포: SNS에 홍보하기 | small; 학교 맛집 지도 나눠 주기 | medium all`,
  ),
  Japanese: shown(
    `[商店街]で[スタンプラリー]を開く
    準備: 商店街の許可をもらう | small; 日程とコースを決める | small all; スタンプと景品を買う | small
    制作: 地図をデザインする | large; 各店にスタンプ台を置く | medium; コースを試しに歩く | medium all; チラシで告知する | medium
    本番: スタンプラリーを実施する | large all; 参加者を数える | small; 景品を渡す | small`,
    `Hold a [treasure hunt]
    Prepare: Get permission | small; Set the date and route | small all; Buy prizes | small
    Make: Design the map | large; Hide the clues | medium; Advertise with flyers | medium
    Hold: Hold the treasure hunt | large all; Hand out the prizes | small`,
  ),
};
