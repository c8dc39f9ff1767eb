// Derived from Unicode CLDR (Unicode-3.0). docs/city-catalog.md describes the format.
// code|en|es|fr|de|ja|aliases
export const COUNTRY_TABLE = `
AD|Andorra||Andorre||アンドラ
AE|United Arab Emirates|Emiratos Árabes Unidos|Émirats arabes unis|Vereinigte Arabische Emirate|アラブ首長国連邦|UAE
AF|Afghanistan|Afganistán|||アフガニスタン
AG|Antigua & Barbuda|Antigua y Barbuda|Antigua-et-Barbuda|Antigua und Barbuda|アンティグア・バーブーダ
AI|Anguilla|Anguila|||アンギラ
AL|Albania||Albanie|Albanien|アルバニア
AM|Armenia||Arménie|Armenien|アルメニア
AO|Angola||||アンゴラ
AQ|Antarctica|Antártida|Antarctique|Antarktis|南極
AR|Argentina||Argentine|Argentinien|アルゼンチン
AS|American Samoa|Samoa Americana|Samoa américaines|Amerikanisch-Samoa|米領サモア
AT|Austria||Autriche|Österreich|オーストリア
AU|Australia||Australie|Australien|オーストラリア
AW|Aruba||||アルバ
AX|Åland Islands|Islas Aland|Îles Åland|Ålandinseln|オーランド諸島
AZ|Azerbaijan|Azerbaiyán|Azerbaïdjan|Aserbaidschan|アゼルバイジャン
BA|Bosnia & Herzegovina|Bosnia y Herzegovina|Bosnie-Herzégovine|Bosnien und Herzegowina|ボスニア・ヘルツェゴビナ
BB|Barbados||Barbade||バルバドス
BD|Bangladesh|Bangladés||Bangladesch|バングラデシュ
BE|Belgium|Bélgica|Belgique|Belgien|ベルギー
BF|Burkina Faso||||ブルキナファソ
BG|Bulgaria||Bulgarie|Bulgarien|ブルガリア
BH|Bahrain|Baréin|Bahreïn||バーレーン
BI|Burundi||||ブルンジ
BJ|Benin|Benín|Bénin||ベナン
BL|St. Barthélemy|San Bartolomé|Saint-Barthélemy||サン・バルテルミー
BM|Bermuda|Bermudas|Bermudes||バミューダ
BN|Brunei|Brunéi||Brunei Darussalam|ブルネイ
BO|Bolivia||Bolivie|Bolivien|ボリビア
BQ|Caribbean Netherlands|Caribe neerlandés|Pays-Bas caribéens|Karibische Niederlande|オランダ領カリブ
BR|Brazil|Brasil|Brésil|Brasilien|ブラジル
BS|Bahamas||||バハマ
BT|Bhutan|Bután|Bhoutan||ブータン
BW|Botswana|Botsuana||Botsuana|ボツワナ
BY|Belarus|Bielorrusia|Biélorussie||ベラルーシ
BZ|Belize|Belice|||ベリーズ
CA|Canada|Canadá||Kanada|カナダ
CC|Cocos (Keeling) Islands|Islas Cocos|Îles Cocos|Kokosinseln|ココス諸島
CD|Congo (DRC)|Congo (RDC)|Congo (RDC)|Kongo (Demokratische Republik)|コンゴ民主共和国|DRC;Democratic Republic of the Congo
CF|Central African Republic|República Centroafricana|République centrafricaine|Zentralafrikanische Republik|中央アフリカ共和国
CG|Republic of the Congo|República del Congo|République du Congo|Republik Kongo|コンゴ共和国
CH|Switzerland|Suiza|Suisse|Schweiz|スイス
CI|Côte d’Ivoire||||コートジボワール|Ivory Coast;Costa de Marfil;Elfenbeinküste
CK|Cook Islands|Islas Cook|Îles Cook|Cookinseln|クック諸島
CL|Chile||Chili||チリ
CM|Cameroon|Camerún|Cameroun|Kamerun|カメルーン
CN|China||Chine||中国|ちゅうごく
CO|Colombia||Colombie|Kolumbien|コロンビア
CR|Costa Rica||||コスタリカ
CU|Cuba|||Kuba|キューバ
CV|Cape Verde|Cabo Verde|Cap-Vert|Cabo Verde|カーボベルデ|Cabo Verde
CW|Curaçao|Curazao|||キュラソー
CX|Christmas Island|Isla de Navidad|Île Christmas|Weihnachtsinsel|クリスマス島
CY|Cyprus|Chipre|Chypre|Zypern|キプロス
CZ|Czechia|Chequia|Tchéquie|Tschechien|チェコ|Czech Republic
DE|Germany|Alemania|Allemagne|Deutschland|ドイツ
DJ|Djibouti|Yibuti||Dschibuti|ジブチ
DK|Denmark|Dinamarca|Danemark|Dänemark|デンマーク
DM|Dominica||Dominique||ドミニカ国
DO|Dominican Republic|República Dominicana|République dominicaine|Dominikanische Republik|ドミニカ共和国
DZ|Algeria|Argelia|Algérie|Algerien|アルジェリア
EC|Ecuador||Équateur||エクアドル
EE|Estonia||Estonie|Estland|エストニア
EG|Egypt|Egipto|Égypte|Ägypten|エジプト
EH|Western Sahara|Sáhara Occidental|Sahara occidental|Westsahara|西サハラ
ER|Eritrea||Érythrée||エリトリア
ES|Spain|España|Espagne|Spanien|スペイン
ET|Ethiopia|Etiopía|Éthiopie|Äthiopien|エチオピア
FI|Finland|Finlandia|Finlande|Finnland|フィンランド
FJ|Fiji|Fiyi|Fidji|Fidschi|フィジー
FK|Falkland Islands|Islas Malvinas|Îles Malouines|Falklandinseln|フォークランド諸島
FM|Micronesia||Micronésie|Mikronesien|ミクロネシア連邦
FO|Faroe Islands|Islas Feroe|Îles Féroé|Färöer|フェロー諸島
FR|France|Francia||Frankreich|フランス
GA|Gabon|Gabón||Gabun|ガボン
GB|United Kingdom|Reino Unido|Royaume-Uni|Vereinigtes Königreich|イギリス|UK;Great Britain;Britain;英国
GD|Grenada|Granada|Grenade||グレナダ
GE|Georgia||Géorgie|Georgien|ジョージア
GF|French Guiana|Guayana Francesa|Guyane française|Französisch-Guayana|仏領ギアナ
GG|Guernsey|Guernesey|Guernesey||ガーンジー
GH|Ghana||||ガーナ
GI|Gibraltar||||ジブラルタル
GL|Greenland|Groenlandia|Groenland|Grönland|グリーンランド
GM|Gambia||Gambie||ガンビア
GN|Guinea||Guinée||ギニア
GP|Guadeloupe|Guadalupe|||グアドループ
GQ|Equatorial Guinea|Guinea Ecuatorial|Guinée équatoriale|Äquatorialguinea|赤道ギニア
GR|Greece|Grecia|Grèce|Griechenland|ギリシャ
GS|South Georgia & South Sandwich Islands|Islas Georgia del Sur y Sandwich del Sur|Géorgie du Sud-et-les Îles Sandwich du Sud|Südgeorgien und die Südlichen Sandwichinseln|サウスジョージア・サウスサンドウィッチ諸島
GT|Guatemala||||グアテマラ
GU|Guam||||グアム
GW|Guinea-Bissau|Guinea-Bisáu|Guinée-Bissau||ギニアビサウ
GY|Guyana||||ガイアナ
HK|Hong Kong|||Hongkong|香港
HN|Honduras||||ホンジュラス
HR|Croatia|Croacia|Croatie|Kroatien|クロアチア
HT|Haiti|Haití|Haïti||ハイチ
HU|Hungary|Hungría|Hongrie|Ungarn|ハンガリー
ID|Indonesia||Indonésie|Indonesien|インドネシア
IE|Ireland|Irlanda|Irlande|Irland|アイルランド
IL|Israel||Israël||イスラエル
IM|Isle of Man|Isla de Man|Île de Man||マン島
IN|India||Inde|Indien|インド
IQ|Iraq|Irak|Irak|Irak|イラク
IR|Iran|Irán|||イラン
IS|Iceland|Islandia|Islande|Island|アイスランド
IT|Italy|Italia|Italie|Italien|イタリア
JE|Jersey||||ジャージー
JM|Jamaica||Jamaïque|Jamaika|ジャマイカ
JO|Jordan|Jordania|Jordanie|Jordanien|ヨルダン
JP|Japan|Japón|Japon||日本|にほん;にっぽん
KE|Kenya|Kenia||Kenia|ケニア
KG|Kyrgyzstan|Kirguistán|Kirghizstan|Kirgisistan|キルギス
KH|Cambodia|Camboya|Cambodge|Kambodscha|カンボジア
KI|Kiribati||||キリバス
KM|Comoros|Comoras|Comores|Komoren|コモロ
KN|St. Kitts & Nevis|San Cristóbal y Nieves|Saint-Christophe-et-Niévès|St. Kitts und Nevis|セントクリストファー・ネーヴィス
KP|North Korea|Corea del Norte|Corée du Nord|Nordkorea|北朝鮮
KR|South Korea|Corea del Sur|Corée du Sud|Südkorea|韓国|かんこく;Korea
KW|Kuwait||Koweït||クウェート
KY|Cayman Islands|Islas Caimán|Îles Caïmans|Kaimaninseln|ケイマン諸島
KZ|Kazakhstan|Kazajistán||Kasachstan|カザフスタン
LA|Laos||||ラオス
LB|Lebanon|Líbano|Liban|Libanon|レバノン
LC|St. Lucia|Santa Lucía|Sainte-Lucie||セントルシア
LI|Liechtenstein||||リヒテンシュタイン
LK|Sri Lanka||||スリランカ
LR|Liberia||||リベリア
LS|Lesotho|Lesoto|||レソト
LT|Lithuania|Lituania|Lituanie|Litauen|リトアニア
LU|Luxembourg|Luxemburgo||Luxemburg|ルクセンブルク
LV|Latvia|Letonia|Lettonie|Lettland|ラトビア
LY|Libya|Libia|Libye|Libyen|リビア
MA|Morocco|Marruecos|Maroc|Marokko|モロッコ
MC|Monaco|Mónaco|||モナコ
MD|Moldova|Moldavia|Moldavie|Republik Moldau|モルドバ
ME|Montenegro||Monténégro||モンテネグロ
MF|St. Martin|San Martín|Saint-Martin||サン・マルタン
MG|Madagascar|||Madagaskar|マダガスカル
MH|Marshall Islands|Islas Marshall|Îles Marshall|Marshallinseln|マーシャル諸島
MK|North Macedonia|Macedonia del Norte|Macédoine du Nord|Nordmazedonien|北マケドニア
ML|Mali||||マリ
MM|Myanmar||||ミャンマー|Burma;Birmania;Birmanie;ビルマ
MN|Mongolia||Mongolie|Mongolei|モンゴル
MO|Macao|||Macau|マカオ
MP|Northern Mariana Islands|Islas Marianas del Norte|Îles Mariannes du Nord|Nördliche Marianen|北マリアナ諸島
MQ|Martinique|Martinica|||マルティニーク
MR|Mauritania||Mauritanie|Mauretanien|モーリタニア
MS|Montserrat||||モントセラト
MT|Malta||Malte||マルタ
MU|Mauritius|Mauricio|Maurice||モーリシャス
MV|Maldives|Maldivas||Malediven|モルディブ
MW|Malawi|Malaui|||マラウイ
MX|Mexico|México|Mexique|Mexiko|メキシコ
MY|Malaysia|Malasia|Malaisie||マレーシア
MZ|Mozambique|||Mosambik|モザンビーク
NA|Namibia||Namibie||ナミビア
NC|New Caledonia|Nueva Caledonia|Nouvelle-Calédonie|Neukaledonien|ニューカレドニア
NE|Niger|Níger|||ニジェール
NF|Norfolk Island|Isla Norfolk|Île Norfolk|Norfolkinsel|ノーフォーク島
NG|Nigeria||||ナイジェリア
NI|Nicaragua||||ニカラグア
NL|Netherlands|Países Bajos|Pays-Bas|Niederlande|オランダ|Holland;Holanda;Hollande
NO|Norway|Noruega|Norvège|Norwegen|ノルウェー
NP|Nepal||Népal||ネパール
NR|Nauru||||ナウル
NU|Niue||||ニウエ
NZ|New Zealand|Nueva Zelanda|Nouvelle-Zélande|Neuseeland|ニュージーランド
OM|Oman|Omán|||オマーン
PA|Panama|Panamá|||パナマ
PE|Peru|Perú|Pérou||ペルー
PF|French Polynesia|Polinesia Francesa|Polynésie française|Französisch-Polynesien|仏領ポリネシア
PG|Papua New Guinea|Papúa Nueva Guinea|Papouasie-Nouvelle-Guinée|Papua-Neuguinea|パプアニューギニア
PH|Philippines|Filipinas||Philippinen|フィリピン
PK|Pakistan|Pakistán|||パキスタン
PL|Poland|Polonia|Pologne|Polen|ポーランド
PM|St. Pierre & Miquelon|San Pedro y Miquelón|Saint-Pierre-et-Miquelon|St. Pierre und Miquelon|サンピエール島・ミクロン島
PN|Pitcairn Islands|Islas Pitcairn|Îles Pitcairn|Pitcairninseln|ピトケアン諸島
PR|Puerto Rico||Porto Rico||プエルトリコ
PS|Palestine|Palestina||Palästina|パレスチナ
PT|Portugal||||ポルトガル
PW|Palau|Palaos|Palaos||パラオ
PY|Paraguay||||パラグアイ
QA|Qatar|Catar||Katar|カタール
RE|Réunion|Reunión|La Réunion||レユニオン
RO|Romania|Rumanía|Roumanie|Rumänien|ルーマニア
RS|Serbia||Serbie|Serbien|セルビア
RU|Russia|Rusia|Russie|Russland|ロシア
RW|Rwanda|Ruanda||Ruanda|ルワンダ
SA|Saudi Arabia|Arabia Saudí|Arabie saoudite|Saudi-Arabien|サウジアラビア
SB|Solomon Islands|Islas Salomón|Îles Salomon|Salomonen|ソロモン諸島
SC|Seychelles|||Seychellen|セーシェル
SD|Sudan|Sudán|Soudan||スーダン
SE|Sweden|Suecia|Suède|Schweden|スウェーデン
SG|Singapore|Singapur|Singapour|Singapur|シンガポール
SH|St. Helena, Ascension & Tristan da Cunha|Santa Elena|Sainte-Hélène|St. Helena|セントヘレナ
SI|Slovenia|Eslovenia|Slovénie|Slowenien|スロベニア
SJ|Svalbard & Jan Mayen|Svalbard y Jan Mayen|Svalbard et Jan Mayen|Spitzbergen und Jan Mayen|スバールバル諸島・ヤンマイエン島
SK|Slovakia|Eslovaquia|Slovaquie|Slowakei|スロバキア
SL|Sierra Leone|Sierra Leona|||シエラレオネ
SM|San Marino||Saint-Marin||サンマリノ
SN|Senegal||Sénégal||セネガル
SO|Somalia||Somalie||ソマリア
SR|Suriname|Surinam|||スリナム
SS|South Sudan|Sudán del Sur|Soudan du Sud|Südsudan|南スーダン
ST|São Tomé & Príncipe|Santo Tomé y Príncipe|Sao Tomé-et-Principe|São Tomé und Príncipe|サントメ・プリンシペ
SV|El Salvador||Salvador||エルサルバドル
SX|Sint Maarten||Saint-Martin (partie néerlandaise)||シント・マールテン
SY|Syria|Siria|Syrie|Syrien|シリア
SZ|Eswatini|Esuatini|||エスワティニ|Swaziland
TC|Turks & Caicos Islands|Islas Turcas y Caicos|Îles Turques-et-Caïques|Turks- und Caicosinseln|タークス・カイコス諸島
TD|Chad||Tchad|Tschad|チャド
TF|French Southern and Antarctic Lands|Territorios Australes Franceses|Terres australes françaises|Französische Süd- und Antarktisgebiete|仏領極南諸島
TG|Togo||||トーゴ
TH|Thailand|Tailandia|Thaïlande||タイ
TJ|Tajikistan|Tayikistán|Tadjikistan|Tadschikistan|タジキスタン
TK|Tokelau||||トケラウ
TL|Timor-Leste||Timor oriental||東ティモール|East Timor
TM|Turkmenistan|Turkmenistán|Turkménistan||トルクメニスタン
TN|Tunisia|Túnez|Tunisie|Tunesien|チュニジア
TO|Tonga||||トンガ
TR|Türkiye|Turquía|Turquie|Türkei|トルコ|Turkey
TT|Trinidad & Tobago|Trinidad y Tobago|Trinité-et-Tobago|Trinidad und Tobago|トリニダード・トバゴ
TV|Tuvalu||||ツバル
TW|Taiwan|Taiwán|Taïwan||台湾|たいわん
TZ|Tanzania||Tanzanie|Tansania|タンザニア
UA|Ukraine|Ucrania|||ウクライナ
UG|Uganda||Ouganda||ウガンダ
US|United States|Estados Unidos|États-Unis|Vereinigte Staaten|アメリカ合衆国|USA;United States of America;America;EE. UU.;アメリカ;米国
UY|Uruguay||||ウルグアイ
UZ|Uzbekistan|Uzbekistán|Ouzbékistan|Usbekistan|ウズベキスタン
VA|Vatican City|Ciudad del Vaticano|État de la Cité du Vatican|Vatikanstadt|バチカン市国
VC|St. Vincent & Grenadines|San Vicente y las Granadinas|Saint-Vincent-et-les Grenadines|St. Vincent und die Grenadinen|セントビンセント及びグレナディーン諸島
VE|Venezuela||||ベネズエラ
VG|British Virgin Islands|Islas Vírgenes Británicas|Îles Vierges britanniques|Britische Jungferninseln|英領ヴァージン諸島
VI|U.S. Virgin Islands|Islas Vírgenes de EE. UU.|Îles Vierges des États-Unis|Amerikanische Jungferninseln|米領ヴァージン諸島
VN|Vietnam||Viêt Nam||ベトナム
VU|Vanuatu||||バヌアツ
WF|Wallis & Futuna|Wallis y Futuna|Wallis-et-Futuna|Wallis und Futuna|ウォリス・フツナ
WS|Samoa||||サモア
XK|Kosovo||||コソボ
YE|Yemen||Yémen|Jemen|イエメン
YT|Mayotte||||マヨット
ZA|South Africa|Sudáfrica|Afrique du Sud|Südafrika|南アフリカ
ZM|Zambia||Zambie|Sambia|ザンビア
ZW|Zimbabwe|Zimbabue||Simbabwe|ジンバブエ
`;
