// Codes are ISO 3166-2. docs/city-catalog.md describes the format.
// code|en|es|fr|de|ja|aliases
export const REGION_TABLE = `
AU-NSW|New South Wales|Nueva Gales del Sur|Nouvelle-Galles du Sud||ニューサウスウェールズ州
AU-NT|Northern Territory|Territorio del Norte|Territoire du Nord||ノーザンテリトリー
AU-QLD|Queensland||||クイーンズランド州
AU-SA|South Australia|Australia Meridional|Australie-Méridionale|Südaustralien|南オーストラリア州
AU-TAS|Tasmania||Tasmanie|Tasmanien|タスマニア州
AU-VIC|Victoria||||ビクトリア州
AU-WA|Western Australia|Australia Occidental|Australie-Occidentale|Westaustralien|西オーストラリア州
CA-AB|Alberta||||アルバータ州
CA-BC|British Columbia|Columbia Británica|Colombie-Britannique||ブリティッシュコロンビア州
CA-MB|Manitoba||||マニトバ州
CA-NL|Newfoundland and Labrador|Terranova y Labrador|Terre-Neuve-et-Labrador|Neufundland und Labrador|ニューファンドランド・ラブラドール州
CA-NS|Nova Scotia|Nueva Escocia|Nouvelle-Écosse||ノバスコシア州
CA-NT|Northwest Territories|Territorios del Noroeste|Territoires du Nord-Ouest|Nordwest-Territorien|ノースウエスト準州
CA-NU|Nunavut||||ヌナブト準州
CA-ON|Ontario||||オンタリオ州
CA-QC|Quebec||Québec|Québec|ケベック州
CA-SK|Saskatchewan||||サスカチュワン州
CA-YT|Yukon|Yukón|||ユーコン準州
US-AK|Alaska||||アラスカ州
US-AZ|Arizona||||アリゾナ州
US-CA|California||Californie|Kalifornien|カリフォルニア州
US-CO|Colorado||||コロラド州
US-DC|District of Columbia|Distrito de Columbia|District de Columbia||コロンビア特別区
US-FL|Florida||Floride||フロリダ州
US-GA|Georgia||Géorgie||ジョージア州
US-HI|Hawaii|Hawái|Hawaï||ハワイ州|ハワイ
US-ID|Idaho||||アイダホ州
US-IL|Illinois||||イリノイ州
US-IN|Indiana||||インディアナ州
US-KY|Kentucky||||ケンタッキー州
US-LA|Louisiana|Luisiana|Louisiane||ルイジアナ州
US-MA|Massachusetts||||マサチューセッツ州
US-MD|Maryland||||メリーランド州
US-ME|Maine||||メイン州
US-MI|Michigan|Míchigan|||ミシガン州
US-MN|Minnesota||||ミネソタ州
US-MO|Missouri|Misuri|||ミズーリ州
US-NC|North Carolina|Carolina del Norte|Caroline du Nord||ノースカロライナ州
US-NE|Nebraska||||ネブラスカ州
US-NM|New Mexico|Nuevo México|Nouveau-Mexique||ニューメキシコ州
US-NV|Nevada||||ネバダ州
US-NY|New York|Nueva York|||ニューヨーク州
US-OH|Ohio||||オハイオ州
US-OK|Oklahoma||||オクラホマ州
US-OR|Oregon|Oregón|||オレゴン州
US-PA|Pennsylvania|Pensilvania|Pennsylvanie||ペンシルベニア州
US-TN|Tennessee||||テネシー州
US-TX|Texas||||テキサス州
US-UT|Utah||||ユタ州
US-WA|Washington||||ワシントン州
US-WI|Wisconsin||||ウィスコンシン州
`;
