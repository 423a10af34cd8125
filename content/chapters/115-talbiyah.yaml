id: 115
title:
  ar: كيف يلبي المحرم في الحج أو العمرة؟
  en: The talbiyah in Hajj or Umrah
topics: [hajj]
keywords:
  ar: [التلبية, الإحرام, الحج, العمرة, الميقات, مكة, المناسك, الحاج, المعتمر]
  en: [pilgrimage, pilgrim, pilgrim’s call, entering ihram, going to Mecca, here I am]
  latin: [talbiyah, talbiya, labbaik, labbayk allahumma labbayk, ihram, ehram, hajj, haj, umrah, umra ki dua, miqat, makkah]
entries:
  - number: 233
    sources: [Bukhari 1549, Muslim 1184]
    items:
      - id: 2331
        name: { ar: التلبية, en: The Talbiyah }
        aliases: [talbiya, talbeeyah, labbaik allahumma labbaik]
        text: >-
          لَبَّيْكَ اللَّهُمَّ لَبَّيْكَ، لَبَّيْكَ لَا شَرِيكَ لَكَ لَبَّيْكَ، إِنَّ الْحَمْدَ وَالنِّعْمَةَ لَكَ وَالْمُلْكَ، لَا شَرِيكَ
          لَكَ.
        meaning: >-
          Here I am at Your call, O Allah, here I am. Here I am, You have no partner, here I am.
          Truly all praise and all favour are Yours, and so is the dominion. You have no partner.
