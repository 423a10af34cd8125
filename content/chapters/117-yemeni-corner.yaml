id: 117
title:
  ar: الدعاء بين الركن اليماني والحجر الأسود
  en: Between the Yemeni Corner and the Black Stone
topics: [hajj]
keywords:
  ar: [دعاء الطواف, الكعبة, بين الركنين, الشوط, الحج, العمرة, خير الدنيا والآخرة]
  en: [during tawaf, circling the Kaaba, circumambulation, pilgrimage, good in this world and the next]
  latin: [rabbana atina, rukn yamani, rukn e yamani, hajar al-aswad, tawaf, tawaf ki dua, kaaba, hajj, umrah]
entries:
  - number: 235
    sources: [Abu Dawud 1892]
    items:
      - id: 2351
        aliases: [rabbana atina, rabbana atina fid dunya hasanah]
        text: >-
          <2:201@4-14>
        meaning: >-
          Our Lord, give us good in this world and good in the Hereafter, and protect us from the
          punishment of the Fire.
