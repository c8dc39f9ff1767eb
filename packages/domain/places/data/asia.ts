// Derived from GeoNames (CC BY 4.0). docs/city-catalog.md describes the format.
// id|country|region|lat|lon|tz|population|en|es|fr|de|ja|aliases
export const ASIA_TABLE = `
292968|AE||24.45|54.40|Asia/Dubai|603492|Abu Dhabi|Abu Dabi|Abou Dabi||アブダビ
292223|AE||25.08|55.31|Asia/Dubai|3478300|Dubai|Dubái|Dubaï||ドバイ
1138958|AF||34.53|69.17|Asia/Kabul|4434550|Kabul||Kaboul||カブール
616052|AM||40.18|44.51|Asia/Yerevan|1093485|Yerevan|Ereván|Erevan|Jerewan|エレバン
587084|AZ||40.38|49.89|Asia/Baku|1116513|Baku|Bakú|Bakou||バクー
1205733|BD||22.34|91.83|Asia/Dhaka|3920222|Chattogram|Chittagong|Chittagong|Chittagong|チッタゴン
1185241|BD||23.71|90.41|Asia/Dhaka|10356500|Dhaka|Daca|Dacca||ダッカ
290340|BH||26.23|50.59|Asia/Bahrain|147074|Manama||||マナーマ
1820906|BN||4.89|114.94|Asia/Brunei|64409|Bandar Seri Begawan||||バンダルスリブガワン
1252416|BT||27.47|89.64|Asia/Thimphu|98676|Thimphu|Timbu|Thimphou||ティンプー
1816670|CN||39.91|116.40|Asia/Shanghai|18960744|Beijing|Pekín|Pékin|Peking|北京|ぺきん
1815286|CN||30.67|104.07|Asia/Shanghai|13568357|Chengdu|Chengdú|||成都|せいと
1814906|CN||29.56|106.56|Asia/Shanghai|7457599|Chongqing||||重慶|Chungking;じゅうけい
1814087|CN||38.91|121.60|Asia/Shanghai|4913879|Dalian||||大連|だいれん
1809858|CN||23.12|113.25|Asia/Shanghai|16096724|Guangzhou|Cantón|Canton||広州|こうしゅう;Kanton
1808926|CN||30.29|120.16|Asia/Shanghai|9236032|Hangzhou||||杭州|こうしゅう
2037013|CN||45.75|126.65|Asia/Shanghai|5242897|Harbin||||ハルビン
1280849|CN||39.47|75.99|Asia/Urumqi|506640|Kashgar|Kasgar|Kachgar|Kaschgar|カシュガル|Kashi
1804651|CN||25.04|102.72|Asia/Shanghai|3855346|Kunming||||昆明|こんめい
1280737|CN||29.65|91.10|Asia/Shanghai|118721|Lhasa||Lhassa||ラサ
1799962|CN||32.06|118.78|Asia/Shanghai|9314685|Nanjing|Nankín|Nankin||南京|Nanking;なんきん
1797929|CN||36.06|120.38|Asia/Shanghai|7172451|Qingdao||||青島|Tsingtao;ちんたお
1796236|CN||31.22|121.46|Asia/Shanghai|22315474|Shanghai|Shanghái|||上海|しゃんはい;Schanghai
2034937|CN||41.79|123.43|Asia/Shanghai|7050000|Shenyang||||瀋陽|Mukden;しんよう
1795565|CN||22.55|114.07|Asia/Shanghai|17494398|Shenzhen||||深圳|深セン;しんせん
1886760|CN||31.30|120.60|Asia/Shanghai|6715559|Suzhou||||蘇州|そしゅう
1792947|CN||39.14|117.18|Asia/Shanghai|11090314|Tianjin|Tianjín|||天津|てんしん
1529102|CN||43.80|87.60|Asia/Urumqi|3029372|Ürümqi||||ウルムチ
1791247|CN||30.58|114.27|Asia/Shanghai|10392693|Wuhan||||武漢|ぶかん
1790645|CN||24.48|118.08|Asia/Shanghai|4617251|Xiamen||||厦門|Amoy;あもい
1790630|CN||34.26|108.93|Asia/Shanghai|9600000|Xi’an||||西安|せいあん;しーあん
611717|GE||41.69|44.83|Asia/Tbilisi|1049498|Tbilisi|Tiflis|Tbilissi|Tiflis|トビリシ
1819729|HK||22.28|114.17|Asia/Hong_Kong|7482500|Hong Kong|||Hongkong|香港|ほんこん
1650357|ID||-6.92|107.61|Asia/Jakarta|2444160|Bandung||||バンドン
1645528|ID||-8.65|115.22|Asia/Makassar|725314|Denpasar||||デンパサール|Bali;バリ;バリ島
1642911|ID||-6.21|106.85|Asia/Jakarta|8540121|Jakarta|Yakarta|||ジャカルタ|Batavia
2082600|ID||-2.53|140.72|Asia/Jayapura|404004|Jayapura||||ジャヤプラ
1622786|ID||-5.15|119.43|Asia/Makassar|1423877|Makassar||||マカッサル
1214520|ID||3.58|98.67|Asia/Jakarta|2435252|Medan||||メダン
1630789|ID||-0.03|109.33|Asia/Pontianak|658685|Pontianak||||ポンティアナック
1625822|ID||-7.25|112.75|Asia/Jakarta|2874314|Surabaya||||スラバヤ
1621177|ID||-7.80|110.36|Asia/Jakarta|373589|Yogyakarta||||ジョグジャカルタ|Jogja
281184|IL||31.77|35.22|Asia/Jerusalem|971800|Jerusalem|Jerusalén|Jérusalem||エルサレム
293397|IL||32.08|34.78|Asia/Jerusalem|432892|Tel Aviv||Tel-Aviv||テルアビブ
1279259|IN||27.18|78.02|Asia/Kolkata|1430055|Agra||||アグラ
1279233|IN||23.03|72.59|Asia/Kolkata|6357693|Ahmedabad||||アフマダーバード
1277333|IN||12.97|77.59|Asia/Kolkata|8443675|Bengaluru|Bangalore|Bangalore||ベンガルール|バンガロール
1264527|IN||13.09|80.28|Asia/Kolkata|4681087|Chennai||||チェンナイ|Madras;マドラス
1273294|IN||28.65|77.23|Asia/Kolkata|10927986|Delhi||||デリー
1269843|IN||17.38|78.46|Asia/Kolkata|6809970|Hyderabad||||ハイデラバード
1269515|IN||26.92|75.79|Asia/Kolkata|2711758|Jaipur||||ジャイプル
1275004|IN||22.56|88.36|Asia/Kolkata|4631392|Kolkata|Calcuta|Calcutta||コルカタ|Kalkutta;カルカッタ
1264733|IN||26.84|80.92|Asia/Kolkata|2472011|Lucknow||||ラクナウ
1275339|IN||19.07|72.88|Asia/Kolkata|12691836|Mumbai|Bombay|Bombay||ムンバイ|ボンベイ
1261481|IN||28.64|77.22|Asia/Kolkata|317797|New Delhi|Nueva Delhi||Neu-Delhi|ニューデリー
1260607|IN||15.50|73.83|Asia/Kolkata|65586|Panaji||||パナジ|Goa;Panjim;ゴア
1259229|IN||18.52|73.86|Asia/Kolkata|3124458|Pune||||プネー|Poona
1255364|IN||21.20|72.83|Asia/Kolkata|4591246|Surat||||スーラト
1253405|IN||25.32|83.01|Asia/Kolkata|1164404|Varanasi|Benarés|Bénarès||バラナシ
98182|IQ||33.34|44.40|Asia/Baghdad|7216000|Baghdad|Bagdad|Bagdad|Bagdad|バグダッド
95446|IQ||36.18|44.01|Asia/Baghdad|1612700|Erbil||||アルビル|Arbil
99072|IQ||36.34|43.12|Asia/Baghdad|1683000|Mosul||Mossoul|Mossul|モスル
418863|IR||32.65|51.67|Asia/Tehran|1547164|Isfahan|Isfahán|Ispahan||イスファハン|Esfahan
124665|IR||36.30|59.61|Asia/Tehran|2307177|Mashhad||Machhad|Maschhad|マシュハド
112931|IR||35.69|51.42|Asia/Tehran|7153309|Tehran|Teherán|Téhéran|Teheran|テヘラン
250441|JO||31.96|35.95|Asia/Amman|1275857|Amman|Ammán|||アンマン
2113015|JP||35.60|140.12|Asia/Tokyo|979768|Chiba||||千葉|ちば
1863967|JP||33.60|130.42|Asia/Tokyo|1603543|Fukuoka||||福岡|ふくおか;博多;はかた
2130188|JP||41.78|140.74|Asia/Tokyo|275730|Hakodate||||函館|はこだて
1862415|JP||34.40|132.45|Asia/Tokyo|1199391|Hiroshima||||広島|ひろしま
1860827|JP||31.57|130.55|Asia/Tokyo|595049|Kagoshima||||鹿児島|かごしま
1860243|JP||36.60|136.62|Asia/Tokyo|466029|Kanazawa||||金沢|かなざわ
1859642|JP||35.52|139.72|Asia/Tokyo|1531646|Kawasaki||||川崎|かわさき
1859307|JP||33.85|130.85|Asia/Tokyo|940978|Kitakyushu||||北九州|きたきゅうしゅう
1859171|JP||34.69|135.18|Asia/Tokyo|1522188|Kobe||||神戸|こうべ
1858421|JP||32.81|130.69|Asia/Tokyo|738907|Kumamoto||||熊本|くまもと
1857910|JP||35.02|135.75|Asia/Tokyo|1463723|Kyoto|Kioto|||京都|きょうと;京都府
1856177|JP||32.75|129.88|Asia/Tokyo|407624|Nagasaki||||長崎|ながさき
1856057|JP||35.18|136.91|Asia/Tokyo|2191279|Nagoya||||名古屋|なごや
1856035|JP||26.21|127.68|Asia/Tokyo|317405|Naha||||那覇|なは;Okinawa;沖縄;おきなわ
1855612|JP||34.69|135.80|Asia/Tokyo|367353|Nara||||奈良|なら
1855431|JP||37.89|139.01|Asia/Tokyo|797591|Niigata||||新潟|にいがた
1854383|JP||34.65|133.93|Asia/Tokyo|720841|Okayama||||岡山|おかやま
1853909|JP||34.69|135.50|Asia/Tokyo|2753862|Osaka||||大阪|おおさか;大阪府
6940394|JP||35.91|139.66|Asia/Tokyo|1324854|Saitama||||さいたま|埼玉
2128295|JP||43.07|141.35|Asia/Tokyo|1973832|Sapporo||||札幌|さっぽろ
2111149|JP||38.27|140.87|Asia/Tokyo|1096704|Sendai||||仙台|せんだい
1851717|JP||34.98|138.38|Asia/Tokyo|690881|Shizuoka||||静岡|しずおか
1850147|JP||35.69|139.69|Asia/Tokyo|8336599|Tokyo|Tokio||Tokio|東京|とうきょう;東京都
1848354|JP||35.43|139.65|Asia/Tokyo|3761630|Yokohama||||横浜|よこはま
1528675|KG||42.87|74.59|Asia/Bishkek|900000|Bishkek|Biskek|Bichkek|Bischkek|ビシュケク
1821306|KH||11.56|104.92|Asia/Phnom_Penh|1573544|Phnom Penh|Nom Pen|||プノンペン
1822214|KH||13.36|103.86|Asia/Phnom_Penh|139458|Siem Reap||||シェムリアップ|Angkor
1871859|KP||39.03|125.75|Asia/Pyongyang|3222000|Pyongyang|Pionyang||Pjöngjang|平壌|ぴょんやん
1838524|KR||35.10|129.03|Asia/Seoul|3678555|Busan|Busán|||釜山|Pusan;ぷさん
1835329|KR||35.87|128.59|Asia/Seoul|2566540|Daegu||||大邱|てぐ
1843564|KR||37.46|126.71|Asia/Seoul|2954955|Incheon||||仁川|いんちょん
1846266|KR||33.51|126.52|Asia/Seoul|486306|Jeju||||済州|ちぇじゅ
1835848|KR||37.57|126.98|Asia/Seoul|10349312|Seoul|Seúl|Séoul||ソウル
285787|KW||29.37|47.98|Asia/Kuwait|60064|Kuwait City|Ciudad de Kuwait|Koweït|Kuwait-Stadt|クウェートシティ
610612|KZ||43.65|51.17|Asia/Aqtau|147443|Aktau||Aktaou|Aqtau|アクタウ
1526384|KZ||43.25|76.92|Asia/Almaty|1977011|Almaty|Almatý|||アルマトイ|Alma-Ata
1526273|KZ||51.18|71.45|Asia/Almaty|345604|Astana|Astaná|||アスタナ|Nur-Sultan;ヌルスルタン
1655559|LA||19.89|102.15|Asia/Vientiane|47378|Luang Prabang||||ルアンパバーン
1651944|LA||17.97|102.60|Asia/Vientiane|196731|Vientiane|Vientián|||ビエンチャン
276781|LB||33.89|35.50|Asia/Beirut|1916100|Beirut||Beyrouth||ベイルート
1248991|LK||6.94|79.85|Asia/Colombo|648034|Colombo||||コロンボ
1238992|LK||6.88|79.91|Asia/Colombo|115826|Sri Jayewardenepura Kotte||||スリジャヤワルダナプラコッテ
6611854|MM||19.75|96.13|Asia/Yangon|925000|Naypyidaw|Naipyidó|||ネピドー|Nay Pyi Taw
1298824|MM||16.81|96.16|Asia/Yangon|4477638|Yangon|Rangún|Rangoun|Rangun|ヤンゴン|Rangoon;ラングーン
1516048|MN||48.01|91.64|Asia/Hovd|29800|Khovd||||ホブド|Hovd
2028462|MN||47.91|106.88|Asia/Ulaanbaatar|844818|Ulaanbaatar|Ulán Bator|Oulan-Bator||ウランバートル|Ulan Bator
1821274|MO||22.20|113.55|Asia/Macau|649335|Macao|||Macau|マカオ
1282027|MV||4.18|73.51|Indian/Maldives|103693|Malé||||マレ
1735106|MY||5.41|100.34|Asia/Kuala_Lumpur|158336|George Town||||ジョージタウン|Penang;ペナン
1733432|MY||5.97|116.07|Asia/Kuching|500421|Kota Kinabalu||||コタキナバル
1735161|MY||3.14|101.69|Asia/Kuala_Lumpur|1453975|Kuala Lumpur||||クアラルンプール
1283240|NP||27.70|85.32|Asia/Kathmandu|1442271|Kathmandu|Katmandú|Katmandou||カトマンズ
1282898|NP||28.27|83.97|Asia/Kathmandu|200000|Pokhara||||ポカラ
287286|OM||23.58|58.41|Asia/Muscat|797000|Muscat|Mascate|Mascate|Maskat|マスカット
1717512|PH||10.32|123.89|Asia/Manila|964169|Cebu|Cebú|||セブ
1715348|PH||7.07|125.61|Asia/Manila|1776949|Davao||||ダバオ
1701668|PH||14.60|120.98|Asia/Manila|1600000|Manila||Manille||マニラ
1692192|PH||14.65|121.05|Asia/Manila|2761720|Quezon City|Ciudad Quezón|||ケソンシティ
1176615|PK||33.72|73.04|Asia/Karachi|601600|Islamabad||||イスラマバード
1174872|PK||24.86|67.01|Asia/Karachi|11624219|Karachi||||カラチ|Karatschi
1172451|PK||31.56|74.35|Asia/Karachi|6310888|Lahore||||ラホール
281133|PS||31.50|34.47|Asia/Gaza|410000|Gaza||||ガザ
285066|PS||31.53|35.09|Asia/Hebron|160470|Hebron|Hebrón|Hébron||ヘブロン
282239|PS||31.90|35.20|Asia/Hebron|24599|Ramallah|Ramala|||ラマッラ
290030|QA||25.29|51.53|Asia/Qatar|344939|Doha||||ドーハ
105343|SA||21.49|39.19|Asia/Riyadh|4697000|Jeddah|Yeda|Djeddah|Dschidda|ジッダ|ジェッダ
104515|SA||21.43|39.83|Asia/Riyadh|1578722|Mecca|La Meca|La Mecque|Mekka|メッカ|Makkah
109223|SA||24.47|39.61|Asia/Riyadh|1300000|Medina||Médine||メディナ|Madinah
108410|SA||24.69|46.72|Asia/Riyadh|4205961|Riyadh|Riad|Riyad|Riad|リヤド
1880252|SG||1.29|103.85|Asia/Singapore|5638700|Singapore|Singapur|Singapour|Singapur|シンガポール
170063|SY||36.20|37.16|Asia/Damascus|1602264|Aleppo|Alepo|Alep||アレッポ
170654|SY||33.51|36.29|Asia/Damascus|1569394|Damascus|Damasco|Damas|Damaskus|ダマスカス
1609350|TH||13.75|100.50|Asia/Bangkok|5104476|Bangkok||||バンコク|Krung Thep
1153671|TH||18.79|98.98|Asia/Bangkok|127240|Chiang Mai||||チェンマイ
1151254|TH||7.89|98.40|Asia/Bangkok|79308|Phuket||||プーケット
1221874|TJ||38.54|68.78|Asia/Dushanbe|679400|Dushanbe|Dusambé|Douchanbé|Duschanbe|ドゥシャンベ
1645457|TL||-8.56|125.57|Asia/Dili|150000|Dili||||ディリ
162183|TM||37.95|58.38|Asia/Ashgabat|727700|Ashgabat|Asjabad|Achgabat|Aschgabat|アシガバート
1673820|TW||22.62|120.31|Asia/Taipei|1519711|Kaohsiung||||高雄|たかお
1668341|TW||25.05|121.53|Asia/Taipei|7871900|Taipei|Taipéi||Taipeh|台北|たいぺい;たいほく
1216265|UZ||39.65|66.96|Asia/Samarkand|513572|Samarkand|Samarkanda|Samarcande||サマルカンド
1512569|UZ||41.26|69.22|Asia/Tashkent|1978028|Tashkent|Taskent|Tachkent|Taschkent|タシュケント
1583992|VN||16.07|108.22|Asia/Ho_Chi_Minh|988561|Da Nang||||ダナン
1581130|VN||21.02|105.84|Asia/Bangkok|8053663|Hanoi|Hanói|Hanoï||ハノイ
1566083|VN||10.82|106.63|Asia/Ho_Chi_Minh|8993082|Ho Chi Minh City|Ciudad Ho Chi Minh|Hô Chi Minh-Ville|Ho-Chi-Minh-Stadt|ホーチミン|Saigon;サイゴン
71137|YE||15.35|44.21|Asia/Aden|1937451|Sanaa|Saná|||サヌア
`;
