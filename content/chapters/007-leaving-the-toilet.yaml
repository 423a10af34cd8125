id: 7
title:
  ar: دعاء الخروج من الخلاء
  en: Leaving the toilet
topics: [home]
keywords:
  ar: [الحمام, الخروج من الحمام, دورة المياه, المرحاض, التواليت, بعد قضاء الحاجة, الطلوع من الحمام]
  en: [leaving the bathroom, after the toilet, coming out of the toilet, exiting the restroom, washroom, lavatory, loo, wc]
  latin: [khuruj khala, hammam, ghufranaka, gufranak, baitul khala se nikalne ki dua, bathroom se bahar aane ki dua]
entries:
  - number: 11
    sources: [Abu Dawud 30, Tirmidhi 7]
    items:
      - id: 111
        text: >-
          غُفْرَانَكَ.
        meaning: >-
          I ask for Your forgiveness.
