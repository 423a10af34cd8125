id: 38
title:
  ar: الدعاء على العدو
  en: Praying against an enemy
topics: [distress]
keywords:
  ar: [الأعداء, النصر على الأعداء, هزيمة العدو, دعاء النصر, الحرب, المعتدين, يوم الأحزاب]
  en: [enemies, victory, defeat the enemy, war, battle, under attack, aggressors]
  latin: [aduw, ahzab, nasr, dushman ke khilaf dua, dushman par fatah, jang ki dua]
entries:
  - number: 131
    sources: [Muslim 1742]
    items:
      - id: 1311
        text: >-
          اللَّهُمَّ مُنْزِلَ الْكِتَابِ، سَرِيعَ الْحِسَابِ، اهْزِمِ الْأَحْزَابَ، اللَّهُمَّ اهْزِمْهُمْ وَزَلْزِلْهُمْ.
        meaning: >-
          O Allah, Revealer of the Book, Swift in reckoning, defeat the allied armies. O Allah,
          defeat them and shake them.
