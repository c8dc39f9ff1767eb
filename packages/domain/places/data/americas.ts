// Derived from GeoNames (CC BY 4.0). docs/city-catalog.md describes the format.
// id|country|region|lat|lon|tz|population|en|es|fr|de|ja|aliases
export const AMERICAS_TABLE = `
3576022|AG||17.12|-61.84|America/Antigua|24226|St. John’s|Saint John|Saint John’s||セントジョンズ
3573374|AI||18.22|-63.06|America/Anguilla|2035|The Valley||||バレー
7647007|AR||-41.15|-71.31|America/Argentina/Salta|95394|Bariloche||||バリローチェ|San Carlos de Bariloche
3435910|AR||-34.61|-58.38|America/Argentina/Buenos_Aires|2891082|Buenos Aires||||ブエノスアイレス
3860259|AR||-31.41|-64.18|America/Argentina/Cordoba|1317298|Córdoba||||コルドバ
3844421|AR||-32.89|-68.83|America/Argentina/Mendoza|114893|Mendoza||||メンドーサ
3838583|AR||-32.95|-60.64|America/Argentina/Cordoba|948312|Rosario||||ロサリオ
3838233|AR||-24.79|-65.41|America/Argentina/Salta|520683|Salta||||サルタ
3836873|AR||-26.82|-65.22|America/Argentina/Tucuman|548866|San Miguel de Tucumán||||サン・ミゲル・デ・トゥクマン
3833367|AR||-54.81|-68.32|America/Argentina/Ushuaia|56825|Ushuaia||Ushuaïa||ウシュアイア
3577154|AW||12.52|-70.03|America/Aruba|29998|Oranjestad||||オラニエスタッド
3374036|BB||13.11|-59.62|America/Barbados|98511|Bridgetown||||ブリッジタウン
3579132|BL||17.90|-62.85|America/St_Barthelemy|5988|Gustavia||||グスタビア|St Barts
3573197|BM||32.29|-64.78|Atlantic/Bermuda|902|Hamilton||||ハミルトン
3911925|BO||-16.50|-68.15|America/La_Paz|2004652|La Paz||||ラパス
3904906|BO||-17.79|-63.18|America/La_Paz|1831434|Santa Cruz de la Sierra||||サンタクルス
3903987|BO||-19.03|-65.26|America/La_Paz|224838|Sucre||||スクレ
3513563|BQ||12.15|-68.27|America/Kralendijk|3081|Kralendijk||||クラレンダイク
3405870|BR||-1.46|-48.50|America/Belem|1499641|Belém||||ベレン
3470127|BR||-19.92|-43.94|America/Sao_Paulo|2721564|Belo Horizonte||||ベロオリゾンチ
3469058|BR||-15.78|-47.93|America/Sao_Paulo|2207718|Brasília|Brasilia|Brasilia||ブラジリア
3465038|BR||-15.60|-56.10|America/Cuiaba|618124|Cuiabá||||クイアバ
3464975|BR||-25.43|-49.27|America/Sao_Paulo|1948626|Curitiba||||クリチバ
6317136|BR||-3.84|-32.41|America/Noronha|3012|Fernando de Noronha||||フェルナンド・デ・ノローニャ
3399415|BR||-3.72|-38.54|America/Fortaleza|2400000|Fortaleza||||フォルタレザ
3463030|BR||-25.55|-54.59|America/Sao_Paulo|258248|Foz do Iguaçu|Foz de Iguazú|||フォス・ド・イグアス
3663517|BR||-3.10|-60.02|America/Manaus|2219580|Manaus|Manaos|||マナウス
3452925|BR||-30.03|-51.23|America/Sao_Paulo|1488252|Porto Alegre||||ポルトアレグレ
3662762|BR||-8.76|-63.90|America/Porto_Velho|548952|Porto Velho||||ポルトベーリョ
3390760|BR||-8.05|-34.88|America/Recife|1653461|Recife||||レシフェ
3662574|BR||-9.97|-67.81|America/Rio_Branco|419452|Rio Branco|Río Branco|||リオブランコ
3451190|BR||-22.91|-43.18|America/Sao_Paulo|6747815|Rio de Janeiro|Río de Janeiro|||リオデジャネイロ
3450554|BR||-12.98|-38.49|America/Bahia|2711840|Salvador|Salvador de Bahía|Salvador de Bahia||サルバドール
3448439|BR||-23.55|-46.64|America/Sao_Paulo|12400232|São Paulo||||サンパウロ
3571824|BS||25.06|-77.34|America/Nassau|227940|Nassau|Nasáu|||ナッソー
3582672|BZ||17.25|-88.77|America/Belize|13381|Belmopan|Belmopán|||ベルモパン
5913490|CA|AB|51.05|-114.09|America/Edmonton|1019942|Calgary||||カルガリー
5946768|CA|AB|53.55|-113.47|America/Edmonton|1010899|Edmonton||||エドモントン
6324729|CA|NS|44.64|-63.58|America/Halifax|439819|Halifax||||ハリファックス
5983720|CA|NU|63.75|-68.52|America/Iqaluit|7429|Iqaluit||||イカルイト
6058560|CA|ON|42.98|-81.23|America/Toronto|346765|London||||ロンドン
6077243|CA|QC|45.51|-73.59|America/Toronto|1762949|Montreal||Montréal||モントリオール
6094817|CA|ON|45.41|-75.70|America/Toronto|812129|Ottawa||||オタワ
6325494|CA|QC|46.81|-71.21|America/Toronto|531902|Quebec City|Quebec|Québec|Québec|ケベックシティ
6141256|CA|SK|52.13|-106.67|America/Regina|198958|Saskatoon||||サスカトゥーン
6324733|CA|NL|47.56|-52.71|America/St_Johns|110525|St. John’s|San Juan de Terranova|Saint-Jean de Terre-Neuve||セントジョンズ
6167865|CA|ON|43.70|-79.42|America/Toronto|2600000|Toronto||||トロント
6173331|CA|BC|49.25|-123.12|America/Vancouver|600000|Vancouver||||バンクーバー
6174041|CA|BC|48.44|-123.35|America/Vancouver|289625|Victoria||||ビクトリア
6180550|CA|YT|60.72|-135.05|America/Whitehorse|28201|Whitehorse||||ホワイトホース
6183235|CA|MB|49.88|-97.15|America/Winnipeg|749607|Winnipeg||||ウィニペグ
6185377|CA|NT|62.45|-114.37|America/Yellowknife|20340|Yellowknife||||イエローナイフ
4030754|CL||-27.15|-109.42|Pacific/Easter|3304|Hanga Roa||||ハンガロア|Easter Island;Isla de Pascua;Île de Pâques;Osterinsel;イースター島;Rapa Nui
3874787|CL||-53.15|-70.91|America/Punta_Arenas|117430|Punta Arenas||||プンタアレナス
3871336|CL||-33.46|-70.65|America/Santiago|4837295|Santiago|Santiago de Chile|Santiago du Chili|Santiago de Chile|サンティアゴ
3868626|CL||-33.04|-71.63|America/Santiago|282448|Valparaíso||||バルパライソ
3688689|CO||4.61|-74.08|America/Bogota|7674366|Bogotá||Bogota||ボゴタ
3687925|CO||3.44|-76.52|America/Bogota|2392877|Cali||||カリ|Santiago de Cali
3687238|CO||10.40|-75.51|America/Bogota|914552|Cartagena|Cartagena de Indias|Carthagène des Indes||カルタヘナ
3674962|CO||6.25|-75.56|America/Bogota|1999979|Medellín||||メデジン
3621849|CR||9.93|-84.08|America/Costa_Rica|335007|San José||||サンホセ
3553478|CU||23.13|-82.38|America/Havana|2163824|Havana|La Habana|La Havane|Havanna|ハバナ
3513090|CW||12.12|-68.89|America/Curacao|125000|Willemstad||||ウィレムスタット
3575635|DM||15.30|-61.39|America/Dominica|16571|Roseau||||ロゾー
3494242|DO||18.58|-68.40|America/Santo_Domingo|100023|Punta Cana||||プンタカナ
3492908|DO||18.47|-69.89|America/Santo_Domingo|2201941|Santo Domingo||Saint-Domingue||サントドミンゴ
3657509|EC||-2.20|-79.89|America/Guayaquil|2723665|Guayaquil||||グアヤキル
3652764|EC||-0.74|-90.31|Pacific/Galapagos|8996|Puerto Ayora||||プエルトアヨラ|Galápagos;ガラパゴス
3652462|EC||-0.23|-78.52|America/Guayaquil|2781641|Quito||||キト
3426691|FK||-51.69|-57.86|Atlantic/Stanley|2213|Stanley||||スタンリー|Port Stanley;Puerto Argentino
3579925|GD||12.05|-61.75|America/Grenada|7500|St. George’s|Saint George|Saint-Georges||セントジョージズ
3382160|GF||4.93|-52.33|America/Cayenne|61550|Cayenne|Cayena|||カイエンヌ
3421319|GL||64.18|-51.72|America/Nuuk|14798|Nuuk||||ヌーク|Godthåb
3579732|GP||16.00|-61.73|America/Guadeloupe|11472|Basse-Terre||||バステール
3426466|GS||-54.28|-36.51|Atlantic/South_Georgia|2|Grytviken||||グリトビケン
3598132|GT||14.64|-90.51|America/Guatemala|994938|Guatemala City|Ciudad de Guatemala|Guatemala|Guatemala-Stadt|グアテマラシティ
3378644|GY||6.80|-58.16|America/Guyana|235017|Georgetown||||ジョージタウン
3600949|HN||14.08|-87.21|America/Tegucigalpa|850848|Tegucigalpa||||テグシガルパ
3718426|HT||18.54|-72.34|America/Port-au-Prince|1234742|Port-au-Prince|Puerto Príncipe|||ポルトープランス
3489854|JM||18.00|-76.79|America/Jamaica|937700|Kingston||||キングストン
3489460|JM||18.47|-77.92|America/Jamaica|82867|Montego Bay||||モンテゴベイ
3575551|KN||17.30|-62.72|America/St_Kitts|12920|Basseterre||||バセテール
3580661|KY||19.29|-81.37|America/Cayman|29370|George Town||||ジョージタウン
3576812|LC||14.00|-61.01|America/St_Lucia|20000|Castries||||カストリーズ
3578851|MF||18.07|-63.08|America/Marigot|5700|Marigot||||マリゴ
3570675|MQ||14.60|-61.07|America/Martinique|89995|Fort-de-France||||フォール・ド・フランス
7266440|MS||16.79|-62.21|America/Montserrat|1000|Brades||||ブレイズ
3985710|MX||22.89|-109.91|America/Mazatlan|68463|Cabo San Lucas||||カボサンルーカス|Los Cabos
3531673|MX||21.17|-86.85|America/Cancun|628306|Cancún||||カンクン
4014338|MX||28.64|-106.09|America/Chihuahua|925762|Chihuahua||||チワワ
4013708|MX||31.72|-106.46|America/Ciudad_Juarez|1501551|Ciudad Juárez||||シウダーフアレス
4005539|MX||20.67|-103.39|America/Mexico_City|1385629|Guadalajara||||グアダラハラ
4004898|MX||29.10|-110.98|America/Hermosillo|812229|Hermosillo||||エルモシージョ
3523349|MX||20.98|-89.62|America/Merida|1201000|Mérida||||メリダ
3530597|MX||19.43|-99.13|America/Mexico_City|12294193|Mexico City|Ciudad de México|Mexico|Mexiko-Stadt|メキシコシティ|CDMX
3995465|MX||25.68|-100.32|America/Monterrey|1135512|Monterrey||||モンテレイ
3522507|MX||17.07|-96.72|America/Mexico_City|255029|Oaxaca||||オアハカ
3521081|MX||19.04|-98.20|America/Mexico_City|1692181|Puebla||||プエブラ
3991164|MX||20.59|-100.39|America/Mexico_City|1594212|Querétaro||||ケレタロ|Santiago de Querétaro
3981609|MX||32.50|-117.00|America/Tijuana|1922523|Tijuana||||ティフアナ
3617763|NI||12.13|-86.25|America/Managua|973087|Managua||||マナグア
3703443|PA||8.99|-79.52|America/Panama|408168|Panama City|Ciudad de Panamá|Panama|Panama-Stadt|パナマシティ
3947322|PE||-16.40|-71.53|America/Lima|1008290|Arequipa||||アレキパ
3941584|PE||-13.52|-71.97|America/Lima|428450|Cusco||Cuzco||クスコ
3936456|PE||-12.04|-77.03|America/Lima|7737002|Lima||||リマ
3424934|PM||46.78|-56.18|America/Miquelon|6200|Saint-Pierre|San Pedro|||サンピエール
4568127|PR||18.47|-66.11|America/Puerto_Rico|418140|San Juan||||サンフアン
3439389|PY||-25.29|-57.65|America/Asuncion|1482200|Asunción||||アスンシオン
3383330|SR||5.87|-55.17|America/Paramaribo|223757|Paramaribo||||パラマリボ
3583361|SV||13.69|-89.19|America/El_Salvador|525990|San Salvador||||サンサルバドル
3513392|SX||18.03|-63.05|America/Lower_Princes|1400|Philipsburg||||フィリップスバーグ
3576994|TC||21.46|-71.14|America/Grand_Turk|3720|Cockburn Town||||コックバーンタウン
3573890|TT||10.67|-61.52|America/Port_of_Spain|49031|Port of Spain|Puerto España|Port-d’Espagne||ポートオブスペイン
5454711|US|NM|35.08|-106.65|America/Denver|559121|Albuquerque||||アルバカーキ
5879400|US|AK|61.22|-149.90|America/Anchorage|291247|Anchorage||||アンカレッジ
4180439|US|GA|33.75|-84.39|America/New_York|463878|Atlanta||||アトランタ
4671654|US|TX|30.27|-97.74|America/Chicago|931830|Austin||||オースティン
4347778|US|MD|39.29|-76.61|America/New_York|576498|Baltimore||||ボルチモア
5586437|US|ID|43.61|-116.20|America/Boise|145987|Boise||||ボイシ
4930956|US|MA|42.36|-71.06|America/New_York|675647|Boston||||ボストン
4460243|US|NC|35.23|-80.84|America/New_York|874579|Charlotte||||シャーロット
4887398|US|IL|41.85|-87.65|America/Chicago|2696555|Chicago||||シカゴ
5150529|US|OH|41.50|-81.70|America/New_York|388072|Cleveland||||クリーブランド
4509177|US|OH|39.96|-83.00|America/New_York|905748|Columbus||||コロンバス
4684888|US|TX|32.78|-96.81|America/Chicago|1300092|Dallas||||ダラス
5419384|US|CO|39.74|-104.98|America/Denver|715522|Denver||||デンバー
4990729|US|MI|42.33|-83.05|America/Detroit|677116|Detroit||Détroit||デトロイト
5520993|US|TX|31.76|-106.49|America/Denver|681124|El Paso||||エルパソ
5861897|US|AK|64.84|-147.72|America/Anchorage|32325|Fairbanks||||フェアバンクス
5856195|US|HI|21.31|-157.86|Pacific/Honolulu|371657|Honolulu||||ホノルル
4699066|US|TX|29.76|-95.36|America/Chicago|2304580|Houston||||ヒューストン
4259418|US|IN|39.77|-86.16|America/Indiana/Indianapolis|887642|Indianapolis|Indianápolis|||インディアナポリス
4160021|US|FL|30.33|-81.66|America/New_York|954614|Jacksonville||||ジャクソンビル
4393217|US|MO|39.10|-94.58|America/Chicago|475378|Kansas City||||カンザスシティ
5506956|US|NV|36.17|-115.14|America/Los_Angeles|623747|Las Vegas||||ラスベガス
5368361|US|CA|34.05|-118.24|America/Los_Angeles|3898747|Los Angeles|Los Ángeles|||ロサンゼルス|LA;ロス
4299276|US|KY|38.25|-85.76|America/Kentucky/Louisville|243639|Louisville||||ルイビル
4641239|US|TN|35.15|-90.05|America/Chicago|633104|Memphis||||メンフィス
4164138|US|FL|25.77|-80.19|America/New_York|441003|Miami||||マイアミ
5263045|US|WI|43.04|-87.91|America/Chicago|600155|Milwaukee||||ミルウォーキー
5037649|US|MN|44.98|-93.26|America/Chicago|410939|Minneapolis|Mineápolis|||ミネアポリス
4644585|US|TN|36.17|-86.78|America/Chicago|689447|Nashville||||ナッシュビル
4335045|US|LA|29.95|-90.08|America/Chicago|389617|New Orleans|Nueva Orleans|La Nouvelle-Orléans||ニューオーリンズ
5128581|US|NY|40.71|-74.01|America/New_York|8804190|New York|Nueva York|||ニューヨーク|New York City;NYC
4544349|US|OK|35.47|-97.52|America/Chicago|681054|Oklahoma City||||オクラホマシティ
5074472|US|NE|41.26|-95.94|America/Chicago|486051|Omaha||||オマハ
4167147|US|FL|28.54|-81.38|America/New_York|307573|Orlando||||オーランド
4560349|US|PA|39.95|-75.16|America/New_York|1576251|Philadelphia|Filadelfia|Philadelphie||フィラデルフィア
5308655|US|AZ|33.45|-112.07|America/Phoenix|1608139|Phoenix||||フェニックス
5206379|US|PA|40.44|-80.00|America/New_York|304391|Pittsburgh||||ピッツバーグ
4975802|US|ME|43.66|-70.26|America/New_York|66881|Portland||||ポートランド
5746545|US|OR|45.52|-122.68|America/Los_Angeles|652503|Portland||||ポートランド
5389489|US|CA|38.58|-121.49|America/Los_Angeles|490712|Sacramento||||サクラメント
5780993|US|UT|40.76|-111.89|America/Denver|192672|Salt Lake City||||ソルトレイクシティ
4726206|US|TX|29.42|-98.49|America/Chicago|1434625|San Antonio||||サンアントニオ
5391811|US|CA|32.72|-117.16|America/Los_Angeles|1394928|San Diego||||サンディエゴ
5391959|US|CA|37.77|-122.42|America/Los_Angeles|864816|San Francisco||||サンフランシスコ|SF
5392171|US|CA|37.34|-121.89|America/Los_Angeles|1026908|San Jose|San José|San José|San José|サンノゼ
5809844|US|WA|47.61|-122.33|America/Los_Angeles|737015|Seattle||||シアトル
4407066|US|MO|38.63|-90.20|America/Chicago|315685|St. Louis|San Luis|Saint-Louis||セントルイス
4174757|US|FL|27.95|-82.46|America/New_York|384959|Tampa||||タンパ
5318313|US|AZ|32.22|-110.93|America/Phoenix|531641|Tucson||||ツーソン
4140963|US|DC|38.90|-77.04|America/New_York|689545|Washington, D.C.|Washington D. C.|Washington||ワシントンD.C.
3441575|UY||-34.90|-56.19|America/Montevideo|1270737|Montevideo||||モンテビデオ
3577887|VC||13.16|-61.23|America/St_Vincent|24518|Kingstown||||キングスタウン
3646738|VE||10.49|-66.88|America/Caracas|3000000|Caracas||||カラカス
3633009|VE||10.67|-71.61|America/Caracas|2225000|Maracaibo||||マラカイボ
3625549|VE||10.16|-68.01|America/Caracas|1619470|Valencia||||バレンシア
3577430|VG||18.43|-64.62|America/Tortola|8449|Road Town||||ロードタウン
4795467|VI||18.34|-64.93|America/St_Thomas|20000|Charlotte Amalie||||シャーロットアマリー
`;
