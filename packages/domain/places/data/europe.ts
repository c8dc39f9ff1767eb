// Derived from GeoNames (CC BY 4.0). docs/city-catalog.md describes the format.
// id|country|region|lat|lon|tz|population|en|es|fr|de|ja|aliases
export const EUROPE_TABLE = `
3041563|AD||42.51|1.52|Europe/Andorra|20430|Andorra la Vella||Andorre-la-Vieille||アンドラ・ラ・ヴェリャ
3183875|AL||41.33|19.82|Europe/Tirane|418495|Tirana||||ティラナ
2761369|AT||48.21|16.37|Europe/Vienna|1691468|Vienna|Viena|Vienne|Wien|Vienna
3041732|AX||60.10|19.93|Europe/Mariehamn|10682|Mariehamn||||マリエハムン
3191281|BA||43.85|18.36|Europe/Sarajevo|696731|Sarajevo||||サラエヴォ
2800866|BE||50.85|4.35|Europe/Brussels|1019022|Brussels|Bruselas|Bruxelles|Brüssel|ブリュッセル
727011|BG||42.70|23.32|Europe/Sofia|1152556|Sofia|Sofía|||ソフィア
625144|BY||53.90|27.57|Europe/Minsk|1742124|Minsk||||ミンスク
2661552|CH||46.95|7.45|Europe/Zurich|121631|Bern|Berna|Berne||ベルン
2657896|CH||47.37|8.55|Europe/Zurich|341730|Zurich|Zúrich||Zürich|チューリッヒ
146268|CY||35.18|33.36|Asia/Nicosia|200452|Nicosia||Nicosie|Nikosia|ニコシア
3067696|CZ||50.09|14.42|Europe/Prague|1165581|Prague|Praga||Prag|プラハ
2950159|DE||52.52|13.41|Europe/Berlin|3426354|Berlin|Berlín|||ベルリン
2949186|DE||52.03|8.53|Europe/Berlin|331906|Bielefeld||||ビーレフェルト
2947416|DE||51.48|7.22|Europe/Berlin|385729|Bochum||||ボーフム
2946447|DE||50.73|7.10|Europe/Berlin|330579|Bonn||||ボン
2944388|DE||53.08|8.81|Europe/Berlin|546501|Bremen||Brême||ブレーメン
2886242|DE||50.93|6.95|Europe/Berlin|963395|Cologne|Colonia||Köln|ケルン
2935517|DE||51.51|7.47|Europe/Berlin|588462|Dortmund||||ドルトムント
2935022|DE||51.05|13.74|Europe/Berlin|556227|Dresden|Dresde|Dresde||ドレスデン
2934691|DE||51.43|6.77|Europe/Berlin|504358|Duisburg|Duisburgo|Duisbourg||デュースブルク
2934246|DE||51.22|6.78|Europe/Berlin|620523|Düsseldorf||||デュッセルドルフ
2928810|DE||51.46|7.01|Europe/Berlin|593085|Essen||||エッセン
2925533|DE||50.12|8.68|Europe/Berlin|650000|Frankfurt am Main|Fráncfort del Meno|Francfort-sur-le-Main||フランクフルト・アム・マイン
2911298|DE||53.55|9.99|Europe/Berlin|1845229|Hamburg|Hamburgo|Hambourg||ハンブルク
2910831|DE||52.37|9.73|Europe/Berlin|515140|Hanover|Hanóver|Hanovre|Hannover|ハノーファー
2879139|DE||51.34|12.37|Europe/Berlin|504971|Leipzig||||ライプツィヒ
2873891|DE||49.49|8.47|Europe/Berlin|307960|Mannheim||||マンハイム
2867714|DE||48.14|11.58|Europe/Berlin|1260391|Munich|Múnich||München|ミュンヘン
2861650|DE||49.45|11.08|Europe/Berlin|515543|Nuremberg|||Nürnberg|ニュルンベルク
2825297|DE||48.78|9.18|Europe/Berlin|630305|Stuttgart||||シュトゥットガルト
2805753|DE||51.26|7.15|Europe/Berlin|360797|Wuppertal||||ヴッパータール
2618425|DK||55.68|12.57|Europe/Copenhagen|1153615|Copenhagen|Copenhague|Copenhague|Kopenhagen|コペンハーゲン
588409|EE||59.44|24.75|Europe/Tallinn|394024|Tallinn|Tallin|||タリン
2521978|ES||38.35|-0.48|Europe/Madrid|334757|Alicante||||アリカンテ
3128760|ES||41.39|2.16|Europe/Madrid|1620343|Barcelona||Barcelone||バルセロナ
3128026|ES||43.26|-2.93|Europe/Madrid|345821|Bilbao||||ビルバオ
2519240|ES||37.89|-4.77|Europe/Madrid|325708|Córdoba||Cordoue||コルドバ
2515270|ES||28.10|-15.41|Atlantic/Canary|378517|Las Palmas de Gran Canaria||||ラス・パルマス・デ・グラン・カナリア
3117735|ES||40.42|-3.70|Europe/Madrid|3255944|Madrid||||マドリード
2514256|ES||36.72|-4.42|Europe/Madrid|578460|Málaga||||マラガ
2513416|ES||37.99|-1.13|Europe/Madrid|460349|Murcia||Murcie||ムルシア
2512989|ES||39.57|2.65|Europe/Madrid|409661|Palma|Palma de Mallorca|Palma de Majorque|Palma de Mallorca|パルマ・デ・マリョルカ
2510911|ES||37.38|-5.97|Europe/Madrid|684234|Seville|Sevilla|Séville|Sevilla|セビリャ
2509954|ES||39.47|-0.38|Europe/Madrid|789744|Valencia||Valence||バレンシア
3106672|ES||41.66|-4.72|Europe/Madrid|299265|Valladolid||||バリャドリッド
3104324|ES||41.66|-0.88|Europe/Madrid|675301|Zaragoza||Saragosse|Saragossa|サラゴサ
658225|FI||60.17|24.94|Europe/Helsinki|658864|Helsinki||||ヘルシンキ
2611396|FO||62.01|-6.77|Atlantic/Faroe|13200|Tórshavn||||トースハウン
2996944|FR||45.75|4.85|Europe/Paris|522969|Lyon||||リヨン
2995469|FR||43.30|5.38|Europe/Paris|870731|Marseille|Marsella|||マルセイユ
2990969|FR||47.22|-1.55|Europe/Paris|318808|Nantes||||ナント
2990440|FR||43.70|7.27|Europe/Paris|342669|Nice|Niza||Nizza|ニース
2988507|FR||48.85|2.35|Europe/Paris|2138551|Paris|París|||パリ
2972315|FR||43.60|1.44|Europe/Paris|493465|Toulouse||||トゥールーズ
2655984|GB||54.60|-5.93|Europe/London|345418|Belfast||||ベルファスト
2655613|GB||53.39|-3.01|Europe/London|325264|Birkenhead||||バーケンヘッド
2655603|GB||52.48|-1.90|Europe/London|1144919|Birmingham||||バーミンガム
2654993|GB||53.79|-1.75|Europe/London|366187|Bradford||||ブラッドフォード
2654675|GB||51.46|-2.60|Europe/London|465866|Bristol|Brístol|||ブリストル
2653822|GB||51.48|-3.18|Europe/London|447287|Cardiff||||カーディフ
2652221|GB||52.41|-1.51|Europe/London|345324|Coventry||||コヴェントリー
2650225|GB||55.95|-3.20|Europe/London|506520|Edinburgh|Edimburgo|Édimbourg||エディンバラ
2648579|GB||55.87|-4.26|Europe/London|626410|Glasgow||||グラスゴー
2645425|GB||53.74|-0.34|Europe/London|314018|Hull|Kingston upon Hull|Kingston-upon-Hull|Kingston upon Hull|Kingston upon Hull
2646003|GB||51.54|-0.10|Europe/London|319143|Islington||District londonien d'Islington||イズリントン
2644688|GB||53.80|-1.55|Europe/London|516298|Leeds||||リーズ
2644668|GB||52.64|-1.13|Europe/London|368600|Leicester||||レスター
2644210|GB||53.41|-2.98|Europe/London|864122|Liverpool||||リヴァプール
2643743|GB||51.51|-0.13|Europe/London|8961989|London|Londres|Londres||ロンドン
2643123|GB||53.48|-2.24|Europe/London|395515|Manchester|Mánchester|||マンチェスター
2641673|GB||54.97|-1.61|Europe/London|300125|Newcastle upon Tyne|Newcastle-upon-Tyne|Newcastle-upon-Tyne||ニューカッスル・アポン・タイン
2641598|GB||51.59|-3.00|Europe/London|306844|Newport|||Newport (Wales)|ニューポート
2641170|GB||52.95|-1.15|Europe/London|323632|Nottingham||||ノッティンガム
2639912|GB||53.76|-2.70|Europe/London|313332|Preston||||プレストン
2639577|GB||51.46|-0.97|Europe/London|318014|Reading||||Reading
2638077|GB||53.38|-1.47|Europe/London|556500|Sheffield||||シェフィールド
2636432|GB||51.62|-3.94|Europe/London|300352|Swansea||||スウォンジ
3042287|GG||49.46|-2.54|Europe/Guernsey|16488|St Peter Port|Saint Peter Port|Saint-Pierre-Port|Saint Peter Port|セント・ピーター・ポート
2411585|GI||36.14|-5.35|Europe/Gibraltar|26544|Gibraltar||||Gibraltar
264371|GR||37.98|23.73|Europe/Athens|664046|Athens|Atenas|Athènes|Athen|アテネ
3186886|HR||45.81|15.98|Europe/Zagreb|698966|Zagreb||||ザグレブ
3054643|HU||47.50|19.04|Europe/Budapest|1741041|Budapest||||ブダペスト
2964574|IE||53.33|-6.25|Europe/Dublin|1024027|Dublin|Dublín|||ダブリン
3042237|IM||54.15|-4.48|Europe/Isle_of_Man|26218|Douglas||||ダグラス
3413829|IS||64.14|-21.90|Atlantic/Reykjavik|118918|Reykjavik|Reikiavik||Reykjavík|レイキャヴィーク
3169070|IT||41.89|12.51|Europe/Rome|2318895|Rome|Roma||Rom|ローマ
3042091|JE||49.19|-2.10|Europe/Jersey|28000|Saint Helier||Saint-Hélier||Saint Helier
3042030|LI||47.14|9.52|Europe/Vaduz|5197|Vaduz||||ファドゥーツ
593116|LT||54.69|25.28|Europe/Vilnius|542366|Vilnius|Vilna|||ヴィリニュス
2960316|LU||49.61|6.13|Europe/Luxembourg|76684|Luxembourg|Luxemburgo||Luxemburg|ルクセンブルク
456172|LV||56.95|24.11|Europe/Riga|742572|Riga||||リガ
2993458|MC||43.74|7.42|Europe/Monaco|32965|Monaco|Mónaco|||Monaco
618426|MD||47.01|28.86|Europe/Chisinau|635994|Chișinău||Chişinău|Chişinău|キシナウ
3193044|ME||42.44|19.26|Europe/Podgorica|236852|Podgorica||||ポドゴリツァ
785842|MK||42.00|21.43|Europe/Skopje|474889|Skopje||||スコピエ
2562305|MT||35.90|14.51|Europe/Malta|6794|Valletta||La Valette||バレッタ
2759794|NL||52.37|4.89|Europe/Amsterdam|741636|Amsterdam|Ámsterdam|||Amusuterudamu
3143244|NO||59.91|10.75|Europe/Oslo|580000|Oslo||||オスロ
3133895|NO||69.65|18.96|Europe/Oslo|64448|Tromsø||||トロムソ
756135|PL||52.23|21.01|Europe/Warsaw|1702139|Warsaw|Varsovia|Varsovie|Warschau|ワルシャワ
2267827|PT||32.67|-16.93|Atlantic/Madeira|100847|Funchal||||フンシャル
2267057|PT||38.72|-9.13|Europe/Lisbon|517802|Lisbon|Lisboa|Lisbonne|Lissabon|リスボン
683506|RO||44.43|26.11|Europe/Bucharest|1877155|Bucharest|Bucarest|Bucarest|Bukarest|ブカレスト
792680|RS||44.80|20.47|Europe/Belgrade|1273651|Belgrade|Belgrado||Belgrad|ベオグラード
580497|RU||46.35|48.04|Europe/Astrakhan|533925|Astrakhan|Astracán||Astrachan|アストラハン
1510853|RU||53.36|83.76|Asia/Barnaul|632372|Barnaul|Barnaúl|Barnaoul||バルナウル
2025339|RU||52.03|113.50|Asia/Chita|349005|Chita|Chitá|Tchita|Tschita|チタ
2023469|RU||52.30|104.30|Asia/Irkutsk|623869|Irkutsk||Irkoutsk||イルクーツク
554234|RU||54.71|20.51|Europe/Kaliningrad|475056|Kaliningrad|Kaliningrado||Königsberg|カリーニングラード
1503901|RU||55.33|86.08|Asia/Novokuznetsk|558973|Kemerovo|Kémerovo||Kemerowo|ケメロヴォ
2022890|RU||48.48|135.08|Asia/Vladivostok|618150|Khabarovsk|Jabárovsk||Chabarowsk|ハバロフスク
548408|RU||58.60|49.66|Europe/Kirov|507155|Kirov|Kírov||Kirow|キーロフ
1502026|RU||56.02|92.87|Asia/Krasnoyarsk|1090811|Krasnoyarsk||Krasnoïarsk|Krasnojarsk|Krasnoyarsk
524901|RU||55.75|37.62|Europe/Moscow|10381222|Moscow|Moscú|Moscou|Moskau|モスクワ
524305|RU||68.98|33.09|Europe/Moscow|295374|Murmansk|Múrmansk|Mourmansk||ムルマンスク
1496747|RU||55.04|82.93|Asia/Novosibirsk|1612833|Novosibirsk||Novossibirsk|Nowosibirsk|ノヴォシビルスク
1496153|RU||54.99|73.37|Asia/Omsk|1172070|Omsk||||オムスク
2122104|RU||53.06|158.63|Asia/Kamchatka|181216|Petropavlovsk-Kamchatskiy|Petropávlovsk-Kamchatski|Petropavlovsk-Kamtchatski|Petropawlowsk-Kamtschatski|ペトロパブロフスク・カムチャツキー
498817|RU||59.94|30.31|Europe/Moscow|5351935|Saint Petersburg|San Petersburgo|Saint-Pétersbourg|Sankt Petersburg|サンクトペテルブルク
499099|RU||53.20|50.15|Europe/Samara|1163399|Samara||||サマーラ
498677|RU||51.54|46.01|Europe/Saratov|844858|Saratov|Sarátov||Saratow|サラトフ
1489425|RU||56.50|84.97|Asia/Tomsk|574002|Tomsk||||トムスク
479123|RU||54.33|48.39|Europe/Ulyanovsk|626540|Ulyanovsk|Uliánovsk|Oulianovsk|Uljanowsk|ウリヤノフスク
472757|RU||48.72|44.50|Europe/Volgograd|1013533|Volgograd|Volgogrado||Wolgograd|ヴォルゴグラード
2013159|RU||62.03|129.73|Asia/Yakutsk|235600|Yakutsk|||Jakutsk|Yakutsk
1486209|RU||56.85|60.61|Asia/Yekaterinburg|1495066|Yekaterinburg|Ekaterinburgo|Ekaterinbourg|Jekaterinburg|エカテリンブルク
2119441|RU||46.95|142.74|Asia/Sakhalin|198973|Yuzhno-Sakhalinsk|Yuzhno-Sajalinsk|Ioujno-Sakhalinsk|Juschno-Sachalinsk|ユジノサハリンスク
2673730|SE||59.33|18.07|Europe/Stockholm|1515017|Stockholm|Estocolmo|||ストックホルム
3196359|SI||46.05|14.51|Europe/Ljubljana|272220|Ljubljana|Liubliana|||リュブリャナ
2729907|SJ||78.22|15.65|Arctic/Longyearbyen|2368|Longyearbyen||||ロングイェールビーン
3060972|SK||48.15|17.11|Europe/Bratislava|423737|Bratislava||||ブラチスラヴァ
3168070|SM||43.94|12.45|Europe/San_Marino|4500|San Marino||Ville de Saint-Marin||サンマリノ市
325363|TR||36.99|35.33|Europe/Istanbul|1779463|Adana||||アダナ
323786|TR||39.92|32.85|Europe/Istanbul|3517182|Ankara||||アンカラ
750269|TR||40.20|29.06|Europe/Istanbul|3101833|Bursa||||ブルサ
314830|TR||37.06|37.38|Europe/Istanbul|1808948|Gaziantep||||ガズィアンテプ
745044|TR||41.01|28.95|Europe/Istanbul|14804116|Istanbul|Estambul|||イスタンブール
311046|TR||38.41|27.14|Europe/Istanbul|2500603|Izmir|Esmirna|||イズミル
703448|UA||50.45|30.52|Europe/Kyiv|2797553|Kyiv|||Kyiw|キエフ
694423|UA||44.61|33.52|Europe/Simferopol|547820|Sevastopol||Sébastopol|Sewastopol|セヴァストポリ
6691831|VA||41.90|12.45|Europe/Vatican|829|Vatican City||||Vatican City
786714|XK||42.67|21.17|Europe/Belgrade|550000|Pristina|Priština||Priština|プリシュティナ
`;
