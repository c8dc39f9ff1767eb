// Derived from GeoNames (CC BY 4.0). docs/city-catalog.md describes the format.
// id|country|region|lat|lon|tz|population|en|es|fr|de|ja|aliases
export const OCEANIA_TABLE = `
6696480|AQ||-77.85|166.67|Antarctica/McMurdo|1258|McMurdo Station|Base McMurdo|Base McMurdo|McMurdo-Station|マクマード基地
5881576|AS||-14.28|-170.70|Pacific/Pago_Pago|11500|Pago Pago||||パゴパゴ
2078025|AU|SA|-34.93|138.60|Australia/Adelaide|1387290|Adelaide|Adelaida|Adélaïde||アデレード
2077895|AU|NT|-23.70|133.88|Australia/Darwin|25186|Alice Springs||||アリススプリングス
2174003|AU|QLD|-27.47|153.03|Australia/Brisbane|2582007|Brisbane||||ブリスベン
2172797|AU|QLD|-16.92|145.77|Australia/Brisbane|153075|Cairns||||ケアンズ
2172517|AU||-35.28|149.13|Australia/Sydney|367752|Canberra||||キャンベラ
2073124|AU|NT|-12.46|130.84|Australia/Darwin|147255|Darwin||||ダーウィン
2071828|AU|WA|-31.72|128.87|Australia/Eucla|0|Eucla||||ユークラ
2165087|AU|QLD|-28.00|153.43|Australia/Brisbane|640778|Gold Coast||||ゴールドコースト
2163355|AU|TAS|-42.88|147.33|Australia/Hobart|247086|Hobart||||ホバート
lord-howe-island|AU|NSW|-31.55|159.08|Australia/Lord_Howe|382|Lord Howe Island|Isla de Lord Howe|Île Lord Howe|Lord-Howe-Insel|ロード・ハウ島
2158177|AU|VIC|-37.81|144.96|Australia/Melbourne|4917750|Melbourne||||メルボルン
2063523|AU|WA|-31.95|115.86|Australia/Perth|2192229|Perth||||パース
2147714|AU|NSW|-33.87|151.21|Australia/Sydney|5231147|Sydney|Sídney|||シドニー
7304591|CC||-12.16|96.82|Indian/Cocos|120|West Island||||ウェスト島
4035715|CK||-21.21|-159.78|Pacific/Rarotonga|13373|Avarua||||アバルア
2078127|CX||-10.42|105.68|Indian/Christmas|500|Flying Fish Cove||||フライングフィッシュコーブ
2202064|FJ||-17.80|177.42|Pacific/Fiji|42284|Nadi||||ナンディ
2198148|FJ||-18.14|178.43|Pacific/Fiji|77366|Suva||||スバ
2081986|FM||6.92|158.16|Pacific/Pohnpei|0|Palikir||||パリキール
4044012|GU||13.48|144.75|Pacific/Guam|1051|Hagåtña|Agaña|||ハガニア
7521902|KI||2.02|-157.49|Pacific/Kiritimati|1881|Kiritimati||||キリティマティ|Tabwakea;Christmas Island;クリスマス島
2110257|KI||1.33|172.98|Pacific/Tarawa|40311|Tarawa||||タラワ
2113779|MH||7.09|171.38|Pacific/Majuro|25400|Majuro||||マジュロ
7828758|MP||15.21|145.75|Pacific/Saipan|48220|Saipan|Saipán|||サイパン
2139521|NC||-22.27|166.45|Pacific/Noumea|93060|Nouméa|Numea|||ヌメア
2161314|NF||-29.05|167.97|Pacific/Norfolk|880|Kingston||||キングストン
7626461|NR||-0.55|166.93|Pacific/Nauru|1100|Yaren||||ヤレン
4036284|NU||-19.05|-169.92|Pacific/Niue|624|Alofi||||アロフィ
2193733|NZ||-36.85|174.76|Pacific/Auckland|417910|Auckland||||オークランド
2192362|NZ||-43.53|172.63|Pacific/Auckland|363926|Christchurch||||クライストチャーチ
6204696|NZ||-45.03|168.66|Pacific/Auckland|10442|Queenstown||||クイーンズタウン
4032804|NZ||-43.95|-176.56|Pacific/Chatham|300|Waitangi||||ワイタンギ|Chatham Islands
2179537|NZ||-41.29|174.78|Pacific/Auckland|381900|Wellington||||ウェリントン
4033936|PF||-17.53|-149.57|Pacific/Tahiti|26357|Papeete||||パペーテ|Tahiti;タヒチ
4030556|PF||-23.12|-134.97|Pacific/Gambier|1103|Rikitea||||リキテア|Gambier
8063344|PF||-8.91|-140.10|Pacific/Marquesas|1224|Taiohae||||タイオハエ|Marquesas;Marquises;Nuku Hiva
2088122|PG||-9.48|147.15|Pacific/Port_Moresby|283733|Port Moresby|Puerto Moresby|||ポートモレスビー
4030723|PN||-25.07|-130.10|Pacific/Pitcairn|46|Adamstown||||アダムスタウン
8063361|PW||7.50|134.62|Pacific/Palau|0|Ngerulmud||||ンゲルルムッド|Melekeok;マルキョク
2108502|SB||-9.43|159.95|Pacific/Guadalcanal|56298|Honiara||||ホニアラ
1546102|TF||-49.35|70.22|Indian/Kerguelen|45|Port-aux-Français||||ポルトーフランセ
7522181|TK||-9.20|-171.85|Pacific/Fakaofo|426|Nukunonu||||ヌクノノ
4032402|TO||-21.14|-175.20|Pacific/Tongatapu|22400|Nuku’alofa|Nukualofa|||ヌクアロファ
2110394|TV||-8.52|179.19|Pacific/Funafuti|4492|Funafuti||||フナフティ
2135171|VU||-17.74|168.31|Pacific/Efate|35901|Port Vila||Port-Vila||ポートビラ
4034821|WF||-13.28|-176.17|Pacific/Wallis|1200|Mata-Utu||||マタウトゥ
4035413|WS||-13.83|-171.77|Pacific/Apia|40407|Apia||||アピア
`;
