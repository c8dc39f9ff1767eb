// Derived from GeoNames (CC BY 4.0). docs/city-catalog.md describes the format.
// id|country|region|lat|lon|tz|population|en|es|fr|de|ja|aliases
export const AMERICAS_TABLE = `
3576022|AG||17.12|-61.84|America/Antigua|24226|St John's|Saint John's|Saint John's|Saint John's|セントジョンズ
3573374|AI||18.22|-63.06|America/Anguilla|2035|The Valley|El Valle|||バレー
3435910|AR||-34.61|-58.38|America/Argentina/Buenos_Aires|2891082|Buenos Aires||||ブエノスアイレス
3860259|AR||-31.41|-64.18|America/Argentina/Cordoba|1317298|Córdoba||||コルドバ
3848950|AR||-29.41|-66.85|America/Argentina/La_Rioja|178872|La Rioja|Ciudad de La Rioja|||ラ・リオハ
3838233|AR||-24.79|-65.41|America/Argentina/Salta|520683|Salta|Ciudad de Salta|||サルタ
3837702|AR||-28.47|-65.79|America/Argentina/Catamarca|159139|San Fernando del Valle de Catamarca||||サン・フェルナンド・デル・バジェ・デ・カタマルカ
3837213|AR||-31.54|-68.54|America/Argentina/San_Juan|109123|San Juan|Ciudad de San Juan|||サンフアン
3837056|AR||-33.30|-66.34|America/Argentina/San_Luis|169947|San Luis||||サン・ルイス
3836873|AR||-26.82|-65.22|America/Argentina/Tucuman|548866|San Miguel de Tucumán||||サン・ミゲル・デ・トゥクマン
3836669|AR||-34.62|-68.33|America/Argentina/Mendoza|118009|San Rafael||||San Rafael
3836564|AR||-24.19|-65.30|America/Argentina/Jujuy|257970|San Salvador de Jujuy||||サン・サルバドール・デ・フフイ
3577154|AW||12.52|-70.03|America/Aruba|29998|Oranjestad||||Oranjestad
3374036|BB||13.11|-59.62|America/Barbados|98511|Bridgetown||||ブリッジタウン
3579132|BL||17.90|-62.85|America/St_Barthelemy|5988|Gustavia||||Gustavia
3573197|BM||32.29|-64.78|Atlantic/Bermuda|902|Hamilton||||ハミルトン
3911925|BO||-16.50|-68.15|America/La_Paz|2004652|La Paz||||ラパス
3904906|BO||-17.79|-63.18|America/La_Paz|1831434|Santa Cruz de la Sierra||Santa Cruz||サンタクルス
3903987|BO||-19.03|-65.26|America/La_Paz|224838|Sucre||||スクレ
3513563|BQ||12.15|-68.27|America/Kralendijk|3081|Kralendijk||||クラレンダイク
3405870|BR||-1.46|-48.50|America/Belem|1499641|Belém||||ベレン
3470127|BR||-19.92|-43.94|America/Sao_Paulo|2721564|Belo Horizonte||||ベロオリゾンチ
3664980|BR||2.82|-60.67|America/Boa_Vista|419652|Boa Vista||||Boa Vista
3469058|BR||-15.78|-47.93|America/Sao_Paulo|2207718|Brasília|Brasilia|Brasilia||ブラジリア
3467747|BR||-20.44|-54.65|America/Campo_Grande|906092|Campo Grande||||カンポ・グランデ
3465038|BR||-15.60|-56.10|America/Cuiaba|618124|Cuiabá||||クイアバ
3464975|BR||-25.43|-49.27|America/Sao_Paulo|1948626|Curitiba||||クリチバ
3399415|BR||-3.72|-38.54|America/Fortaleza|2400000|Fortaleza||||フォルタレザ
3462377|BR||-16.68|-49.25|America/Sao_Paulo|1536097|Goiânia||||ゴイアニア
3395981|BR||-9.67|-35.74|America/Maceio|1031597|Maceió||||マセイオ
3663517|BR||-3.10|-60.02|America/Manaus|2219580|Manaus|Manaos|||マナウス
3474574|BR||-10.17|-48.33|America/Araguaina|306296|Palmas||||Palmas
3452925|BR||-30.03|-51.23|America/Sao_Paulo|1488252|Porto Alegre||||ポルト・アレグレ
3662762|BR||-8.76|-63.90|America/Porto_Velho|548952|Porto Velho||||ポルト・ヴェーリョ
3390760|BR||-8.05|-34.88|America/Recife|1653461|Recife||||レシフェ
3662574|BR||-9.97|-67.81|America/Rio_Branco|419452|Rio Branco|Río Branco|||リオブランコ
3451190|BR||-22.91|-43.18|America/Sao_Paulo|6747815|Rio de Janeiro|Río de Janeiro|||リオデジャネイロ
3450554|BR||-12.98|-38.49|America/Bahia|2711840|Salvador|||Salvador da Bahia|サルバドール
3389353|BR||-2.44|-54.71|America/Santarem|189047|Santarém||||サンタレン
3448439|BR||-23.55|-46.64|America/Sao_Paulo|12400232|São Paulo||||サンパウロ
3571824|BS||25.06|-77.34|America/Nassau|227940|Nassau|Nasáu|||ナッソー
3582672|BZ||17.25|-88.77|America/Belize|13381|Belmopan|Belmopán|||ベルモパン
5907364|CA||43.68|-79.77|America/Toronto|593638|Brampton||||ブランプトン
5913490|CA||51.05|-114.09|America/Edmonton|1019942|Calgary||||カルガリー
5946768|CA||53.55|-113.47|America/Edmonton|1010899|Edmonton||||エドモントン
6324729|CA||44.64|-63.58|America/Halifax|439819|Halifax||||Halifax
5969782|CA||43.25|-79.85|America/Toronto|519949|Hamilton||||ハミルトン
6050610|CA||45.57|-73.69|America/Toronto|422993|Laval||||ラヴァル
6058560|CA||42.98|-81.23|America/Toronto|346765|London||||ロンドン
6066513|CA||43.87|-79.27|America/Toronto|328966|Markham||||マーカム
6075357|CA||43.58|-79.66|America/Toronto|668549|Mississauga||||ミシサガ
6076211|CA||46.09|-64.80|America/Moncton|108620|Moncton||||モンクトン
6077243|CA||45.51|-73.59|America/Toronto|1762949|Montreal||Montréal||モントリオール
6094817|CA||45.41|-75.70|America/Toronto|812129|Ottawa||||オタワ
6325494|CA||46.81|-71.21|America/Toronto|531902|Québec|Quebec||Quebec|ケベック・シティー
6141256|CA||52.13|-106.67|America/Regina|198958|Saskatoon||||サスカトゥーン
6324733|CA||47.56|-52.71|America/St_Johns|110525|St. John's|San Juan de Terranova|Saint-Jean de Terre-Neuve|St. John’s|セントジョンズ
6159905|CA||49.11|-122.83|America/Vancouver|394976|Surrey||||サレー
6354908|CA||46.14|-60.18|America/Glace_Bay|105968|Sydney||||シドニー
6167865|CA||43.70|-79.42|America/Toronto|2600000|Toronto||||トロント
6173331|CA||49.25|-123.12|America/Vancouver|600000|Vancouver||||バンクーバー
6173577|CA||43.84|-79.50|America/Toronto|306233|Vaughan||||ヴォーン
6183235|CA||49.88|-97.15|America/Winnipeg|749607|Winnipeg||||ウィニペグ
3874787|CL||-53.15|-70.91|America/Punta_Arenas|117430|Punta Arenas||||プンタ・アレーナス
3871336|CL||-33.46|-70.65|America/Santiago|4837295|Santiago|Santiago de Chile|Santiago du Chili|Santiago de Chile|サンティアゴ
3688689|CO||4.61|-74.08|America/Bogota|7674366|Bogotá||Bogota||ボゴタ
3674962|CO||6.25|-75.56|America/Bogota|1999979|Medellín||||メデジン
3687925|CO||3.44|-76.52|America/Bogota|2392877|Santiago de Cali|Cali|Cali|Cali|サンティアゴ・デ・カリ
3621849|CR||9.93|-84.08|America/Costa_Rica|335007|San José||||サンホセ
3553478|CU||23.13|-82.38|America/Havana|2163824|Havana|La Habana|La Havane|Havanna|ハバナ
3513090|CW||12.12|-68.89|America/Curacao|125000|Willemstad||||Willemstad
3575635|DM||15.30|-61.39|America/Dominica|16571|Roseau||||ロゾー
3492908|DO||18.47|-69.89|America/Santo_Domingo|2201941|Santo Domingo||Saint Domingue||Santo Domingo
3657509|EC||-2.20|-79.89|America/Guayaquil|2723665|Guayaquil||||グアヤキル
3652462|EC||-0.23|-78.52|America/Guayaquil|2781641|Quito||||キト
3426691|FK||-51.69|-57.86|Atlantic/Stanley|2213|Stanley||||Stanley
3579925|GD||12.05|-61.75|America/Grenada|7500|St. George's|Saint George's|Saint-Georges||セントジョージズ
3382160|GF||4.93|-52.33|America/Cayenne|61550|Cayenne|Cayena|||カイエンヌ
3421319|GL||64.18|-51.72|America/Nuuk|14798|Nuuk|||Nuuk (Godthåb)|ヌーク
3579732|GP||16.00|-61.73|America/Guadeloupe|11472|Basse-Terre||||バステール
3426466|GS||-54.28|-36.51|Atlantic/South_Georgia|2|Grytviken||||Grytviken
3598132|GT||14.64|-90.51|America/Guatemala|994938|Guatemala City|Ciudad de Guatemala|Guatemala|Guatemala-Stadt|グアテマラシティ
3378644|GY||6.80|-58.16|America/Guyana|235017|Georgetown||||ジョージタウン
3600949|HN||14.08|-87.21|America/Tegucigalpa|850848|Tegucigalpa||||テグシガルパ
3718426|HT||18.54|-72.34|America/Port-au-Prince|1234742|Port-au-Prince|Puerto Príncipe|||ポルトープランス
3489854|JM||18.00|-76.79|America/Jamaica|937700|Kingston||||キングストン
3575551|KN||17.30|-62.72|America/St_Kitts|12920|Basseterre||||バセテール
3580661|KY||19.29|-81.37|America/Cayman|29370|George Town||||ジョージタウン
3576812|LC||14.00|-61.01|America/St_Lucia|20000|Castries||||カストリーズ
3578851|MF||18.07|-63.08|America/Marigot|5700|Marigot||||Marigot
3570675|MQ||14.60|-61.07|America/Martinique|89995|Fort-de-France||||フォール=ド=フランス
3578069|MS||16.71|-62.21|America/Montserrat|0|Plymouth||||プリマス
3531673|MX||21.17|-86.85|America/Cancun|628306|Cancún||||カンクン
4014338|MX||28.64|-106.09|America/Chihuahua|925762|Chihuahua City|Chihuahua|Chihuahua|Chihuahua|チワワ
4013708|MX||31.72|-106.46|America/Ciudad_Juarez|1501551|Ciudad Juárez||||シウダー・フアレス
4012176|MX||24.79|-107.39|America/Mazatlan|808416|Culiacán||||クリアカン
3529612|MX||19.60|-99.06|America/Mexico_City|1645352|Ecatepec de Morelos|Ecatepec|||Ecatepec de Morelos
4004898|MX||29.10|-110.98|America/Hermosillo|812229|Hermosillo||||エルモシージョ
3526683|MX||19.36|-99.06|America/Mexico_City|1815786|Iztapalapa|Delegación Iztapalapa|||Iztapalapa
3998655|MX||21.13|-101.67|America/Mexico_City|1721199|León||||レオン
3523349|MX||20.98|-89.62|America/Merida|1201000|Mérida||||メリダ
3530597|MX||19.43|-99.13|America/Mexico_City|12294193|Mexico City|Ciudad de México|Mexico|Mexiko-Stadt|メキシコシティ
3995465|MX||25.68|-100.32|America/Monterrey|1135512|Monterrey||||モンテレイ
3521081|MX||19.04|-98.20|America/Mexico_City|1692181|Puebla City|Puebla de Zaragoza|Puebla|Puebla|プエブラ
3991164|MX||20.59|-100.39|America/Mexico_City|1594212|Querétaro City|Santiago de Querétaro|Santiago de Querétaro|Santiago de Querétaro|ケレタロ
3520339|MX||26.08|-98.29|America/Matamoros|589466|Reynosa||||レイノサ
3981609|MX||32.50|-117.00|America/Tijuana|1922523|Tijuana||||ティフアナ
3617763|NI||12.13|-86.25|America/Managua|973087|Managua||||マナグア
3703443|PA||8.99|-79.52|America/Panama|408168|Panama City|Panamá|Panamá|Panama-Stadt|パナマシティ
3936456|PE||-12.04|-77.03|America/Lima|7737002|Lima||||リマ
3424934|PM||46.78|-56.18|America/Miquelon|6200|Saint-Pierre||||Saint-Pierre
4568127|PR||18.47|-66.11|America/Puerto_Rico|418140|San Juan||||サンフアン
3439389|PY||-25.29|-57.65|America/Asuncion|1482200|Asunción||||アスンシオン
3383330|SR||5.87|-55.17|America/Paramaribo|223757|Paramaribo||||パラマリボ
3583361|SV||13.69|-89.19|America/El_Salvador|525990|San Salvador||||サンサルバドル
3513392|SX||18.03|-63.05|America/Lower_Princes|1400|Philipsburg||||Philipsburg
3576994|TC||21.46|-71.14|America/Grand_Turk|3720|Cockburn Town||||Cockburn Town
3573890|TT||10.67|-61.52|America/Port_of_Spain|49031|Port of Spain|Puerto España|Port-d'Espagne|Port-of-Spain|ポートオブスペイン
5454711|US||35.08|-106.65|America/Denver|559121|Albuquerque|Alburquerque|||アルバカーキ
5879400|US||61.22|-149.90|America/Anchorage|291247|Anchorage||||アンカレッジ
4180439|US||33.75|-84.39|America/New_York|463878|Atlanta||||アトランタ
4671654|US||30.27|-97.74|America/Chicago|931830|Austin||||オースティン
4347778|US||39.29|-76.61|America/New_York|576498|Baltimore||||ボルチモア
5586437|US||43.61|-116.20|America/Boise|145987|Boise||||ボイシ
5133273|US||40.68|-73.84|America/New_York|2272771|Borough of Queens|Queens|Queens|Queens|Queens
4930956|US||42.36|-71.06|America/New_York|675647|Boston||||ボストン
5110302|US||40.65|-73.95|America/New_York|2736074|Brooklyn||||ブルックリン区
4460243|US||35.23|-80.84|America/New_York|874579|Charlotte||||シャーロット
4887398|US||41.85|-87.65|America/Chicago|2696555|Chicago||||シカゴ
5417598|US||38.83|-104.82|America/Denver|456568|Colorado Springs||||コロラドスプリングス
4509177|US||39.96|-83.00|America/New_York|905748|Columbus||||コロンバス
4684888|US||32.78|-96.81|America/Chicago|1300092|Dallas||||ダラス
5419384|US||39.74|-104.98|America/Denver|715522|Denver||||デンバー
4990729|US||42.33|-83.05|America/Detroit|677116|Detroit||Détroit||デトロイト
5520993|US||31.76|-106.49|America/Denver|681124|El Paso||||エル・パソ
4691930|US||32.73|-97.32|America/Chicago|918915|Fort Worth||||フォートワース
5350937|US||36.75|-119.77|America/Los_Angeles|520052|Fresno||||フレズノ
5856195|US||21.31|-157.86|Pacific/Honolulu|371657|Honolulu||||ホノルル
4699066|US||29.76|-95.36|America/Chicago|2304580|Houston||||ヒューストン
4259418|US||39.77|-86.16|America/Indiana/Indianapolis|887642|Indianapolis|Indianápolis|||インディアナポリス
4160021|US||30.33|-81.66|America/New_York|954614|Jacksonville||||ジャクソンビル
4393217|US||39.10|-94.58|America/Chicago|475378|Kansas City||||カンザスシティ
5506956|US||36.17|-115.14|America/Los_Angeles|623747|Las Vegas||||ラスベガス
5367929|US||33.77|-118.19|America/Los_Angeles|474140|Long Beach||||ロングビーチ
5368361|US||34.05|-118.24|America/Los_Angeles|3898747|Los Angeles|Los Ángeles|||ロサンゼルス
4299276|US||38.25|-85.76|America/Kentucky/Louisville|243639|Louisville||||ルイビル
5125771|US||40.78|-73.97|America/New_York|1487536|Manhattan||||Manhattan
4641239|US||35.15|-90.05|America/Chicago|633104|Memphis|Menfis|||メンフィス
5304391|US||33.42|-111.82|America/Phoenix|471825|Mesa||||メサ
5263045|US||43.04|-87.91|America/Chicago|600155|Milwaukee||||ミルウォーキー
4644585|US||36.17|-86.78|America/Chicago|689447|Nashville||||ナッシュビル
5128581|US||40.71|-74.01|America/New_York|8804190|New York|Nueva York||New York City|ニューヨーク
4544349|US||35.47|-97.52|America/Chicago|681054|Oklahoma City||||オクラホマシティ
5074472|US||41.26|-95.94|America/Chicago|486051|Omaha||||オマハ
4560349|US||39.95|-75.16|America/New_York|1576251|Philadelphia|Filadelfia|Philadelphie||フィラデルフィア
5308655|US||33.45|-112.07|America/Phoenix|1608139|Phoenix||||フェニックス
5746545|US||45.52|-122.68|America/Los_Angeles|652503|Portland||||ポートランド
5389489|US||38.58|-121.49|America/Los_Angeles|490712|Sacramento||||サクラメント
4726206|US||29.42|-98.49|America/Chicago|1434625|San Antonio||||サンアントニオ
5391811|US||32.72|-117.16|America/Los_Angeles|1394928|San Diego||||サンディエゴ
5391959|US||37.77|-122.42|America/Los_Angeles|864816|San Francisco||||サンフランシスコ
5392171|US||37.34|-121.89|America/Los_Angeles|1026908|San Jose|San José|San José|San José|サンノゼ
5809844|US||47.61|-122.33|America/Los_Angeles|737015|Seattle||||シアトル
5139568|US||40.56|-74.14|America/New_York|468730|Staten Island||||Staten Island
5110266|US||40.85|-73.87|America/New_York|1385108|The Bronx||||The Bronx
5318313|US||32.22|-110.93|America/Phoenix|531641|Tucson||||ツーソン
4791259|US||36.85|-75.98|America/New_York|452745|Virginia Beach||||バージニアビーチ
4140963|US||38.90|-77.04|America/New_York|689545|Washington D.C.|Washington|Washington|Washington|Washington
3441575|UY||-34.90|-56.19|America/Montevideo|1270737|Montevideo||||モンテビデオ
3577887|VC||13.16|-61.23|America/St_Vincent|24518|Kingstown||||キングスタウン
3646738|VE||10.49|-66.88|America/Caracas|3000000|Caracas||||カラカス
3633009|VE||10.67|-71.61|America/Caracas|2225000|Maracaibo||||マラカイボ
3632998|VE||10.24|-67.59|America/Caracas|1754256|Maracay||||マラカイ
3625549|VE||10.16|-68.01|America/Caracas|1619470|Valencia||||バレンシア
3577430|VG||18.43|-64.62|America/Tortola|8449|Road Town||||Road Town
4795467|VI||18.34|-64.93|America/St_Thomas|20000|Charlotte Amalie|Carlota Amalia|||シャーロット・アマリー
`;
