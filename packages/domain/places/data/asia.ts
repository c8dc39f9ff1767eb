// Derived from GeoNames (CC BY 4.0). docs/city-catalog.md describes the format.
// id|country|region|lat|lon|tz|population|en|es|fr|de|ja|aliases
export const ASIA_TABLE = `
292968|AE||24.45|54.40|Asia/Dubai|603492|Abu Dhabi Island and Internal Islands City|Abu Dabi|Abou Dabi|Abu Dhabi|アブダビ
292223|AE||25.08|55.31|Asia/Dubai|3478300|Dubai|Dubái|Dubaï||ドバイ
1138958|AF||34.53|69.17|Asia/Kabul|4434550|Kabul||Kaboul||カブール
616052|AM||40.18|44.51|Asia/Yerevan|1093485|Yerevan|Ereván|Erevan|Jerewan|エレバン
587084|AZ||40.38|49.89|Asia/Baku|1116513|Baku|Bakú|Bakou||バクー
1205733|BD||22.34|91.83|Asia/Dhaka|3920222|Chittagong||||チッタゴン
1185241|BD||23.71|90.41|Asia/Dhaka|10356500|Dhaka|Daca|Dacca||ダッカ
1336135|BD||22.81|89.56|Asia/Dhaka|1500689|Khulna||Khulnâ||クルナ
290340|BH||26.23|50.59|Asia/Bahrain|147074|Manama||||マナーマ
1820906|BN||4.89|114.94|Asia/Brunei|64409|Bandar Seri Begawan||||バンダルスリブガワン
1252416|BT||27.47|89.64|Asia/Thimphu|98676|Thimphu|Timbu|Thimphou||ティンプー
1790645|CN||24.48|118.08|Asia/Shanghai|4617251|Amoy|Xiamen|Xiamen|Xiamen|廈門市
1816670|CN||39.91|116.40|Asia/Shanghai|18960744|Beijing|Pekín|Pékin||北京市
2038180|CN||43.88|125.32|Asia/Shanghai|4714996|Changchun|||Chángchūn|長春市
1815286|CN||30.67|104.07|Asia/Shanghai|13568357|Chengdu|Chengdú|||成都市
1814906|CN||29.56|106.56|Asia/Shanghai|7457599|Chongqing||||重慶市
1814087|CN||38.91|121.60|Asia/Shanghai|4913879|Dalian||||大連市
1812545|CN||23.02|113.75|Asia/Shanghai|9644871|Dongguan||||東莞市
1811103|CN||23.03|113.13|Asia/Shanghai|9042509|Foshan||||仏山市
1809858|CN||23.12|113.25|Asia/Shanghai|16096724|Guangzhou|Cantón|Canton||広州
1808926|CN||30.29|120.16|Asia/Shanghai|9236032|Hangzhou||||杭州市
2037013|CN||45.75|126.65|Asia/Shanghai|5242897|Harbin||||ハルビン市
1808722|CN||31.86|117.28|Asia/Shanghai|5050000|Hefei||||合肥市
1805753|CN||36.67|117.00|Asia/Shanghai|4335989|Jinan||||済南市
1280849|CN||39.47|75.99|Asia/Urumqi|506640|Kashgar|Kasgar|Kachgar|Kaschgar|カシュガル市
1799962|CN||32.06|118.78|Asia/Shanghai|9314685|Nanjing|Nankín|Nankin||南京市
1797929|CN||36.06|120.38|Asia/Shanghai|7172451|Qingdao||||青島市
1796236|CN||31.22|121.46|Asia/Shanghai|22315474|Shanghai||||上海
2034937|CN||41.79|123.43|Asia/Shanghai|7050000|Shenyang||||瀋陽市
1795565|CN||22.55|114.07|Asia/Shanghai|17494398|Shenzhen||||深セン市
1886760|CN||31.30|120.60|Asia/Shanghai|6715559|Suzhou||||蘇州市
1792947|CN||39.14|117.18|Asia/Shanghai|11090314|Tianjin|Tianjín|||天津市
1529102|CN||43.80|87.60|Asia/Urumqi|3029372|Ürümqi||||ウルムチ市
1791247|CN||30.58|114.27|Asia/Shanghai|10392693|Wuhan||||武漢市
1790923|CN||31.57|120.29|Asia/Shanghai|4396835|Wuxi||||無錫市
1790630|CN||34.26|108.93|Asia/Shanghai|9600000|Xi'an||||西安市
611717|GE||41.69|44.83|Asia/Tbilisi|1049498|Tbilisi|Tiflis|Tbilissi|Tiflis|トビリシ
1819729|HK||22.28|114.17|Asia/Hong_Kong|7482500|Hong Kong|||Hongkong|香港
1819609|HK||22.32|114.18|Asia/Hong_Kong|2303100|Kowloon||||九龍
1650357|ID||-6.92|107.61|Asia/Jakarta|2444160|Bandung||||バンドン
1649378|ID||-6.23|106.99|Asia/Jakarta|2564940|Bekasi||||ブカシ
1645524|ID||-6.40|106.82|Asia/Jakarta|2056400|Depok||||Depok
1642911|ID||-6.21|106.85|Asia/Jakarta|8540121|Jakarta|Yakarta|||ジャカルタ
2082600|ID||-2.53|140.72|Asia/Jayapura|404004|Jayapura||||ジャヤプラ
1622786|ID||-5.15|119.43|Asia/Makassar|1423877|Makassar||||マカッサル
1214520|ID||3.58|98.67|Asia/Jakarta|2435252|Medan||||メダン
1633070|ID||-2.92|104.75|Asia/Jakarta|1668848|Palembang||||パレンバン
1630789|ID||-0.03|109.33|Asia/Pontianak|658685|Pontianak||||ポンティアナック
1627896|ID||-6.99|110.42|Asia/Jakarta|1653524|Semarang||||スマラン
1625822|ID||-7.25|112.75|Asia/Jakarta|2874314|Surabaya||||スラバヤ
1625084|ID||-6.18|106.63|Asia/Jakarta|1911914|Tangerang||||タンゲラン
281184|IL||31.77|35.22|Asia/Jerusalem|971800|Jerusalem|Jerusalén|Jérusalem||エルサレム
1279233|IN||23.03|72.59|Asia/Kolkata|6357693|Ahmedabad||||アフマダーバード
1277333|IN||12.97|77.59|Asia/Kolkata|8443675|Bengaluru|Bangalore|Bangalore||バンガロール
1275841|IN||23.25|77.40|Asia/Kolkata|1599914|Bhopal||||ボパール
1264527|IN||13.09|80.28|Asia/Kolkata|4681087|Chennai||||チェンナイ
1273865|IN||11.01|76.97|Asia/Kolkata|2136916|Coimbatore||||コーヤンブットゥール
1273294|IN||28.65|77.23|Asia/Kolkata|10927986|Delhi||||デリー
1269843|IN||17.38|78.46|Asia/Kolkata|6809970|Hyderabad||||ハイデラバード
1269743|IN||22.72|75.83|Asia/Kolkata|1837041|Indore||||インドール
1269515|IN||26.92|75.79|Asia/Kolkata|2711758|Jaipur||||ジャイプル
12165956|IN||11.73|78.96|Asia/Kolkata|1682687|Kallakurichi||||Kallakurichi
1267995|IN||26.47|80.35|Asia/Kolkata|2823249|Kanpur||||カーンプル
1275004|IN||22.56|88.36|Asia/Kolkata|4631392|Kolkata|Calcuta|Calcutta|Kalkutta|コルカタ
1264733|IN||26.84|80.92|Asia/Kolkata|2472011|Lucknow||||ラクナウ
1264728|IN||30.91|75.85|Asia/Kolkata|1545368|Ludhiana|Ludhiāna|||ルディアーナ
1275339|IN||19.07|72.88|Asia/Kolkata|12691836|Mumbai|Bombay|Bombay||ムンバイ
1262180|IN||21.15|79.08|Asia/Kolkata|2228018|Nagpur||||ナーグプル
1261481|IN||28.64|77.22|Asia/Kolkata|317797|New Delhi|Nueva Delhi||Neu-Delhi|ニューデリー
1260086|IN||25.59|85.14|Asia/Kolkata|1599920|Patna||||パトナ
1259229|IN||18.52|73.86|Asia/Kolkata|3124458|Pune||||プネー
1255364|IN||21.20|72.83|Asia/Kolkata|4591246|Surat||Surate||スーラト
1253573|IN||22.30|73.21|Asia/Kolkata|1822221|Vadodara||||ヴァドダラ
98182|IQ||33.34|44.40|Asia/Baghdad|7216000|Baghdad|Bagdad|Bagdad|Bagdad|バグダード
95446|IQ||36.18|44.01|Asia/Baghdad|1612700|Erbil|||Arbil|アルビール県
99072|IQ||36.34|43.12|Asia/Baghdad|1683000|Mosul||Mossoul|Mossul|モースル
418863|IR||32.65|51.67|Asia/Tehran|1547164|Isfahan|Isfahán|Ispahan||エスファハーン
124665|IR||36.30|59.61|Asia/Tehran|2307177|Mashhad||||マシュハド
112931|IR||35.69|51.42|Asia/Tehran|7153309|Tehran|Teherán|Téhéran|Teheran|テヘラン
250441|JO||31.96|35.95|Asia/Amman|1275857|Amman|Ammán|||アンマン
2113015|JP||35.60|140.12|Asia/Tokyo|979768|Chiba||||千葉市
1863967|JP||33.60|130.42|Asia/Tokyo|1603543|Fukuoka||||福岡市
1863440|JP||35.66|139.32|Asia/Tokyo|561344|Hachiōji||Hachioji||八王子市
1863289|JP||34.70|137.73|Asia/Tokyo|791707|Hamamatsu||||浜松市
1862627|JP||34.82|134.70|Asia/Tokyo|525682|Himeji||||姫路市
1862415|JP||34.40|132.45|Asia/Tokyo|1199391|Hiroshima||||広島市
1860827|JP||31.57|130.55|Asia/Tokyo|595049|Kagoshima||||鹿児島市
1859730|JP||35.81|139.71|Asia/Tokyo|607373|Kawaguchi||||川口
1859642|JP||35.52|139.72|Asia/Tokyo|1531646|Kawasaki||||川崎市
1859307|JP||33.85|130.85|Asia/Tokyo|940978|Kitakyushu|Kitakyūshū|Kitakyūshū|Kitakyūshū|北九州市
1859171|JP||34.69|135.18|Asia/Tokyo|1522188|Kobe|Kōbe|Kōbe|Kōbe|神戸市
1858421|JP||32.81|130.69|Asia/Tokyo|738907|Kumamoto||||熊本市
1857910|JP||35.02|135.75|Asia/Tokyo|1463723|Kyoto|Kioto|Kyōto|Kyōto|京都市
1926099|JP||33.84|132.77|Asia/Tokyo|509835|Matsuyama||||松山
1856057|JP||35.18|136.91|Asia/Tokyo|2191279|Nagoya||||名古屋市
1855431|JP||37.89|139.01|Asia/Tokyo|797591|Niigata||||新潟市
1854383|JP||34.65|133.93|Asia/Tokyo|720841|Okayama||||岡山市
1853909|JP||34.69|135.50|Asia/Tokyo|2753862|Osaka|||Ōsaka|大阪市
6940394|JP||35.91|139.66|Asia/Tokyo|1324854|Saitama||||さいたま
1853195|JP||34.58|135.47|Asia/Tokyo|782339|Sakai||||堺市
2128295|JP||43.07|141.35|Asia/Tokyo|1973832|Sapporo||||札幌市
2111149|JP||38.27|140.87|Asia/Tokyo|1096704|Sendai||||仙台
1851717|JP||34.98|138.38|Asia/Tokyo|690881|Shizuoka||||静岡市
1850147|JP||35.69|139.69|Asia/Tokyo|8336599|Tokyo|Tokio||Tokio|東京都
1848354|JP||35.43|139.65|Asia/Tokyo|3761630|Yokohama||||横浜市
1528675|KG||42.87|74.59|Asia/Bishkek|900000|Bishkek|Biskek|Bichkek|Bischkek|ビシュケク
1821306|KH||11.56|104.92|Asia/Phnom_Penh|1573544|Phnom Penh|Nom Pen|||プノンペン
1871859|KP||39.03|125.75|Asia/Pyongyang|3222000|Pyongyang|Pionyang||Pjöngjang|平壌
1838524|KR||35.10|129.03|Asia/Seoul|3678555|Busan|Busán|Pusan||釜山広域市
1835329|KR||35.87|128.59|Asia/Seoul|2566540|Daegu||||大邱広域市
1841811|KR||35.15|126.92|Asia/Seoul|1490092|Gwangju||||光州廣域市
1843564|KR||37.46|126.71|Asia/Seoul|2954955|Incheon|Inchon|||仁川広域市
1835848|KR||37.57|126.98|Asia/Seoul|10349312|Seoul|Seúl|Séoul||ソウル特別市
285787|KW||29.37|47.98|Asia/Kuwait|60064|Kuwait City|Ciudad de Kuwait|Koweït|Kuwait-Stadt|クウェート市
610612|KZ||43.65|51.17|Asia/Aqtau|147443|Aktau||Aktaou|Aqtau|アクタウ
610611|KZ||50.28|57.21|Asia/Aqtobe|500757|Aktobe||Aktioubé|Aqtöbe|アクトベ
1526384|KZ||43.25|76.92|Asia/Almaty|1977011|Almaty|Almatý|||アルマトイ
610529|KZ||47.12|51.88|Asia/Atyrau|290700|Atyrau||Atyraou||アティラウ
1519928|KZ||53.21|63.62|Asia/Qostanay|210000|Kostanay|Kostanái|Kostanaï|Qostanai|コスタナイ
1519922|KZ||44.85|65.51|Asia/Qyzylorda|354800|Kyzylorda|||Qysylorda|クズロルダ
1526273|KZ||51.18|71.45|Asia/Almaty|345604|Nur-Sultan|Nur-Sultán|Nour-Soultan||Astana
608668|KZ||51.23|51.37|Asia/Oral|330000|Oral||Oural||オラル
1651944|LA||17.97|102.60|Asia/Vientiane|196731|Vientiane||||ヴィエンチャン市
276781|LB||33.89|35.50|Asia/Beirut|1916100|Beirut||Beyrouth||ベイルート
1248991|LK||6.94|79.85|Asia/Colombo|648034|Colombo||||コロンボ
6611854|MM||19.75|96.13|Asia/Yangon|925000|Nay Pyi Taw||||Nay Pyi Taw
1298824|MM||16.81|96.16|Asia/Yangon|4477638|Yangon|Rangún||Rangun|ヤンゴン
2028462|MN||47.91|106.88|Asia/Ulaanbaatar|844818|Ulaanbaatar|Ulán Bator|Oulan-Bator||ウランバートル
1821274|MO||22.20|113.55|Asia/Macau|649335|Macau||||Macau
1282027|MV||4.18|73.51|Indian/Maldives|103693|Malé||||マレ
1733432|MY||5.97|116.07|Asia/Kuching|500421|Kota Kinabalu||||コタキナバル
1735161|MY||3.14|101.69|Asia/Kuala_Lumpur|1453975|Kuala Lumpur||||クアラルンプール
1283240|NP||27.70|85.32|Asia/Kathmandu|1442271|Kathmandu|Katmandú|Katmandou||カトマンズ
287286|OM||23.58|58.41|Asia/Muscat|797000|Muscat|Mascate|Mascate|Maskat|マスカット
1720151|PH||14.65|120.97|Asia/Manila|1500000|Caloocan City||||Caloocan City
1715348|PH||7.07|125.61|Asia/Manila|1776949|Davao City|Davao|Davao|Davao|ダバオ
1701668|PH||14.60|120.98|Asia/Manila|1600000|Manila||Manille||マニラ
1692192|PH||14.65|121.05|Asia/Manila|2761720|Quezon City||||Quezon City
1179400|PK||31.42|73.09|Asia/Karachi|2506595|Faisalabad||||ファイサラバード
1176615|PK||33.72|73.04|Asia/Karachi|601600|Islamabad||||イスラマバード
1174872|PK||24.86|67.01|Asia/Karachi|11624219|Karachi||Karâchi|Karatschi|カラチ
1172451|PK||31.56|74.35|Asia/Karachi|6310888|Lahore||||ラホール
1166993|PK||33.60|73.05|Asia/Karachi|1743101|Rawalpindi||||ラーワルピンディー
281133|PS||31.50|34.47|Asia/Gaza|410000|Gaza||||ガザ
285066|PS||31.53|35.09|Asia/Hebron|160470|Hebron|Hebrón|Hébron||ヘブロン
290030|QA||25.29|51.53|Asia/Qatar|344939|Doha||||ドーハ
105343|SA||21.49|39.19|Asia/Riyadh|4697000|Jeddah||Djeddah|Dschidda|ジッダ
104515|SA||21.43|39.83|Asia/Riyadh|1578722|Makkah al Mukarramah|La Meca|La Mecque|Mekka|メッカ
108410|SA||24.69|46.72|Asia/Riyadh|4205961|Riyadh|Riad|Riyad|Riad|リヤド
1880252|SG||1.29|103.85|Asia/Singapore|5638700|Singapore||||Singapore
170063|SY||36.20|37.16|Asia/Damascus|1602264|Aleppo|Alepo|Alep||アレッポ
170654|SY||33.51|36.29|Asia/Damascus|1569394|Damascus|Damasco|Damas|Damaskus|ダマスカス
1609350|TH||13.75|100.50|Asia/Bangkok|5104476|Bangkok||||バンコク
1221874|TJ||38.54|68.78|Asia/Dushanbe|679400|Dushanbe||Douchanbé|Duschanbe|ドゥシャンベ
1645457|TL||-8.56|125.57|Asia/Dili|150000|Dili||||ディリ
162183|TM||37.95|58.38|Asia/Ashgabat|727700|Ashgabat|Asjabad|Achgabat|Aschgabat|アシガバート
1673820|TW||22.62|120.31|Asia/Taipei|1519711|Kaohsiung City|Kaohsiung|Kaohsiung|Kaohsiung|Kaohsiung
1668341|TW||25.05|121.53|Asia/Taipei|7871900|Taipei|Taipéi||Taipeh|台北市
1216265|UZ||39.65|66.96|Asia/Samarkand|513572|Samarkand|Samarkanda|Samarcande|Samarqand|サマルカンド
1512569|UZ||41.26|69.22|Asia/Tashkent|1978028|Tashkent|Taskent|Tachkent|Taschkent|タシュケント
1581130|VN||21.02|105.84|Asia/Bangkok|8053663|Hanoi|Hanói|Hanoï||ハノイ
1566083|VN||10.82|106.63|Asia/Ho_Chi_Minh|8993082|Ho Chi Minh City|Ciudad Ho Chi Minh|Hô Chi Minh Ville|Ho-Chi-Minh-Stadt|ホーチミン市
71137|YE||15.35|44.21|Asia/Aden|1937451|Sanaa|Sanaá|||サヌア
`;
