/** Common title words per category, one line per language: en, ko, hi, ne, bn, ur. Model-translated. */
const WORDS_BY_CATEGORY = {
  utilities: `
    electricity electric gas water internet wifi wi-fi heating utilities broadband
    전기 가스 수도 인터넷 와이파이 난방 공과금 관리비
    बिजली गैस पानी इंटरनेट वाईफ़ाई
    बिजुली बत्ती ग्यास इन्टरनेट
    বিদ্যুৎ গ্যাস পানি ইন্টারনেট ওয়াইফাই
    بجلی گیس پانی انٹرنیٹ`,
  groceries: `
    groceries grocery supermarket mart market rice milk eggs vegetables fruit bread costco
    장보기 마트 시장 슈퍼 쌀 우유 계란 달걀 채소 과일 식료품 편의점 생수 홈플러스 코스트코
    किराना राशन सब्ज़ी सब्जी दूध चावल आटा फल
    तरकारी चामल फलफूल अण्डा
    বাজার মুদি সবজি চাল দুধ ডিম ফল
    سودا راشن سبزی دودھ چاول آٹا پھل`,
  household: `
    detergent soap toilet tissue cleaning mop bin trash laundry furniture daiso ikea
    세제 휴지 청소 종량제 쓰레기 세탁 가구 생필품 다이소 이케아
    साबुन सफ़ाई सफाई झाड़ू फ़र्नीचर
    सरसफाइ कुचो फर्निचर
    সাবান পরিষ্কার ঝাড়ু আসবাব
    صابن صفائی جھاڑو فرنیچر`,
  dining: `
    dinner lunch breakfast brunch restaurant cafe café coffee pizza chicken takeaway bbq ramen sushi drinks beer
    저녁 점심 식당 카페 커피 치킨 피자 배달 회식 외식 삼겹살 맥주 야식
    खाना डिनर लंच नाश्ता चाय कॉफ़ी रेस्टोरेंट
    खाजा चिया कफी मोमो रेस्टुरेन्ट
    খাবার নাস্তা চা কফি রেস্টুরেন্ট বিরিয়ানি
    کھانا ناشتہ چائے کافی ریسٹورنٹ بریانی`,
  transport: `
    taxi bus train subway metro flight flights fuel petrol parking toll ferry car ktx uber
    택시 버스 기차 지하철 항공 비행기 주유 주차 렌터카 교통 통행료
    टैक्सी बस ट्रेन मेट्रो फ़्लाइट पेट्रोल
    ट्याक्सी रेल उडान गाडी
    ট্যাক্সি বাস ট্রেন রিকশা ফ্লাইট
    ٹیکسی بس ٹرین رکشہ فلائٹ پٹرول`,
  lodging: `
    hotel hostel motel airbnb guesthouse accommodation ryokan resort
    호텔 숙소 숙박 모텔 펜션 게스트하우스 에어비앤비 리조트
    होटल हॉस्टल
    होस्टेल लज
    হোটেল হোস্টেল রিসোর্ট
    ہوٹل ہاسٹل`,
  leisure: `
    movie movies cinema concert museum karaoke bowling tour netflix party festival
    영화 콘서트 공연 박물관 노래방 볼링 입장료 투어 넷플릭스 파티
    फ़िल्म फिल्म सिनेमा पार्टी संग्रहालय
    चलचित्र कन्सर्ट
    সিনেমা কনসার্ট জাদুঘর পার্টি
    فلم سینما کنسرٹ پارٹی`,
  'rent-other': `
    rent
    월세 집세 임대료
    किराया
    घरभाडा कोठाभाडा
    বাড়িভাড়া
    کرایہ`,
};

const HANGUL = /[가-힣]/;

function listWords(text) {
  return text
    .normalize('NFC')
    .toLowerCase()
    .split(/[\s,.:;!?()/&+।،۔]+/)
    .filter(Boolean);
}

const KEYWORDS = Object.entries(WORDS_BY_CATEGORY).flatMap(([category, words]) =>
  listWords(words).map((keyword) => ({ category, keyword })),
);

/** Korean joins words into compounds, such as 도시가스, so its keywords match inside a word. */
function matchesKeyword(word, keyword) {
  return HANGUL.test(keyword) ? word.includes(keyword) : word === keyword;
}

/** Returns the one of `categories` that the first known word of `title` suggests, or undefined. */
export function suggestCategory(title, categories) {
  const candidates = KEYWORDS.filter(({ category }) => categories.includes(category));
  return listWords(title)
    .map((word) => candidates.find(({ keyword }) => matchesKeyword(word, keyword))?.category)
    .find(Boolean);
}
