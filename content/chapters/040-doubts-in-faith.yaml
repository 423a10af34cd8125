id: 40
title:
  ar: دعاء من أصابه وسوسة في الإيمان
  en: When troubled by doubts in faith
topics: [distress]
keywords:
  ar: [الشك في الإيمان, الشكوك, الوسواس, الوسواس القهري, وسواس العقيدة, الشبهات, ضعف الإيمان, أفكار سيئة]
  en: [doubt, doubting Allah, intrusive thoughts, bad thoughts, obsessive thoughts, whispers, weak faith, losing faith, belief, ocd]
  latin: [waswas, waswasa, waswase ki dua, shakk, iman, imaan mein shak, bure khayalat]
entries:
  - number: 133
    sources: [Bukhari 3276, Muslim 134]
    items:
      - id: 1331
        kind: guidance
        text: >-
          يَسْتَعِيذُ بِاللَّهِ. يَنْتَهِي عَمَّا شَكَّ فِيهِ.
        meaning: >-
          Seek refuge in Allah. Stop dwelling on what you have doubts about.
  - number: 134
    sources: [Muslim 134]
    items:
      - id: 1341
        text: >-
          آمَنْتُ بِاللَّهِ وَرُسُلِهِ.
        meaning: >-
          I believe in Allah and His messengers.
  - number: 135
    sources: [Abu Dawud 5110]
    items:
      - id: 1351
        text: <57:3>
        meaning: <57:3>
        note:
          ar: يقرأ هذه الآية، كما أوصى الصحابي عبد الله بن عباس رضي الله عنهما.
          en: Recite this verse, as the Companion Abdullah ibn Abbas advised.
