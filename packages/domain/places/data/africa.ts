// Derived from GeoNames (CC BY 4.0). docs/city-catalog.md describes the format.
// id|country|region|lat|lon|tz|population|en|es|fr|de|ja|aliases
export const AFRICA_TABLE = `
2240449|AO||-8.84|13.23|Africa/Luanda|2776168|Luanda||||ルアンダ
2357048|BF||12.37|-1.53|Africa/Ouagadougou|1086505|Ouagadougou|Uagadugú|||ワガドゥグー
425378|BI||-3.38|29.36|Africa/Bujumbura|1000000|Bujumbura||||ブジュンブラ
426272|BI||-3.43|29.92|Africa/Bujumbura|41000|Gitega||||ギテガ
2394819|BJ||6.37|2.42|Africa/Porto-Novo|780000|Cotonou|Cotonú|||コトヌー
2392087|BJ||6.50|2.60|Africa/Porto-Novo|234168|Porto-Novo|Porto Novo|||ポルトノボ
933773|BW||-24.65|25.91|Africa/Gaborone|208411|Gaborone||||ハボローネ
2314302|CD||-4.33|15.31|Africa/Kinshasa|7785965|Kinshasa|Kinsasa|||キンシャサ|Léopoldville
922704|CD||-11.66|27.48|Africa/Lubumbashi|1373770|Lubumbashi||||ルブンバシ
2389853|CF||4.36|18.55|Africa/Bangui|542393|Bangui||||バンギ
2260535|CG||-4.27|15.28|Africa/Brazzaville|1284609|Brazzaville||||ブラザビル
2293538|CI||5.35|-4.00|Africa/Abidjan|6321017|Abidjan|Abiyán|||アビジャン
2279755|CI||6.82|-5.28|Africa/Abidjan|194530|Yamoussoukro|Yamusukro|||ヤムスクロ
2232593|CM||4.05|9.70|Africa/Douala|1338082|Douala|Duala|||ドゥアラ
2220957|CM||3.87|11.52|Africa/Douala|1299369|Yaoundé|Yaundé|||ヤウンデ
3374333|CV||14.93|-23.51|Atlantic/Cape_Verde|113364|Praia||||プライア
223817|DJ||11.59|43.15|Africa/Djibouti|623891|Djibouti|Yibuti||Dschibuti|ジブチ
2507480|DZ||36.73|3.09|Africa/Algiers|1977663|Algiers|Argel|Alger|Algier|アルジェ
361058|EG||31.20|29.92|Africa/Cairo|5263542|Alexandria|Alejandría|Alexandrie||アレクサンドリア
360630|EG||30.06|31.25|Africa/Cairo|9606916|Cairo|El Cairo|Le Caire|Kairo|カイロ
360502|EG||25.70|32.64|Africa/Cairo|422407|Luxor|Lúxor|Louxor||ルクソール
349340|EG||27.92|34.33|Africa/Cairo|12000|Sharm El Sheikh|Sharm el-Sheij|Charm el-Cheikh|Scharm El-Scheich|シャルム・エル・シェイク
2462881|EH||27.14|-13.19|Africa/El_Aaiun|196331|Laayoune|El Aaiún|Laâyoune|El Aaiún|ラユーン
343300|ER||15.34|38.93|Africa/Asmara|563930|Asmara||||アスマラ
344979|ET||9.02|38.75|Africa/Addis_Ababa|2757729|Addis Ababa|Adís Abeba|Addis-Abeba|Addis Abeba|アディスアベバ
2399697|GA||0.39|9.45|Africa/Libreville|578156|Libreville||||リーブルビル
2306104|GH||5.56|-0.20|Africa/Accra|1963264|Accra||||アクラ
2413876|GM||13.45|-16.58|Africa/Banjul|34589|Banjul||||バンジュール
2422465|GN||9.54|-13.68|Africa/Conakry|1767200|Conakry||||コナクリ
12226438|GQ||1.59|10.82|Africa/Malabo|0|Ciudad de la Paz||||シウダー・デ・ラ・パス|Oyala;Djibloho
2309527|GQ||3.76|8.78|Africa/Malabo|155963|Malabo||||マラボ
2374775|GW||11.86|-15.60|Africa/Bissau|388028|Bissau||||ビサウ
186301|KE||-4.05|39.66|Africa/Nairobi|1208333|Mombasa||||モンバサ
184745|KE||-1.28|36.82|Africa/Nairobi|2750547|Nairobi||||ナイロビ
921772|KM||-11.70|43.26|Indian/Comoro|42872|Moroni||||モロニ
2274895|LR||6.30|-10.80|Africa/Monrovia|939524|Monrovia||||モンロビア
932505|LS||-29.32|27.48|Africa/Maseru|118355|Maseru||||マセル
2210247|LY||32.89|13.19|Africa/Tripoli|1150989|Tripoli|Trípoli||Tripolis|トリポリ
2553604|MA||33.59|-7.61|Africa/Casablanca|3144909|Casablanca||||カサブランカ
2548885|MA||34.03|-5.00|Africa/Casablanca|964891|Fez||Fès|Fès|フェズ
2542997|MA||31.63|-8.00|Africa/Casablanca|839296|Marrakesh|Marrakech|Marrakech|Marrakesch|マラケシュ
2538475|MA||34.01|-6.83|Africa/Casablanca|1655753|Rabat||||ラバト
1070940|MG||-18.91|47.54|Indian/Antananarivo|1391433|Antananarivo||||アンタナナリボ
2460596|ML||12.65|-8.00|Africa/Bamako|1297281|Bamako||||バマコ
2377450|MR||18.09|-15.98|Africa/Nouakchott|661400|Nouakchott|Nuakchot|||ヌアクショット
934154|MU||-20.16|57.50|Indian/Mauritius|155226|Port Louis||Port-Louis||ポートルイス
927967|MW||-13.97|33.79|Africa/Blantyre|646750|Lilongwe|Lilongüe|||リロングウェ
1040652|MZ||-25.97|32.58|Africa/Maputo|1191613|Maputo||||マプト
3352136|NA||-22.56|17.08|Africa/Windhoek|268132|Windhoek||||ウィントフック
2440485|NE||13.51|2.11|Africa/Niamey|774235|Niamey||||ニアメ
2352778|NG||9.06|7.50|Africa/Lagos|1235880|Abuja|Abuya|||アブジャ
2339354|NG||7.38|3.91|Africa/Lagos|3649000|Ibadan|Ibadán|||イバダン
2335204|NG||12.00|8.52|Africa/Lagos|4103000|Kano||||カノ
2332459|NG||6.45|3.39|Africa/Lagos|15388000|Lagos||||ラゴス
2324774|NG||4.78|7.01|Africa/Lagos|1865000|Port Harcourt||||ポートハーコート
935264|RE||-20.88|55.45|Indian/Reunion|137195|Saint-Denis||||サンドニ
202061|RW||-1.95|30.06|Africa/Kigali|1132686|Kigali||||キガリ
241131|SC||-4.62|55.46|Indian/Mahe|22881|Victoria||||ビクトリア
379252|SD||15.55|32.53|Africa/Khartoum|1974647|Khartoum|Jartum||Khartum|ハルツーム
3370903|SH||-15.94|-5.72|Atlantic/St_Helena|637|Jamestown||||ジェームズタウン
2409306|SL||8.49|-13.24|Africa/Freetown|802639|Freetown||||フリータウン
2253354|SN||14.69|-17.44|Africa/Dakar|2476400|Dakar||||ダカール
53654|SO||2.04|45.34|Africa/Mogadishu|2587183|Mogadishu|Mogadiscio|Mogadiscio|Mogadischu|モガディシュ
373303|SS||4.85|31.58|Africa/Juba|450000|Juba|Yuba|Djouba||ジュバ
2410763|ST||0.34|6.73|Africa/Sao_Tome|53300|São Tomé|Santo Tomé|||サントメ
934985|SZ||-26.32|31.13|Africa/Mbabane|76218|Mbabane||||ムババーネ
2427123|TD||12.11|15.04|Africa/Ndjamena|721081|N’Djamena|Yamena|N’Djaména||ンジャメナ
2365267|TG||6.13|1.22|Africa/Lome|749700|Lomé||||ロメ
2464470|TN||36.82|10.17|Africa/Tunis|693210|Tunis|Túnez|||チュニス
161325|TZ||-3.37|36.68|Africa/Dar_es_Salaam|341136|Arusha||||アルーシャ
160263|TZ||-6.82|39.27|Africa/Dar_es_Salaam|5383728|Dar es Salaam|Dar es-Salam|Dar es Salam|Daressalam|ダルエスサラーム
160196|TZ||-6.17|35.74|Africa/Dar_es_Salaam|180541|Dodoma||||ドドマ
148730|TZ||-6.16|39.20|Africa/Dar_es_Salaam|403658|Zanzibar|Zanzíbar||Sansibar|ザンジバル
232422|UG||0.32|32.58|Africa/Kampala|1353189|Kampala||||カンパラ
921815|YT||-12.78|45.23|Indian/Mayotte|54831|Mamoudzou||||マムズ
1018725|ZA||-29.12|26.21|Africa/Johannesburg|556000|Bloemfontein||||ブルームフォンテーン
3369157|ZA||-33.93|18.42|Africa/Johannesburg|4710000|Cape Town|Ciudad del Cabo|Le Cap|Kapstadt|ケープタウン
1007311|ZA||-29.86|31.03|Africa/Johannesburg|3120282|Durban||||ダーバン
993800|ZA||-26.20|28.04|Africa/Johannesburg|5635127|Johannesburg|Johannesburgo|Johannesbourg||ヨハネスブルク|ヨハネスブルグ
964137|ZA||-25.74|28.19|Africa/Johannesburg|1619438|Pretoria||||プレトリア
909137|ZM||-15.41|28.29|Africa/Lusaka|1267440|Lusaka||||ルサカ
890299|ZW||-17.83|31.05|Africa/Harare|1542813|Harare||||ハラレ
879431|ZW||-17.93|25.83|Africa/Harare|35199|Victoria Falls||||ビクトリアフォールズ
`;
