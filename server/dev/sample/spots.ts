import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import type { SpotCategory } from '@atobanashi/contract/features/spots';
import type { Community, MemberName, SampleStep } from './community';

interface SampleSpot {
  name: string;
  category: SpotCategory;
  address: string;
  position: [lat: number, lng: number];
  /** The first comment's author adds the spot. */
  comments: [[MemberName, string], ...[MemberName, string][]];
  isFeatured?: boolean;
}

// Public places are real, with approximate positions. Businesses are invented and marked 見本.
const SPOTS: SampleSpot[] = [
  {
    name: '丸の内仲通り',
    category: 'scenery',
    address: '東京都千代田区丸の内',
    position: [35.6795, 139.7629],
    isFeatured: true,
    comments: [
      ['hana', 'お茶のあとに少し歩くのにちょうどいい長さです。横に並ぶと緊張がほぐれました。'],
      ['kenta', '人通りが多くて明るいので、初めて会う日の夜でも安心でした。'],
    ],
  },
  {
    name: '喫茶みかづき（見本）',
    category: 'cafe',
    address: '東京都中央区日本橋',
    position: [35.6838, 139.7745],
    comments: [
      ['sora', '席の間が広くて、隣を気にせず話せます。初回の一時間にぴったりでした。'],
      ['nagi', '土曜の午後は並ぶので、予約しておくと落ち着けます。'],
    ],
  },
  {
    name: '日比谷公園',
    category: 'scenery',
    address: '東京都千代田区日比谷公園',
    position: [35.6737, 139.7563],
    comments: [['yuki', '飲み物を買ってベンチへ。沈黙があっても気まずくなりません。']],
  },
  {
    name: '洋食こもれび（見本）',
    category: 'restaurant',
    address: '東京都中央区銀座',
    position: [35.6706, 139.7662],
    comments: [['mio', 'ランチは二千円ほど。取り分けなくていいので気楽です。']],
  },
  {
    name: 'バー宵待（見本）',
    category: 'bar',
    address: '東京都中央区銀座',
    position: [35.6695, 139.7645],
    comments: [['taku', 'メニューに値段が書いてあって、ノンアルコールも多めです。']],
  },
  {
    name: '陶芸工房つちのね（見本）',
    category: 'activity',
    address: '東京都千代田区神田錦町',
    position: [35.6922, 139.7625],
    comments: [['ren', '手を動かしていると自然に話せます。受け取りが次に会う理由になりました。']],
  },
  {
    name: '新宿御苑',
    category: 'scenery',
    address: '東京都新宿区内藤町',
    position: [35.6852, 139.71],
    comments: [['nagi', '温室があるので、寒い日や小雨の日でも楽しめました。']],
  },
  {
    name: 'すみだ水族館',
    category: 'activity',
    address: '東京都墨田区押上',
    position: [35.7099, 139.8096],
    isFeatured: true,
    comments: [['kenta', '目の前に話題があるので、口下手でも助かります。二回目におすすめです。']],
  },
  {
    name: '中之島公園',
    category: 'scenery',
    address: '大阪府大阪市北区中之島',
    position: [34.6925, 135.5085],
    comments: [['mio', '川沿いを歩いてバラ園まで。駅が近いので解散もしやすいです。']],
  },
  {
    name: '珈琲あかり（見本）',
    category: 'cafe',
    address: '大阪府大阪市北区茶屋町',
    position: [34.7072, 135.4995],
    comments: [['taku', '梅田にしては静かです。プリンの話で盛り上がりました。']],
  },
  {
    name: '大阪市立科学館',
    category: 'activity',
    address: '大阪府大阪市北区中之島',
    position: [34.6913, 135.4915],
    comments: [['aoi', 'プラネタリウムのあとは感想を言い合えるので、話題に困りませんでした。']],
  },
  {
    name: '食堂かわべ（見本）',
    category: 'restaurant',
    address: '大阪府大阪市西区南堀江',
    position: [34.6708, 135.4943],
    comments: [['shun', '昼から開いていて、なんばから歩けます。初回のランチに使いやすいです。']],
  },
  {
    name: '大阪城公園',
    category: 'scenery',
    address: '大阪府大阪市中央区大阪城',
    position: [34.6863, 135.5266],
    comments: [['riko', 'お堀を一周すると一時間ほど。途中にカフェもあって休みやすいです。']],
  },
];

async function addSpot(
  { members, db }: Community,
  spot: SampleSpot,
  likeCount: number,
): Promise<void> {
  const { position, comments, isFeatured, ...details } = spot;
  const [lat, lng] = position;
  const [[author, comment], ...laterComments] = comments;
  const { id } = await members[author].callApi(api.createSpot, { ...details, lat, lng, comment });
  for (const [commenter, body] of laterComments)
    await members[commenter].callApi(api.createSpotComment, { spotId: id, body });
  for (const member of Object.values(members).slice(0, likeCount))
    await member.callApi(api.setSpotLike, { id, on: true });
  if (isFeatured)
    await db.updateTable('spots').set({ featured: true }).where('id', '=', id).execute();
}

export const spotSteps: SampleStep[] = SPOTS.map((spot, index) => ({
  hoursAgo: 5 + index * 11,
  run: (community) => addSpot(community, spot, 7 - (index % 6)),
}));
