id: 98
title:
  ar: دعاء دخول السوق
  en: Entering a market
topics: [travel, people]
keywords:
  ar: [التسوق, المول, الأسواق, المحل, المتجر, سوبرماركت, البقالة, البيع والشراء]
  en: [shopping, mall, shop, store, supermarket, marketplace, groceries, bazaar]
  latin: [souq, suq, bazar ki dua, bazaar jane ki dua, dukan, pasar]
entries:
  - number: 209
    sources: [Tirmidhi 3428, Ibn Majah 2235]
    items:
      - id: 2091
        text: >-
          لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، يُحْيِي وَيُمِيتُ، وَهُوَ حَيٌّ لَا يَمُوتُ،
          بِيَدِهِ الْخَيْرُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ.
        meaning: >-
          There is no god but Allah alone, with no partner. His is the dominion and His is the
          praise. He gives life and causes death, and He is living and never dies. In His hand is
          all good, and He has power over all things.
