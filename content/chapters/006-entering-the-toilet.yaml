id: 6
title:
  ar: دعاء دخول الخلاء
  en: Entering the toilet
topics: [home]
keywords:
  ar: [الحمام, دخول الحمام, دورة المياه, المرحاض, التواليت, قبل قضاء الحاجة, بيت الخلاء]
  en: [entering the bathroom, before the toilet, going to the toilet, restroom, washroom, lavatory, loo, wc]
  latin: [dukhul khala, hammam, baitul khala jane ki dua, bait ul khala mein dakhil hone ki dua, bathroom jane ki dua]
entries:
  - number: 10
    sources: [Bukhari 142, Muslim 375]
    items:
      - id: 101
        text: >-
          بِسْمِ اللَّهِ، اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْخُبْثِ وَالْخَبَائِثِ.
        meaning: >-
          In the name of Allah. O Allah, I seek refuge in You from evil and from evil beings.
