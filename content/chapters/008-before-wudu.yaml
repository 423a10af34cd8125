id: 8
title:
  ar: الذكر قبل الوضوء
  en: Before wudu
topics: [prayer]
keywords:
  ar: [بداية الوضوء, التسمية عند الوضوء, أول الوضوء, الطهارة, أتوضأ]
  en: [before ablution, starting ablution, washing for prayer, purification, beginning wudu]
  latin: [wudu, wudhu, wudoo, wuzu, wazu, wuzu se pehle ki dua, wazu shuru karne ki dua, abdest]
entries:
  - number: 12
    sources: [Abu Dawud 101, Ibn Majah 397]
    items:
      - id: 121
        text: >-
          بِسْمِ اللَّهِ.
        meaning: >-
          In the name of Allah.
