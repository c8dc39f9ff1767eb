// Derived from GeoNames (CC BY 4.0). docs/city-catalog.md describes the format.
// id|country|region|lat|lon|tz|population|en|es|fr|de|ja|aliases
export const EUROPE_TABLE = `
3041563|AD||42.51|1.52|Europe/Andorra|20430|Andorra la Vella|Andorra la Vieja|Andorre-la-Vieille||アンドラ・ラ・ベリャ
3183875|AL||41.33|19.82|Europe/Tirane|418495|Tirana||||ティラナ
2778067|AT||47.07|15.45|Europe/Vienna|295424|Graz||||グラーツ
2775220|AT||47.26|11.39|Europe/Vienna|132493|Innsbruck||||インスブルック
2766824|AT||47.80|13.04|Europe/Vienna|157245|Salzburg|Salzburgo|Salzbourg||ザルツブルク
2761369|AT||48.21|16.37|Europe/Vienna|1691468|Vienna|Viena|Vienne|Wien|ウィーン
3041732|AX||60.10|19.93|Europe/Mariehamn|10682|Mariehamn||||マリエハムン
3191281|BA||43.85|18.36|Europe/Sarajevo|696731|Sarajevo||||サラエボ
2803138|BE||51.22|4.40|Europe/Brussels|529247|Antwerp|Amberes|Anvers|Antwerpen|アントワープ
2800931|BE||51.21|3.22|Europe/Brussels|118509|Bruges|Brujas||Brügge|ブルージュ|Brugge
2800866|BE||50.85|4.35|Europe/Brussels|1019022|Brussels|Bruselas|Bruxelles|Brüssel|ブリュッセル|Brussel
727011|BG||42.70|23.32|Europe/Sofia|1152556|Sofia|Sofía|||ソフィア
625144|BY||53.90|27.57|Europe/Minsk|1742124|Minsk||||ミンスク
2661604|CH||47.56|7.57|Europe/Zurich|164488|Basel|Basilea|Bâle||バーゼル
2661552|CH||46.95|7.45|Europe/Zurich|121631|Bern|Berna|Berne||ベルン
2660646|CH||46.20|6.15|Europe/Zurich|183981|Geneva|Ginebra|Genève|Genf|ジュネーブ
2657896|CH||47.37|8.55|Europe/Zurich|341730|Zurich|Zúrich||Zürich|チューリッヒ|チューリヒ
146268|CY||35.18|33.36|Asia/Nicosia|200452|Nicosia||Nicosie|Nikosia|ニコシア
3067696|CZ||50.09|14.42|Europe/Prague|1165581|Prague|Praga||Prag|プラハ|Praha
2950159|DE||52.52|13.41|Europe/Berlin|3426354|Berlin|Berlín|||ベルリン
2946447|DE||50.73|7.10|Europe/Berlin|330579|Bonn||||ボン
2944388|DE||53.08|8.81|Europe/Berlin|546501|Bremen||Brême||ブレーメン
2886242|DE||50.93|6.95|Europe/Berlin|963395|Cologne|Colonia||Köln|ケルン
2935517|DE||51.51|7.47|Europe/Berlin|588462|Dortmund||||ドルトムント
2935022|DE||51.05|13.74|Europe/Berlin|556227|Dresden|Dresde|Dresde||ドレスデン
2934246|DE||51.22|6.78|Europe/Berlin|620523|Düsseldorf||||デュッセルドルフ
2925533|DE||50.12|8.68|Europe/Berlin|650000|Frankfurt|Fráncfort|Francfort|Frankfurt am Main|フランクフルト|Francfort-sur-le-Main;Fráncfort del Meno
2911298|DE||53.55|9.99|Europe/Berlin|1845229|Hamburg|Hamburgo|Hambourg||ハンブルク
2910831|DE||52.37|9.73|Europe/Berlin|515140|Hanover|Hanóver|Hanovre|Hannover|ハノーファー
2907911|DE||49.41|8.69|Europe/Berlin|143345|Heidelberg||||ハイデルベルク
2879139|DE||51.34|12.37|Europe/Berlin|504971|Leipzig||||ライプツィヒ
2867714|DE||48.14|11.58|Europe/Berlin|1260391|Munich|Múnich||München|ミュンヘン
2861650|DE||49.45|11.08|Europe/Berlin|515543|Nuremberg|Núremberg||Nürnberg|ニュルンベルク
2825297|DE||48.78|9.18|Europe/Berlin|630305|Stuttgart||||シュトゥットガルト
2624652|DK||56.16|10.21|Europe/Copenhagen|285273|Aarhus||||オーフス|Århus
2618425|DK||55.68|12.57|Europe/Copenhagen|1153615|Copenhagen|Copenhague|Copenhague|Kopenhagen|コペンハーゲン|København
588409|EE||59.44|24.75|Europe/Tallinn|394024|Tallinn|Tallin|||タリン
2521978|ES||38.35|-0.48|Europe/Madrid|334757|Alicante||||アリカンテ
3128760|ES||41.39|2.16|Europe/Madrid|1620343|Barcelona||Barcelone||バルセロナ
3128026|ES||43.26|-2.93|Europe/Madrid|345821|Bilbao||||ビルバオ
2519240|ES||37.89|-4.77|Europe/Madrid|325708|Córdoba||Cordoue||コルドバ
2517117|ES||37.19|-3.61|Europe/Madrid|234325|Granada||Grenade||グラナダ
2516479|ES||38.91|1.43|Europe/Madrid|48684|Ibiza||||イビサ|Eivissa
2515270|ES||28.10|-15.41|Atlantic/Canary|378517|Las Palmas|Las Palmas de Gran Canaria|||ラスパルマス
3117735|ES||40.42|-3.70|Europe/Madrid|3255944|Madrid||||マドリード
2514256|ES||36.72|-4.42|Europe/Madrid|578460|Málaga||||マラガ
2512989|ES||39.57|2.65|Europe/Madrid|409661|Palma|Palma de Mallorca|Palma de Majorque|Palma de Mallorca|パルマ・デ・マヨルカ
3110044|ES||43.31|-1.97|Europe/Madrid|185357|San Sebastián||Saint-Sébastien||サン・セバスティアン|Donostia
2511174|ES||28.47|-16.25|Atlantic/Canary|204856|Santa Cruz de Tenerife||||サンタ・クルス・デ・テネリフェ|Teneriffa
3109642|ES||42.88|-8.55|Europe/Madrid|97849|Santiago de Compostela||Saint-Jacques-de-Compostelle||サンティアゴ・デ・コンポステーラ
2510911|ES||37.38|-5.97|Europe/Madrid|684234|Seville|Sevilla|Séville|Sevilla|セビリア|セビージャ
2509954|ES||39.47|-0.38|Europe/Madrid|789744|Valencia||Valence||バレンシア
3104324|ES||41.66|-0.88|Europe/Madrid|675301|Zaragoza||Saragosse|Saragossa|サラゴサ
658225|FI||60.17|24.94|Europe/Helsinki|658864|Helsinki||||ヘルシンキ
638936|FI||66.50|25.72|Europe/Helsinki|64194|Rovaniemi||||ロヴァニエミ
2611396|FO||62.01|-6.77|Atlantic/Faroe|13200|Tórshavn||||トースハウン
3031582|FR||44.84|-0.58|Europe/Paris|260958|Bordeaux|Burdeos|||ボルドー
3028808|FR||43.55|7.01|Europe/Paris|74545|Cannes||||カンヌ
2998324|FR||50.63|3.06|Europe/Paris|234475|Lille||||リール
2996944|FR||45.75|4.85|Europe/Paris|522969|Lyon||||リヨン
2995469|FR||43.30|5.38|Europe/Paris|870731|Marseille|Marsella|||マルセイユ
2992166|FR||43.61|3.88|Europe/Paris|248252|Montpellier||||モンペリエ
2990969|FR||47.22|-1.55|Europe/Paris|318808|Nantes||||ナント
2990440|FR||43.70|7.27|Europe/Paris|342669|Nice|Niza||Nizza|ニース
2988507|FR||48.85|2.35|Europe/Paris|2138551|Paris|París|||パリ
2973783|FR||48.58|7.75|Europe/Paris|274845|Strasbourg|Estrasburgo||Straßburg|ストラスブール
2972315|FR||43.60|1.44|Europe/Paris|493465|Toulouse||||トゥールーズ
2655984|GB||54.60|-5.93|Europe/London|345418|Belfast||||ベルファスト
2655603|GB||52.48|-1.90|Europe/London|1144919|Birmingham||||バーミンガム
2654675|GB||51.46|-2.60|Europe/London|465866|Bristol|Brístol|||ブリストル
2653941|GB||52.20|0.12|Europe/London|145674|Cambridge||||ケンブリッジ
2653822|GB||51.48|-3.18|Europe/London|447287|Cardiff||||カーディフ
2650225|GB||55.95|-3.20|Europe/London|506520|Edinburgh|Edimburgo|Édimbourg||エディンバラ
2648579|GB||55.87|-4.26|Europe/London|626410|Glasgow||||グラスゴー
2644688|GB||53.80|-1.55|Europe/London|516298|Leeds||||リーズ
2644210|GB||53.41|-2.98|Europe/London|864122|Liverpool||||リバプール
2643743|GB||51.51|-0.13|Europe/London|8961989|London|Londres|Londres||ロンドン
2643123|GB||53.48|-2.24|Europe/London|395515|Manchester|Mánchester|||マンチェスター
2641673|GB||54.97|-1.61|Europe/London|300125|Newcastle upon Tyne||||ニューカッスル
2640729|GB||51.75|-1.26|Europe/London|162100|Oxford||||オックスフォード
3042287|GG||49.46|-2.54|Europe/Guernsey|16488|St. Peter Port||Saint-Pierre-Port||セントピーターポート
2411585|GI||36.14|-5.35|Europe/Gibraltar|26544|Gibraltar||||ジブラルタル
264371|GR||37.98|23.73|Europe/Athens|664046|Athens|Atenas|Athènes|Athen|アテネ|Athina
261745|GR||35.33|25.14|Europe/Athens|137154|Heraklion|Heraclión|Héraklion|Iraklio|イラクリオン|Crete;Creta;Kreta;クレタ
734077|GR||40.64|22.93|Europe/Athens|317778|Thessaloniki|Tesalónica|Thessalonique||テッサロニキ|Salonica
3201047|HR||42.64|18.11|Europe/Zagreb|28428|Dubrovnik||||ドゥブロブニク
3190261|HR||43.51|16.44|Europe/Zagreb|161312|Split||||スプリト
3186886|HR||45.81|15.98|Europe/Zagreb|698966|Zagreb||||ザグレブ
3054643|HU||47.50|19.04|Europe/Budapest|1741041|Budapest||||ブダペスト
2965140|IE||51.90|-8.47|Europe/Dublin|190384|Cork||||コーク
2964574|IE||53.33|-6.25|Europe/Dublin|1024027|Dublin|Dublín|||ダブリン
3042237|IM||54.15|-4.48|Europe/Isle_of_Man|26218|Douglas||||ダグラス
3413829|IS||64.14|-21.90|Atlantic/Reykjavik|118918|Reykjavik|Reikiavik||Reykjavík|レイキャビク
3181928|IT||44.49|11.34|Europe/Rome|394843|Bologna|Bolonia|Bologne||ボローニャ
3176959|IT||43.78|11.25|Europe/Rome|367150|Florence|Florencia||Florenz|フィレンツェ|Firenze
3176219|IT||44.40|8.94|Europe/Rome|580097|Genoa|Génova|Gênes|Genua|ジェノバ|Genova
3173435|IT||45.46|9.19|Europe/Rome|1371498|Milan|Milán||Mailand|ミラノ|Milano
3172394|IT||40.85|14.27|Europe/Rome|909048|Naples|Nápoles||Neapel|ナポリ|Napoli
2523920|IT||38.12|13.36|Europe/Rome|648260|Palermo||Palerme||パレルモ
3169070|IT||41.89|12.51|Europe/Rome|2318895|Rome|Roma||Rom|ローマ
3165524|IT||45.07|7.69|Europe/Rome|847287|Turin|Turín|||トリノ|Torino
3164603|IT||45.44|12.33|Europe/Rome|51298|Venice|Venecia|Venise|Venedig|ベネチア|Venezia;ヴェネツィア;ベニス
3042091|JE||49.19|-2.10|Europe/Jersey|28000|St. Helier||Saint-Hélier||セントヘリア
3042030|LI||47.14|9.52|Europe/Vaduz|5197|Vaduz||||ファドゥーツ
593116|LT||54.69|25.28|Europe/Vilnius|542366|Vilnius|Vilna|||ビリニュス
2960316|LU||49.61|6.13|Europe/Luxembourg|76684|Luxembourg|Luxemburgo||Luxemburg|ルクセンブルク
456172|LV||56.95|24.11|Europe/Riga|742572|Riga||||リガ
2993458|MC||43.74|7.42|Europe/Monaco|32965|Monaco|Mónaco|||モナコ|Monte Carlo;モンテカルロ
618426|MD||47.01|28.86|Europe/Chisinau|635994|Chișinău|Chisináu|||キシナウ|Kishinev
3193044|ME||42.44|19.26|Europe/Podgorica|236852|Podgorica||||ポドゴリツァ
785842|MK||42.00|21.43|Europe/Skopje|474889|Skopje|Skopie|||スコピエ
2562305|MT||35.90|14.51|Europe/Malta|6794|Valletta|La Valeta|La Valette||バレッタ
2759794|NL||52.37|4.89|Europe/Amsterdam|741636|Amsterdam|Ámsterdam|||アムステルダム
2747891|NL||51.92|4.48|Europe/Amsterdam|598199|Rotterdam|Róterdam|||ロッテルダム
2747373|NL||52.08|4.30|Europe/Amsterdam|474292|The Hague|La Haya|La Haye|Den Haag|ハーグ
3161732|NO||60.39|5.32|Europe/Oslo|285911|Bergen||||ベルゲン
3143244|NO||59.91|10.75|Europe/Oslo|580000|Oslo||||オスロ
3133895|NO||69.65|18.96|Europe/Oslo|64448|Tromsø||||トロムソ
3099434|PL||54.35|18.65|Europe/Warsaw|461865|Gdańsk|||Danzig|グダニスク
3094802|PL||50.06|19.94|Europe/Warsaw|755050|Kraków|Cracovia|Cracovie|Krakau|クラクフ|Cracow
3093133|PL||51.77|19.47|Europe/Warsaw|768755|Łódź||||ウッチ
756135|PL||52.23|21.01|Europe/Warsaw|1702139|Warsaw|Varsovia|Varsovie|Warschau|ワルシャワ|Warszawa
3081368|PL||51.10|17.03|Europe/Warsaw|634893|Wrocław|Breslavia||Breslau|ヴロツワフ
2268339|PT||37.02|-7.93|Europe/Lisbon|41355|Faro||||ファロ
2267827|PT||32.67|-16.93|Atlantic/Madeira|100847|Funchal||||フンシャル|Madeira;Madère;マデイラ
2267057|PT||38.72|-9.13|Europe/Lisbon|517802|Lisbon|Lisboa|Lisbonne|Lissabon|リスボン
6941014|PT||37.74|-25.67|Atlantic/Azores|20056|Ponta Delgada||||ポンタデルガダ|Azores;Açores;Azoren
2735943|PT||41.15|-8.61|Europe/Lisbon|249633|Porto|Oporto|||ポルト
683506|RO||44.43|26.11|Europe/Bucharest|1877155|Bucharest|Bucarest|Bucarest|Bukarest|ブカレスト|București
792680|RS||44.80|20.47|Europe/Belgrade|1273651|Belgrade|Belgrado||Belgrad|ベオグラード|Beograd
2025339|RU||52.03|113.50|Asia/Chita|349005|Chita|Chitá|Tchita|Tschita|チタ
2023469|RU||52.30|104.30|Asia/Irkutsk|623869|Irkutsk||Irkoutsk||イルクーツク
554234|RU||54.71|20.51|Europe/Kaliningrad|475056|Kaliningrad|Kaliningrado|||カリーニングラード|Königsberg
551487|RU||55.79|49.12|Europe/Moscow|1243500|Kazan|Kazán||Kasan|カザン
2022890|RU||48.48|135.08|Asia/Vladivostok|618150|Khabarovsk|Jabárovsk||Chabarowsk|ハバロフスク
1502026|RU||56.02|92.87|Asia/Krasnoyarsk|1090811|Krasnoyarsk||Krasnoïarsk|Krasnojarsk|クラスノヤルスク
524901|RU||55.75|37.62|Europe/Moscow|10381222|Moscow|Moscú|Moscou|Moskau|モスクワ|Moskva
524305|RU||68.98|33.09|Europe/Moscow|295374|Murmansk|Múrmansk|Mourmansk||ムルマンスク
1496747|RU||55.04|82.93|Asia/Novosibirsk|1612833|Novosibirsk||Novossibirsk|Nowosibirsk|ノボシビルスク
1496153|RU||54.99|73.37|Asia/Omsk|1172070|Omsk||||オムスク
2122104|RU||53.06|158.63|Asia/Kamchatka|181216|Petropavlovsk-Kamchatsky|Petropávlovsk-Kamchatski|Petropavlovsk-Kamtchatski|Petropawlowsk-Kamtschatski|ペトロパブロフスク・カムチャツキー
499099|RU||53.20|50.15|Europe/Samara|1163399|Samara||||サマラ
498817|RU||59.94|30.31|Europe/Moscow|5351935|St. Petersburg|San Petersburgo|Saint-Pétersbourg|Sankt Petersburg|サンクトペテルブルク|Leningrad;Petrograd;レニングラード
2013348|RU||43.11|131.87|Asia/Vladivostok|604901|Vladivostok|||Wladiwostok|ウラジオストク
472757|RU||48.72|44.50|Europe/Volgograd|1013533|Volgograd|Volgogrado||Wolgograd|ボルゴグラード|Stalingrad
2013159|RU||62.03|129.73|Asia/Yakutsk|235600|Yakutsk||Iakoutsk|Jakutsk|ヤクーツク
1486209|RU||56.85|60.61|Asia/Yekaterinburg|1495066|Yekaterinburg|Ekaterinburgo|Ekaterinbourg|Jekaterinburg|エカテリンブルク|Sverdlovsk
2119441|RU||46.95|142.74|Asia/Sakhalin|198973|Yuzhno-Sakhalinsk|Yuzhno-Sajalinsk|Ioujno-Sakhalinsk|Juschno-Sachalinsk|ユジノサハリンスク
2711537|SE||57.71|11.97|Europe/Stockholm|587549|Gothenburg|Gotemburgo|Göteborg|Göteborg|ヨーテボリ
2692969|SE||55.61|13.00|Europe/Stockholm|351749|Malmö||||マルメ
2673730|SE||59.33|18.07|Europe/Stockholm|1515017|Stockholm|Estocolmo|||ストックホルム
3196359|SI||46.05|14.51|Europe/Ljubljana|272220|Ljubljana|Liubliana|||リュブリャナ
2729907|SJ||78.22|15.65|Arctic/Longyearbyen|2368|Longyearbyen||||ロングイェールビーン
3060972|SK||48.15|17.11|Europe/Bratislava|423737|Bratislava||||ブラチスラバ
3168070|SM||43.94|12.45|Europe/San_Marino|4500|San Marino||Saint-Marin||サンマリノ
323786|TR||39.92|32.85|Europe/Istanbul|3517182|Ankara||||アンカラ
323777|TR||36.91|30.70|Europe/Istanbul|1344000|Antalya||||アンタルヤ
750269|TR||40.20|29.06|Europe/Istanbul|3101833|Bursa||||ブルサ
745044|TR||41.01|28.95|Europe/Istanbul|14804116|Istanbul|Estambul|||イスタンブール|Constantinople;Constantinopla;Konstantinopel
311046|TR||38.41|27.14|Europe/Istanbul|2500603|Izmir|Esmirna|||イズミル|Smyrna
706483|UA||49.98|36.25|Europe/Kyiv|1433886|Kharkiv|Járkov||Charkiw|ハルキウ|Kharkov
703448|UA||50.45|30.52|Europe/Kyiv|2797553|Kyiv|Kiev|Kiev|Kyjiw|キーウ|Kiew;キエフ
702550|UA||49.84|24.02|Europe/Kyiv|717273|Lviv|Leópolis||Lwiw|リビウ|Lvov;Lemberg
698740|UA||46.49|30.74|Europe/Kyiv|1015826|Odesa||Odessa|Odessa|オデーサ|オデッサ
6691831|VA||41.90|12.45|Europe/Vatican|829|Vatican City|Ciudad del Vaticano|Cité du Vatican|Vatikanstadt|バチカン
786714|XK||42.67|21.17|Europe/Belgrade|550000|Pristina||||プリシュティナ
`;
