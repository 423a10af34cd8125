id: 99
title:
  ar: الدعاء إذا تعس المركوب
  en: When your mount stumbles
topics: [travel]
keywords:
  ar: [تعثر الدابة, عثرة, تعطل السيارة, عطل في الطريق, بنشر, تعطل المركبة]
  en: [breakdown, car trouble, vehicle fails, flat tyre, stalled engine, horse trips]
  latin: [sawari ka thokar khana, gari kharab, sawari phisalna, thokar, markub]
entries:
  - number: 210
    sources: [Abu Dawud 4982]
    items:
      - id: 2101
        text: >-
          بِسْمِ اللَّهِ.
        meaning: >-
          In the name of Allah.
